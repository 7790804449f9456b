const NON_ASCII_PATTERN = /[^ -~]/;

/** Unifies compatibility characters, dashes, apostrophes and whitespace. */
export function normalizeText(text: string): string {
  const unified = NON_ASCII_PATTERN.test(text)
    ? text
        .replace(/[‘’´ʼ]/g, "'")
        .replace(/[™®©\u00ad\u200b-\u200f\u202a-\u202e]/g, '')
        .normalize('NFKC')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
    : text;
  return unified.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();
}

/** Converts to lowercase and removes diacritics. */
export function foldText(text: string): string {
  const lowercase = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercase)) return lowercase;
  return lowercase
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss');
}
