// Latin letters that have no Unicode decomposition.
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Lowercase ASCII letters, digits, underscores and single hyphens. */
export function convertToWebSafe(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => TRANSLITERATIONS[letter])
    .replace(/[^a-z0-9_]+/g, '-')
    .replace(/^-|-$/g, '');
}
