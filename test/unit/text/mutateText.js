import fc from 'fast-check';

const REPLACEMENTS = fc.oneof(
  fc.constantFrom('', '\ud83d', '😀', ...'0123456789%=:/\\@ \n'),
  fc.string({ unit: 'binary-ascii', maxLength: 2 }),
);

function replaceCodeUnit(text, [index, replacement]) {
  return text.slice(0, index) + replacement + text.slice(index + 1);
}

/** An arbitrary that replaces or deletes up to three code units of `text`. */
export function mutateText(text) {
  const edit = fc.tuple(fc.nat(text.length), REPLACEMENTS);
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) => edits.reduce(replaceCodeUnit, text));
}
