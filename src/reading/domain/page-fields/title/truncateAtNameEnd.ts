/** Pattern sources for the labels of details that follow a name. */
const DETAIL_LABELS = [
  'tel|phone|fax',
  'gst|vat|brn|siret|cif|nif',
  String.raw`(?:co|company|reg)[ .-]{0,3}(?:no|reg)`,
  '(?:account|customer|order) (?:number|no)',
  '(?:bill|ship) to',
  String.raw`(?:page|seite|página) \d+`,
].join('|');

const HEADINGS = '(?:tax )?invoice|receipt|rechnung|facture|factura';

/** Words that belong to the heading itself, as in "Sales Receipt". */
const HEADING_QUALIFIERS = [
  'tax|vat|gst|sales|cash|payment',
  'simplified|commercial|official|forma|proforma',
  'your|ihre|de|la',
].join('|');

const NAME_END_PATTERNS = [
  // A house number before a street.
  / (?:no|lot)[ .:]{1,3}\d\S* \S/i,
  // A separator in a one-line letterhead.
  / [·•|] /,
  /(?:,| -) (?=[^,]{0,40}\d)/,
  // A registration number, in brackets or bare.
  /(?!^)[(<[][^()]{0,20}\d{4}/,
  /(?: [a-z]{0,2})?\d{5}/i,
  // A branch number.
  /(?: store)? ?# ?\d/i,
  // Anything after a legal form.
  /(?<=\b(?:bhd|berhad|ltd|llc|plc|plt))[., ]+(?=[a-z\d-])/i,
  new RegExp(String.raw`[ (](?:${DETAIL_LABELS})\b`, 'i'),
  new RegExp(
    String.raw`(?<!\b(?:${HEADING_QUALIFIERS})) (?:${HEADINGS})\b`,
    'i',
  ),
];

/** Removes what follows a name on its line, including OCR-joined columns. */
export function truncateAtNameEnd(text: string): string {
  return NAME_END_PATTERNS.reduce((name, pattern) => {
    const endIndex = name.search(pattern);
    return endIndex < 0 ? name : name.slice(0, endIndex);
  }, text);
}
