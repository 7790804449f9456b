import fc from 'fast-check';

/** An arbitrary that overwrites a few of `bytes` and sometimes truncates. */
export function mutateBytes(bytes) {
  const offsets = fc.noBias(fc.nat(bytes.length - 1));
  const values = fc.oneof(fc.nat(0xff), fc.constantFrom(0, 0xff));
  const edits = fc.array(fc.tuple(offsets, values), { minLength: 1 });
  const lengths = fc.oneof(offsets, {
    arbitrary: fc.constant(bytes.length),
    weight: 4,
  });
  return fc.tuple(edits, lengths).map(([editList, length]) => {
    const copy = Buffer.from(bytes);
    for (const [offset, value] of editList) copy[offset] = value;
    return copy.subarray(0, length);
  });
}
