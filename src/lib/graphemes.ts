// Extended grapheme clusters, as defined in Unicode Standard Annex #29.
// Hermes has Unicode property escapes but no Intl.Segmenter.

const PREPEND = String.raw`[\u0600-\u0605\u06dd\u070f\u0890\u0891\u08e2\u0d4e\u{110bd}\u{110cd}]`;
const EXTEND = String.raw`[\p{Emoji_Modifier}\p{Grapheme_Extend}]`;
const JOINER = String.raw`\u200d`;
const CONTROL = String.raw`(?=[\p{Cc}\p{Cf}\p{Zl}\p{Zp}])(?!${JOINER}|${EXTEND}|${PREPEND}).`;

// These Myanmar and Tai vowel and tone signs start a cluster of their own.
const STANDALONE_MARK = String.raw`[\u102b\u102c\u1038\u1062-\u106d\u1083\u1087-\u109c\u1a61\u1a63\u1a64\uaa7b\uaa7d]`;
const SPACING_MARK = String.raw`[\p{Mc}\u0e33\u0eb3](?<!${STANDALONE_MARK})`;

const HANGUL_LEADING = String.raw`[\u1100-\u115f\ua960-\ua97c]`;
const HANGUL_VOWEL = String.raw`[\u1160-\u11a7\ud7b0-\ud7c6]`;
const HANGUL_TRAILING = String.raw`[\u11a8-\u11ff\ud7cb-\ud7fb]`;
const HANGUL_PRECOMPOSED = String.raw`[\uac00-\ud7a3]`;
// Every 28th precomposed syllable has no trailing consonant.
const HANGUL_OPEN_SYLLABLES = Array.from({ length: 399 }, (_, index) =>
  String.fromCharCode(0xac00 + index * 28),
).join('');
const HANGUL_SYLLABLE = `${HANGUL_LEADING}*(?:[${HANGUL_OPEN_SYLLABLES}]?${HANGUL_VOWEL}+|${HANGUL_PRECOMPOSED})${HANGUL_TRAILING}*|${HANGUL_LEADING}+|${HANGUL_TRAILING}+`;

const FLAG = String.raw`\p{Regional_Indicator}{2}`;
const PICTOGRAPH = String.raw`\p{Extended_Pictographic}`;
const EMOJI_SEQUENCE = `${PICTOGRAPH}(?:${EXTEND}*${JOINER}${PICTOGRAPH})*`;

// Devanagari, Bengali, Gujarati, Oriya, Telugu and Malayalam.
const CONSONANT = String.raw`[\u0915-\u0939\u0958-\u095f\u0978-\u097f\u0995-\u09b9\u09dc-\u09df\u09f0\u09f1\u0a95-\u0ab9\u0af9\u0b15-\u0b39\u0b5c-\u0b5f\u0b71\u0c15-\u0c39\u0c58-\u0c5a\u0d15-\u0d3a]`;
const VIRAMA = String.raw`[\u094d\u09cd\u0acd\u0b4d\u0c4d\u0d4d]`;
const CONJUNCT_MARK = String.raw`(?:(?!${VIRAMA}|\u200c)${EXTEND}|${JOINER})`;
const CONJUNCT = `${CONSONANT}(?:${CONJUNCT_MARK}*(?:${VIRAMA}${CONJUNCT_MARK}*)+${CONSONANT})*`;

// Latin, Greek, Cyrillic, Arabic and CJK code units that never join each other.
const INDEPENDENT_RANGES = String.raw`\0-\f\x0e-\u02ff\u0370-\u0482\u0620-\u064a\u2010-\u2027\u3000-\u3029\u3041-\u3096\u30a0-\u9fff\uac00-\ud7a3\uff01-\uff9d`;
const INDEPENDENT = `[${INDEPENDENT_RANGES}]`;

const BASE = `${EMOJI_SEQUENCE}|${FLAG}|${CONJUNCT}|${HANGUL_SYLLABLE}|(?!${CONTROL}).`;
const CONTINUATION = `${EXTEND}|${JOINER}|${SPACING_MARK}`;
const CLUSTER = String.raw`\r\n|${PREPEND}*(?:${BASE})(?:${CONTINUATION})*|.`;

const JOINING_CODE_UNIT_PATTERN = new RegExp(`[^${INDEPENDENT_RANGES}]`);
const CLUSTER_PATTERN = new RegExp(CLUSTER, 'gsu');
const COMPLEX_CLUSTER_PATTERN = new RegExp(
  `(?!${INDEPENDENT}{2})(?:${CLUSTER})`,
  'gsu',
);

export function splitGraphemes(text: string): string[] {
  return text.match(CLUSTER_PATTERN) ?? [];
}

export function countGraphemes(text: string): number {
  if (!JOINING_CODE_UNIT_PATTERN.test(text)) return text.length;
  // Shrinking each cluster to one code unit avoids a string per character.
  return text.replace(COMPLEX_CLUSTER_PATTERN, '_').length;
}
