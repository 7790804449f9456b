import { truncateAtNameEnd } from './truncateAtNameEnd';
import { findDates } from '../date/findDates';
import { foldText } from '../text/normalizeText';

const MAX_TITLE_LENGTH = 60;

/** Phrases that precede a name. Each is a pattern source. */
const INTRODUCTIONS = [
  'welcome to',
  'thanks?(?: you)? for (?:shopping|dining|eating) (?:at|with)(?! us)',
  'thanks?(?: you)? for (?:visiting|choosing)(?! us)',
  '(?:from|sold by|seller|absender|emisor)(?: ?:|$)',
  '(?:your )?(?:receipt|invoice) from',
  '(?:herzlich )?willkommen (?:beim?|im|in der|in)',
  'vielen dank für ihren (?:einkauf|besuch) (?:bei|im)',
  'bienvenue (?:chez|[aà]|au|dans votre)',
  // OCR reads the inverted exclamation mark as i.
  'i?bienvenid[oa]s? al?',
  'gracias por (?:comprar|su compra|su visita) (?:en|a)',
];
const INTRODUCTION_PATTERN = new RegExp(
  `^(?:${INTRODUCTIONS.join('|')})(?: |$)`,
  'i',
);

/** Precede a subject or an owner, which rank below the sender's own name. */
const SECONDARY_LABEL_PATTERN =
  /^(?:(?:subject|re|betreff|objet|asunto) ?:|(?:(?:own|owned|operated|managed|and|&) )+by\b ?:?|by(?= .* (?:bhd|ltd|llc))|dimiliki oleh|inh\.) ?/i;

const LEADING_NOISE_PATTERN = /^(?:#\d+|\d{5,}|[^\p{L}\d(])+/u;

/** Lowercase scraps of a logo or paper edge beside a name in capitals. */
const NOISE_FRAGMENT_PATTERN =
  /^(?:[a-z]{1,2}\W{1,3}){1,3}(?=[A-Z]{3})|(?<=[A-Z]{3}) \W{0,2}[a-z]{1,2}\W{0,2}$/g;
/** A heading that OCR joined to the name on its right. */
const LEADING_HEADING_PATTERN = /^(?:tax invoice|official receipt) (?=\D{10})/i;
const DATE_FIELD_PATTERN = / (?:date|datum|fecha) ?:.*/i;
const CAPITALIZED_WORDS_PATTERN = /^(?:[\p{Lu}&(-][^\s,:]* ){2,}$/u;
const NAME_CHARACTER_PATTERN = /[\p{L}\d)]/u;

function trimPunctuation(text: string): string {
  let end = text.length;
  while (end > 0 && !NAME_CHARACTER_PATTERN.test(text[end - 1])) end -= 1;
  return text.slice(0, end).replace(/^\(([^()]*)\)?$/, '$1');
}

/** Keeps only a name before a date. "Paris, le 2 mai 2026" has none. */
function removeDate(text: string): string {
  const [date] = findDates(foldText(text));
  if (!date || date.format === 'loose') return text;
  const prefix = text.slice(0, date.start);
  const isName =
    CAPITALIZED_WORDS_PATTERN.test(prefix) || hasSecondaryLabel(prefix);
  return isName ? prefix : '';
}

function truncateAtWord(text: string): string {
  if (text.length <= MAX_TITLE_LENGTH) return text;
  const spaceIndex = text.lastIndexOf(' ', MAX_TITLE_LENGTH);
  return text.slice(0, spaceIndex > 0 ? spaceIndex : MAX_TITLE_LENGTH);
}

export function hasIntroduction(text: string): boolean {
  return INTRODUCTION_PATTERN.test(text.replace(LEADING_NOISE_PATTERN, ''));
}

export function hasSecondaryLabel(text: string): boolean {
  return SECONDARY_LABEL_PATTERN.test(text);
}

/** Reduces a line to the name in it, which can be empty. Keeps the case. */
export function cleanTitle(text: string): string {
  const line = removeDate(text.replace(DATE_FIELD_PATTERN, ''))
    .replace(LEADING_NOISE_PATTERN, '')
    .replace(NOISE_FRAGMENT_PATTERN, '')
    .replace(INTRODUCTION_PATTERN, '')
    .replace(LEADING_HEADING_PATTERN, '')
    .replace(SECONDARY_LABEL_PATTERN, '');
  const printableName = truncateAtNameEnd(line)
    .replace(/[\\*?"<>|_~=“”«» ]+/g, ' ')
    .trim();
  return trimPunctuation(truncateAtWord(printableName));
}
