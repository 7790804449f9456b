import { hasLegalForm, listOtherWords, type NameAnalysis } from './analyzeName';
import type { TitleCategory } from './titleVocabulary';
import { hasCategory } from '../text/createPhraseMatcher';

export type LineKind =
  /** Could be a business name or a heading. */
  | 'name'
  /** An address, phone number, website or registration number. */
  | 'detail'
  | 'documentType'
  | 'recipientLabel'
  | 'recipient'
  | 'other';

const ADDRESS_PATTERNS = [
  // "Portland, OR 97205"
  /^[^\d·•|]{3,25}[ ,][A-Z]{2},? \d{5}(?:-\d{4})?$/,
  // "Leeds LS1 4DY"
  /^[^\d·•|]{0,25}\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/,
  // "10115 Berlin"
  /^(?:[A-Z]{1,2}-)?\d{4,5},? \D/,
  // "Lindenstraße 12"
  /^\S{3,30}(?:stra(?:ss|ß|b)e|str\.?|weg|platz|gasse|allee|ring|damm|markt) ?\d/i,
];
const WEB_ADDRESS_PATTERN = /www\.|https?:|\w@\w{2,30}\.|\.(?:com|org|net)\b/i;
const REFERENCE_NUMBER_PATTERN = /\d{5}|\d{3}[ .-]\d{3}|(?:\d\d[ .]){4}/;
const NUMBERED_FIELD_PATTERN = / number \S*\d/i;
const PRICE_OR_TIME_PATTERN = /\d[.,:]\d\d(?!\d)/;

export function hasWebAddress(text: string): boolean {
  return WEB_ADDRESS_PATTERN.test(text);
}

function isStreetAddress(
  text: string,
  { name, phrases }: NameAnalysis,
): boolean {
  return (
    hasCategory(phrases, 'street') &&
    (/\d/.test(name) || text.endsWith(',')) &&
    !['firm', 'trade'].includes(phrases[phrases.length - 1].category)
  );
}

function isContactOrRegistration(
  text: string,
  analysis: NameAnalysis,
): boolean {
  const startsWithLabel = analysis.phrases.some(
    ({ category, start }) =>
      start === 0 && (category === 'contact' || category === 'registration'),
  );
  // Words of one or two letters are parts of the number, as in "GB 123456".
  const isBareNumber =
    REFERENCE_NUMBER_PATTERN.test(text) &&
    listOtherWords(analysis, ['contact', 'registration', 'field']).every(
      (word) => word.length <= 2,
    );
  return (
    hasWebAddress(analysis.name) ||
    (startsWithLabel && /[\d:]/.test(text)) ||
    isBareNumber
  );
}

function hasFieldValue(text: string, name: string): boolean {
  return (
    name.includes(':') ||
    text.endsWith(':') ||
    PRICE_OR_TIME_PATTERN.test(name) ||
    NUMBERED_FIELD_PATTERN.test(name)
  );
}

/** `analysis` describes the name within the whole line's `text`. */
export function classifyLine(text: string, analysis: NameAnalysis): LineKind {
  const { name, phrases } = analysis;
  const hasPhrase = (category: TitleCategory) => hasCategory(phrases, category);
  const consistsOf = (...categories: TitleCategory[]) =>
    categories.some(hasPhrase) &&
    listOtherWords(analysis, categories).length === 0;

  if (
    consistsOf('recipient') ||
    (hasPhrase('recipient') && name.includes(':')) ||
    /^(?:to|an) ?:/i.test(text)
  ) {
    return 'recipientLabel';
  }
  if (
    !hasPhrase('legalForm') &&
    ADDRESS_PATTERNS.some((pattern) => pattern.test(text))
  ) {
    return 'detail';
  }
  if (hasPhrase('boilerplate')) return 'other';
  if (hasLegalForm(analysis)) return 'name';
  if (
    isStreetAddress(text, analysis) ||
    isContactOrRegistration(text, analysis)
  ) {
    return 'detail';
  }
  if (consistsOf('field', 'contact') || hasFieldValue(text, name)) {
    return 'other';
  }
  if (consistsOf('documentType', 'field')) return 'documentType';
  return /\p{L}.*\p{L}/u.test(name) ? 'name' : 'other';
}
