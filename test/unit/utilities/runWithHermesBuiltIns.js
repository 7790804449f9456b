const MISSING_BUILT_INS = [
  [globalThis, 'Buffer'],
  [Intl, 'Segmenter'],
  [Array.prototype, 'toSorted'],
  [String.prototype, 'isWellFormed'],
  [String.prototype, 'toWellFormed'],
  [Uint8Array, 'fromBase64'],
  [Uint8Array.prototype, 'toBase64'],
];

/** Runs synchronous `work` without the built-ins that a phone may lack. */
export function runWithHermesBuiltIns(work) {
  const descriptors = MISSING_BUILT_INS.map(([owner, name]) =>
    Object.getOwnPropertyDescriptor(owner, name),
  );
  for (const [owner, name] of MISSING_BUILT_INS) delete owner[name];
  try {
    return work();
  } finally {
    MISSING_BUILT_INS.forEach(([owner, name], index) => {
      if (descriptors[index])
        Object.defineProperty(owner, name, descriptors[index]);
    });
  }
}
