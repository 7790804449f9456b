import { findDates } from '../date/findDates';
import { hasCategory, type PhraseMatch } from '../text/createPhraseMatcher';
import { foldText } from '../text/normalizeText';
import { splitWords } from '../text/splitWords';
import type { Cell } from '../types';
import { cleanTitle } from './cleanTitle';
import {
  matchTitlePhrases,
  MINOR_WORDS,
  type TitleCategory,
} from './titleVocabulary';

export type LineKind =
  /** Could be a business name or a heading. */
  | 'name'
  /** An address, phone number, website or registration number. */
  | 'detail'
  | 'documentType'
  | 'recipientLabel'
  | 'other';

export interface TitleLine {
  cell: Cell;
  kind: LineKind;
  /** The result of `cleanTitle(cell.text)`. */
  name: string;
  /** Excludes trades, legal forms, minor words and words in parentheses. */
  distinctiveWords: string[];
  hasLegalForm: boolean;
  hasTradeWord: boolean;
}

interface NameAnalysis {
  name: string;
  words: string[];
  phrases: PhraseMatch<TitleCategory>[];
}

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
const PRICE_OR_TIME_PATTERN = /\d[.,:]\d\d(?!\d)/;

export function hasWebAddress(text: string): boolean {
  return WEB_ADDRESS_PATTERN.test(text);
}

/** The words outside every phrase of `categories`, without minor words. */
function listOtherWords(
  { words, phrases }: NameAnalysis,
  categories: TitleCategory[],
): string[] {
  const excluded = phrases.filter((phrase) =>
    categories.includes(phrase.category),
  );
  return words.filter(
    (word, index) =>
      !MINOR_WORDS.has(word) &&
      !excluded.some(({ start, end }) => start <= index && index < end),
  );
}

/** A short form such as "KG" or "CO" counts only at the end of the name. */
function hasLegalForm({ name, words, phrases }: NameAnalysis): boolean {
  return phrases.some(
    ({ category, end }) =>
      category === 'legalForm' ||
      (category === 'shortLegalForm' &&
        end === words.length &&
        !/\d.{0,4}$/.test(name)),
  );
}

function isDetail(cell: Cell, { name, words, phrases }: NameAnalysis): boolean {
  const hasNumber = /\d/.test(name);
  const isLabelOnly = listOtherWords({ name, words, phrases }, [
    'contact',
    'registration',
    'field',
  ]).every((word) => word.length <= 2);
  const startsWithLabel = phrases.some(
    ({ category, start }) =>
      start === 0 && (category === 'contact' || category === 'registration'),
  );
  return (
    hasWebAddress(name) ||
    (startsWithLabel && /[\d:]/.test(cell.text)) ||
    (isLabelOnly && REFERENCE_NUMBER_PATTERN.test(cell.text)) ||
    (hasNumber && hasCategory(phrases, 'street'))
  );
}

function classifyLine(cell: Cell, analysis: NameAnalysis): LineKind {
  const { name, words, phrases } = analysis;
  const has = (category: TitleCategory) => hasCategory(phrases, category);
  const consistsOf = (...categories: TitleCategory[]) =>
    listOtherWords(analysis, categories).length === 0;

  if (has('recipient') && (consistsOf('recipient') || name.includes(':')))
    return 'recipientLabel';
  if (
    !has('legalForm') &&
    ADDRESS_PATTERNS.some((pattern) => pattern.test(cell.text))
  )
    return 'detail';
  if (has('courtesy')) return 'other';
  if (hasLegalForm(analysis)) return 'name';
  if (isDetail(cell, analysis)) return 'detail';
  if (has('documentType') && consistsOf('documentType', 'field'))
    return 'documentType';
  const isData =
    name.includes(':') ||
    PRICE_OR_TIME_PATTERN.test(name) ||
    findDates(foldText(name)).length > 0;
  const hasTooFewLetters = !/\p{L}.*\p{L}/u.test(name);
  return isData ||
    hasTooFewLetters ||
    (words.length > 0 && consistsOf('field', 'contact'))
    ? 'other'
    : 'name';
}

function analyzeName(name: string): NameAnalysis {
  const words = splitWords(name);
  return { name, words, phrases: matchTitlePhrases(words) };
}

export function parseTitleLine(cell: Cell): TitleLine {
  const name = cleanTitle(cell.text);
  const analysis = analyzeName(name);
  const unqualifiedName = name.replace(/\([^()]*\)?/g, ' ');
  return {
    cell,
    // Drops the label in "Operator: Example Ltd".
    name: name.slice(name.indexOf(':') + 1).trim(),
    kind: classifyLine(cell, analysis),
    distinctiveWords: listOtherWords(analyzeName(unqualifiedName), [
      'legalForm',
      'shortLegalForm',
      'trade',
    ]),
    hasLegalForm: hasLegalForm(analysis),
    hasTradeWord: hasCategory(analysis.phrases, 'trade'),
  };
}
