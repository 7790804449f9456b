export type TextCase =
  'upper' | 'lower' | 'title' | 'sentence' | 'camel' | 'snake' | 'kebab';

// Each of these captures the character to capitalize and the text after it.
const WORD_PATTERN = /([\p{L}\p{N}])([\p{L}\p{M}\p{N}'’]*)/gu;
const SENTENCE_PATTERN =
  /([\p{L}\p{N}])(.*?(?:[.!?…]["'”’»)\]]*\s|[。！？]|$))/gmu;
const SPACED_WORD_PATTERN = / (.)(\S*)/gu;

const ENGLISH_PRONOUN_PATTERN = /(?<!\S)I(?=[\s'’,.!?]|$)/;

// The last letter of "photo" in "photoName", and of "XML" in "XMLFile".
const CAMEL_WORD_END_PATTERN =
  /\p{Ll}\p{M}*(?=\p{Lu})|[\p{Lu}\d]\p{M}*(?=\p{Lu}\p{M}*(?!s\b)\p{Ll})/gu;
const SEPARATOR_PATTERN = /(?:[\t\p{Zs}\p{P}$+<=>^`|~](?<!['‘’]))+/gu;
const LINE_EDGE_SPACE_PATTERN = /^ | $/gm;

function capitalizeMatches(text: string, pattern: RegExp): string {
  return text.replace(
    pattern,
    (_match, initial: string, rest: string) => initial.toUpperCase() + rest,
  );
}

function convertToSentenceCase(text: string): string {
  const lowercaseText = text
    .split(ENGLISH_PRONOUN_PATTERN)
    .map((part) => part.toLowerCase())
    .join('I');
  return capitalizeMatches(lowercaseText, SENTENCE_PATTERN);
}

/** Returns each line as lowercase words with one space between them. */
function normalizeWords(text: string): string {
  return text
    .replace(CAMEL_WORD_END_PATTERN, '$& ')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(LINE_EDGE_SPACE_PATTERN, '')
    .toLowerCase();
}

const CONVERTERS: Record<TextCase, (text: string) => string> = {
  upper: (text) => text.toUpperCase(),
  lower: (text) => text.toLowerCase(),
  title: (text) => capitalizeMatches(text.toLowerCase(), WORD_PATTERN),
  sentence: convertToSentenceCase,
  camel: (text) => capitalizeMatches(normalizeWords(text), SPACED_WORD_PATTERN),
  snake: (text) => normalizeWords(text).replaceAll(' ', '_'),
  kebab: (text) => normalizeWords(text).replaceAll(' ', '-'),
};

export function convertCase(text: string, textCase: TextCase): string {
  return CONVERTERS[textCase](text);
}
