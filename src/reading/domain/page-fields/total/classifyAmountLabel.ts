import { matchAmountLabels } from './amountVocabulary';

export type AmountRole =
  /** Explicitly final, such as "amount due". */
  | 'payable'
  | 'total'
  /** Possibly the total, such as "amount" or "balance". */
  | 'weakTotal'
  | 'subtotal'
  | 'tax'
  | 'surcharge'
  | 'discount'
  | 'rounding'
  /** Money handed over, which can exceed the total. */
  | 'tendered'
  | 'card'
  | 'change'
  /** Never the total, such as loyalty points or a suggested tip. */
  | 'unrelated';

type Category = ReturnType<typeof matchAmountLabels>[number]['category'];

/** Earlier words on a long line belong to another column or clause. */
const MAX_LABEL_WORD_COUNT = 7;

/** For labels without a word for "total", in order of precedence. */
const ROLE_BY_CATEGORY: [Category, AmountRole][] = [
  ['rounding', 'rounding'],
  ['discount', 'discount'],
  ['gross', 'weakTotal'],
  ['tax', 'tax'],
  ['surcharge', 'surcharge'],
  ['card', 'card'],
  ['cash', 'tendered'],
  ['payment', 'tendered'],
  ['amount', 'weakTotal'],
];

/** Words that change what a "total" is the total of, in order of precedence. */
const ROLE_BY_TOTAL_QUALIFIER: [Category, AmountRole][] = [
  ['rounding', 'payable'],
  ['discount', 'discount'],
  ['tax', 'tax'],
  ['payable', 'payable'],
  ['surcharge', 'surcharge'],
  ['cash', 'tendered'],
  ['card', 'card'],
  ['payment', 'weakTotal'],
  ['count', 'weakTotal'],
];

function isTotalCategory(category: Category): boolean {
  return category === 'total' || category === 'payable';
}

/** Returns undefined when `words` has no known label, as in an item's name. */
export function classifyAmountLabel(words: string[]): AmountRole | undefined {
  const categories = matchAmountLabels(words.slice(-MAX_LABEL_WORD_COUNT)).map(
    (match) => match.category,
  );
  if (categories.length === 0) return undefined;
  const hasLabel = (category: Category) => categories.includes(category);
  const findRole = (roles: [Category, AmountRole][]) =>
    roles.find(([category]) => hasLabel(category))?.[1];

  if (hasLabel('unrelated')) return 'unrelated';
  if (hasLabel('change')) return 'change';
  if (hasLabel('subtotal')) return 'subtotal';

  const hasTotal = categories.some(isTotalCategory);
  if (hasLabel('excluding') && (hasLabel('total') || hasLabel('tax'))) {
    return 'subtotal';
  }
  if (hasLabel('containing') && hasLabel('tax')) return 'tax';

  // "Total incl. VAT" is a total, and "VAT included in total" is a tax.
  const isTaxFirst = categories[0] === 'tax';
  if (
    hasLabel('including') &&
    !isTaxFirst &&
    (hasTotal || hasLabel('amount'))
  ) {
    return hasLabel('payable') || hasLabel('rounding') ? 'payable' : 'total';
  }
  return hasTotal
    ? (findRole(ROLE_BY_TOTAL_QUALIFIER) ?? 'total')
    : findRole(ROLE_BY_CATEGORY);
}

export function isExplicitTotal(role: AmountRole | undefined): boolean {
  return role === 'payable' || role === 'total';
}

export function isSum(role: AmountRole | undefined): boolean {
  return isExplicitTotal(role) || role === 'weakTotal' || role === 'subtotal';
}

export function isPayment(role: AmountRole | undefined): boolean {
  return role === 'tendered' || role === 'card';
}
