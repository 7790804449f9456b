import { foldText } from './normalizeText';

/** Labels that are also recognized with one misread character. */
const CORRECTABLE_KEYWORDS = [
  'total',
  'subtotal',
  'amount',
  'balance',
  'rounding',
  'discount',
  'summary',
  'inclusive',
  'invoice',
  'receipt',
  'welcome',
  'summe',
  'gesamt',
  'ruckgeld',
  'montant',
];

function differsByOneCharacter(word: string, keyword: string): boolean {
  let differenceCount = 0;
  for (let index = 0; index < word.length && differenceCount < 2; index++) {
    if (word[index] !== keyword[index]) differenceCount += 1;
  }
  return differenceCount === 1;
}

function correctKeyword(word: string): string {
  for (const keyword of CORRECTABLE_KEYWORDS) {
    if (
      word.length === keyword.length &&
      differsByOneCharacter(word, keyword)
    ) {
      return keyword;
    }
  }
  return word;
}

/** Returns the folded words of `text`, without numbers or punctuation. */
export function splitWords(text: string): string[] {
  const words = foldText(text)
    // An English OCR model reads ü as ii.
    .replace(/ii/g, 'u')
    // OCR drops the space in "grand total" and "total amount".
    .replace(/total(?=[a-z]{3})|total(?<=(?:grand|net)total)/g, ' total ')
    // Joins initials, so that "s.a." is one word.
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .match(/tota[1!|]|[a-z]+(?:\d[a-z]+)?/g);
  return words ? words.map(correctKeyword) : [];
}
