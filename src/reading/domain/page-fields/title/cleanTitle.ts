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
  /^(?:(?:subject|re|betreff|objet|asunto) ?:|(?:owned|operated|managed) by ?:?|inh\.) ?/i;

/** Each marks where the name ends and other details begin. */
const NAME_END_PATTERNS = [
  // A separator in a one-line letterhead.
  / [·•|] /,
  /(?:,| -) (?=[^,]{0,40}\d)/,
  // A registration number, bare or in brackets.
  /[(<[][^()]{0,20}\d{4}/,
  / [a-z]{0,3}\d{5}/i,
  // A branch number.
  /(?: store)? ?# ?\d/i,
  // A labeled detail.
  /[ (](?:tel|phone|fax|gst|vat|siret|cif|nif|co\.? ?(?:no|reg)|company no|reg\.? no)\b/i,
  // The heading of the next column, when OCR joins both into one line.
  /(?<!\b(?:tax|vat|gst|sales|cash|simplified|commercial|(?:pro)?forma|official|payment|your|ihre|de|la)) (?:tax )?(?:invoice|receipt|rechnung|facture|factura)\b/i,
  / (?:(?:account|customer|order) (?:number|no)|(?:bill|ship) to)\b/i,
  / (?:(?:date|datum|fecha) ?:|(?:page|seite|página) \d)/i,
];

const LEADING_NOISE_PATTERN = /^(?:#\d+|\d{5,}|[^\p{L}\d(])+/u;

/** Lowercase scraps of a logo or paper edge beside a name in capitals. */
const STRAY_FRAGMENT_PATTERN =
  /^(?:[a-z]{1,2}\W{1,3}){1,3}(?=[A-Z]{3})|(?<=[A-Z]{3}) \W{0,2}[a-z]{1,2}\W{0,2}$/g;
const CAPITALIZED_WORDS_PATTERN = /^(?:[\p{Lu}&(-][^\s,:]* ){2,}$/u;
const NAME_CHARACTER_PATTERN = /[\p{L}\d)]/u;

function trimPunctuation(text: string): string {
  let end = text.length;
  while (end > 0 && !NAME_CHARACTER_PATTERN.test(text[end - 1])) end -= 1;
  return text.slice(0, end).replace(/^\(([^()]*)\)?$/, '$1');
}

/** Keeps a name before a date. A dateline such as "Paris, le 2 mai 2026" has none. */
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
  let name = removeDate(text)
    .replace(LEADING_NOISE_PATTERN, '')
    .replace(STRAY_FRAGMENT_PATTERN, '')
    .replace(INTRODUCTION_PATTERN, '')
    .replace(SECONDARY_LABEL_PATTERN, '');
  for (const pattern of NAME_END_PATTERNS) {
    const endIndex = name.search(pattern);
    if (endIndex >= 0) name = name.slice(0, endIndex);
  }
  const printableName = name.replace(/[\\*?"<>|_~=“”«» ]+/g, ' ').trim();
  return trimPunctuation(truncateAtWord(printableName));
}
