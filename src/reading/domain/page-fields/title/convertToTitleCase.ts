import { MINOR_WORDS } from './titleVocabulary';

const FIXED_SPELLINGS = new Map(
  'GmbH AG KG OHG GbR UG LLC LLP PLC SARL SAS SASU EURL SA SL SLU Ltd Sdn Bhd Mr Mrs Dr St USA UK DIY II III'
    .split(' ')
    .map((spelling) => [spelling.toLowerCase(), spelling]),
);

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

function convertWord(word: string, offset: number): string {
  const lowercase = word.toLowerCase();
  const fixedSpelling = FIXED_SPELLINGS.get(lowercase);
  if (fixedSpelling) return fixedSpelling;
  if (offset > 0 && MINOR_WORDS.has(lowercase)) return lowercase;
  if (/^\d+(?:st|nd|rd|th)$/.test(lowercase)) return lowercase;

  // A word with a digit or without a vowel is an abbreviation: "B2B", "BBQ".
  const [stem, ...rest] = lowercase.split("'");
  const isAbbreviation = /\d|^[b-df-hj-np-tv-xz]+$/.test(stem);
  const convertedStem = isAbbreviation
    ? stem.toUpperCase()
    : capitalizeWord(stem).replace(/(?<=^Mc)./, capitalizeWord);
  // An elision starts a new word ("L'Atelier"); a possessive does not.
  const convertedRest = rest.map((part) =>
    stem.length === 1 && part.length > 1 ? capitalizeWord(part) : part,
  );
  return [convertedStem, ...convertedRest].join("'");
}

/** Converts all-capitals text. Mixed case is the owner's spelling and is kept. */
export function convertToTitleCase(text: string): string {
  if (/\p{Ll}/u.test(text.replace(/ß|GmbH/g, ''))) return text;
  return text.replace(/[\p{L}\d][\p{L}\d']*/gu, convertWord);
}
