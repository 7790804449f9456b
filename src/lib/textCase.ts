export const TEXT_CASES = [
  'upper',
  'lower',
  'title',
  'sentence',
  'camel',
  'snake',
  'kebab',
] as const;

export type TextCase = (typeof TEXT_CASES)[number];

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
const SENTENCE_PATTERN = /[\p{L}\p{N}].*?(?:[.!?…]["'”’»)\]]*\s|[。！？]|$)/gmu;
const ENGLISH_PRONOUN_PATTERN = /(?<!\S)I(?=[\s'’,.!?]|$)/;

// The N of "photoName" and the F of "XMLFile", but not the L of "URLs".
const CAMEL_INITIAL_PATTERN =
  /\p{Lu}(?:(?<=\p{Ll}\p{M}*.)|(?<=[\p{Lu}\d]\p{M}*.)(?=\p{M}*(?!s\b)\p{Ll}))/gu;
const SEPARATOR_PATTERN = /[\t\p{Zs}\p{P}$+<=>^`|~](?<![ '‘’])/gu;
const EXTRA_SPACE_PATTERN = /^ +| (?= |$)/gm;

function capitalizeInitial(text: string): string {
  const initialLength = (text.codePointAt(0) ?? 0) > 0xffff ? 2 : 1;
  return text.slice(0, initialLength).toUpperCase() + text.slice(initialLength);
}

function convertToSentenceCase(text: string): string {
  return text
    .split(ENGLISH_PRONOUN_PATTERN)
    .map((part) => part.toLowerCase())
    .join('I')
    .replace(SENTENCE_PATTERN, capitalizeInitial);
}

/** Lowercases and splits. Words on either side of a line break stay joined. */
function splitWords(text: string): string[] {
  return text
    .replace(CAMEL_INITIAL_PATTERN, ' $&')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(EXTRA_SPACE_PATTERN, '')
    .toLowerCase()
    .split(' ');
}

function convertToCamelCase(text: string): string {
  const words = splitWords(text);
  return words[0] + words.slice(1).map(capitalizeInitial).join('');
}

const CONVERTERS: Record<TextCase, (text: string) => string> = {
  upper: (text) => text.toUpperCase(),
  lower: (text) => text.toLowerCase(),
  title: (text) => text.toLowerCase().replace(WORD_PATTERN, capitalizeInitial),
  sentence: convertToSentenceCase,
  camel: convertToCamelCase,
  snake: (text) => splitWords(text).join('_'),
  kebab: (text) => splitWords(text).join('-'),
};

export function convertCase(text: string, textCase: TextCase): string {
  return CONVERTERS[textCase](text);
}
