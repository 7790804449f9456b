const CURRENCY_NAMES = `eur euros? usd dollars? gbp pounds? chf cad aud nzd mxn
  myr rm sgd inr sek nok dkk pln czk`.split(/\s+/);

/** A pattern source for a currency sign, code or name in folded text. */
export const CURRENCY = `(?:[$€£¥₹]|(?<![a-z])(?:${CURRENCY_NAMES.join('|')})(?![a-z]))`;

/** French writes 23.80 as "23€80". The result has the same length. */
export function replaceInfixCurrency(text: string): string {
  return text.replace(/€(?<=\d€)(?=\d\d(?![\d.,]))/g, '.');
}
