import { convertCase } from '@/lib/textCase';

import { MINOR_WORDS } from './titleVocabulary';

const FIXED_SPELLINGS = new Map(
  `GmbH AG KG OHG GbR UG LLC LLP PLC SARL SAS SASU EURL SA SL SLU Ltd Sdn Bhd
  Mr Mrs Dr St USA UK DIY II III`
    .split(/\s+/)
    .map((spelling) => [spelling.toLowerCase(), spelling]),
);

/** These start a proper name ("Café La Plaza") unless they follow "de". */
const ARTICLES = new Set(['la', 'le', 'les', 'el', 'los', 'las']);

const WORD_PATTERN = /[\p{L}\d][\p{L}\d']*/gu;
const ORDINAL_PATTERN = /^\d+(?:st|nd|rd|th)$/;

/** A word with a digit or without a vowel, such as "B2B" or "BBQ". */
const ABBREVIATION_PATTERN = /\d|^[b-df-hj-np-tv-xz]+$/;

function capitalizeWord(lowercaseWord: string): string {
  const [stem, ...endings] = lowercaseWord.split("'");
  const capitalizedStem = ABBREVIATION_PATTERN.test(stem)
    ? stem.toUpperCase()
    : convertCase(stem, 'title').replace(/(?<=^Mc)./, (letter) =>
        letter.toUpperCase(),
      );
  // An elision starts a new word ("L'Atelier"); a possessive does not.
  const convertedEndings = endings.map((ending) =>
    stem.length === 1 && ending.length > 1
      ? convertCase(ending, 'title')
      : ending,
  );
  return [capitalizedStem, ...convertedEndings].join("'");
}

function convertWord(word: string, offset: number, text: string): string {
  const isInterior =
    text[offset - 1] === ' ' && text[offset + word.length] === ' ';
  const isMinor = ARTICLES.has(word)
    ? text.endsWith(' de ', offset)
    : MINOR_WORDS.has(word);
  if ((isInterior && isMinor) || ORDINAL_PATTERN.test(word)) return word;
  return FIXED_SPELLINGS.get(word) ?? capitalizeWord(word);
}

/** Converts all-capitals text. Mixed case is the owner's spelling and is kept. */
export function convertToTitleCase(text: string): string {
  const isMixedCase = /\p{Ll}/u.test(text.replace(/ß|GmbH/g, ''));
  return isMixedCase
    ? text
    : text.toLowerCase().replace(WORD_PATTERN, convertWord);
}
