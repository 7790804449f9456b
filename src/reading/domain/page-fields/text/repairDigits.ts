const DIGIT_BY_LOOKALIKE: Record<string, string> = {
  o: '0',
  i: '1',
  l: '1',
  s: '5',
  b: '8',
};

const LOOKALIKE_RUN_PATTERN = /(?<![a-z])[oilsb]{1,2}(?![a-z])/g;
const CONTEXT_LENGTH = 4;

function isInsideNumber(prefix: string, suffix: string): boolean {
  if (/^[.,/-]?[oil]?\d/.test(suffix)) return true;
  // A letter after two decimals is a tax code, as in "15.00s".
  return /\d[oil]?[.,/-]?$/.test(prefix) && !/[.,]\d\d$/.test(prefix);
}

/** Restores digits that OCR read as letters: "23.8o" becomes "23.80". */
export function repairDigits(foldedText: string): string {
  return foldedText
    .replace(/\b[il]er\b/, '1er')
    .replace(LOOKALIKE_RUN_PATTERN, (run, start: number) => {
      const end = start + run.length;
      const prefix = foldedText.slice(
        Math.max(0, start - CONTEXT_LENGTH),
        start,
      );
      const suffix = foldedText.slice(end, end + CONTEXT_LENGTH);
      return isInsideNumber(prefix, suffix)
        ? [...run].map((letter) => DIGIT_BY_LOOKALIKE[letter]).join('')
        : run;
    });
}
