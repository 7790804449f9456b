import { extractPageFields } from '@/reading/domain/page-fields/extractPageFields';

import { layOutPage } from './layOutPage';

function extractTotal(lines) {
  return extractPageFields(layOutPage(lines.join('\n')), 'dayFirst').total;
}

test.each([
  'Total 1234.50',
  'TOTAL: $1,234.50',
  'Total.......1,234.50',
  'Amount due USD1,234.50',
  'Summe 1.234,50 €',
  'Gesamtbetrag EUR 1234,50',
  'Total TTC 1 234,50 €',
  'Net à payer 1\u202f234,50',
  'Importe total: 1.234,50€',
  'GRANDTOTAL 1234.50',
  'TOTALAMOUNT 1234.50',
  'Total CHF 1’234.50',
  'Total incl. 19% VAT 1234.50',
  'Gesamtbetrag inkl. 19,00 % MwSt. 1.234,50',
  'Total due by 03/28/2026 $1,234.50',
])('reads the total in "%s"', (line) => {
  expect(extractTotal([line])).toMatchObject({
    value: '1234.50',
    isConfident: true,
  });
});

test.each([
  ['Total $1,200', '1200.00'],
  ['Total 45 €', '45.00'],
  ['Summe 45,-', '45.00'],
  ['Total .99', '0.99'],
  ['Total 37€50', '37.50'],
])('reads "%s" as %s', (line, expected) => {
  expect(extractTotal([line]).value).toBe(expected);
});

test.each([
  'T0TAL 23.80',
  'TOTAI 23.80',
  'Tota1 23.80',
  'T O T A L 23.80',
  'TOTAL 23.8O',
  'TOTAL 23. 80',
  'TOTAL 23 .80',
  'TOTAL 2 3.80',
  'TOTAL 23.8 0',
  'TOTAL 23 80',
  'TOTAL 2380',
  'TO 23.80',
])('repairs the OCR error in "%s"', (line) => {
  expect(extractTotal(['Subtotal 22.04', 'Tax 1.76', line]).value).toBe(
    '23.80',
  );
});

test.each([
  ['cash and change', ['Total 23.80', 'Cash 50.00', 'Change 26.20']],
  ['a tendered total', ['Total 23.80', 'Total paid 50.00', 'Change 26.20']],
  [
    'change labeled as a balance',
    ['Total 23.80', 'Cash 50.00', 'Balance 26.20'],
  ],
  [
    'an unrounded total',
    ['Grand total 23.82', 'Rounding -0.02', 'Total 23.80'],
  ],
  ['a total before tax', ['Total 20.00', 'VAT 3.80', 'Gross amount 23.80']],
  [
    'a total before a discount',
    ['Total 28.80', 'Discount 5.00', 'Total 23.80'],
  ],
  [
    'section totals',
    [
      'Total excl. VAT 10.00',
      'VAT 2.00',
      'Total incl. VAT 12.00',
      'Total exempt 11.80',
      'Total 23.80',
    ],
  ],
  ['a share per person', ['Total 23.80', 'Total per person 11.90']],
  ['a total of taxes', ['Total 23.80', 'Total tax 3.80']],
  ['a tax within the total', ['Total 23.80', 'VAT included in total 3.80']],
  ['a total of savings', ['Total 23.80', 'Total savings 31.00']],
  ['a tax summary', ['Total 23.80', 'VAT summary', 'Total  20.00  3.80']],
  ['an item count', ['Total 23.80', 'Total items 31']],
  ['a settled balance', ['Total 23.80', 'Paid 23.80', 'Balance due 0.00']],
  ['a gift card balance', ['Total 23.80', 'Gift card balance 76.20']],
  [
    'split payments',
    ['Total 23.80', 'Visa 10.00', 'Cash 20.00', 'Change 6.20'],
  ],
  ['a minimum payment', ['New balance 23.80', 'Minimum payment due 10.00']],
  ['other columns', ['Net      VAT      Total', '20.00    3.80     23.80']],
  ['an adjacent column', ['Thank you for your payment          Total   23.80']],
  ['its own label on the line above', ['Amount due', '$23.80']],
  ['a tax in its label', ['Soup 20.00', 'Total + VAT 23.80']],
  ['a prepaid balance', ['Total 23.80', 'Card 23.80', 'New balance 76.20']],
  ['a wrapped label', ['Subtotal 20.00', 'Total inclusive', 'of VAT 23.80']],
  [
    'a tax summary above it',
    ['VAT summary', 'A  20.00  3.80', 'Total 23.80', 'Cash 50.00'],
  ],
  [
    'an item named "Total"',
    ['Total Care Soap 2 11.00 22.00', 'Bag 1.80', 'Amount 23.80'],
  ],
  ['an unknown word for change', ['Fee 23.80', 'Cash 50.00', 'Returned 26.20']],
  [
    'totals per category',
    ['Food total 18.00', 'Beverage total 2.00', 'Bill amount 23.80'],
  ],
  ['extras after a fare', ['Fare 20.00', 'Extras 3.80', 'Card 23.80']],
  [
    'a date column',
    ['Statement date    Amount due', 'March 14, 2026    23.80'],
  ],
  [
    'a missing label after tax',
    ['Soup 20.00', 'Total 20.00', 'VAT 3.80', 'EUR 23.80'],
  ],
  ['a missing label', ['Bread 3.80', 'Cheese 20.00', 'xx 23.80']],
])('finds the total despite %s', (_, lines) => {
  expect(extractTotal(lines).value).toBe('23.80');
});

test.each([
  ['the change', ['Total 28.80', 'Cash 50.00', 'Change 26.20']],
  ['the card payment', ['Total 28.80', 'Visa 23.80']],
  ['the subtotal', ['Subtotal 23.80', 'Total 28.80']],
])(
  'a total that contradicts %s is doubtful and offers both values',
  (_, lines) => {
    expect(extractTotal(lines)).toMatchObject({
      isConfident: false,
      candidates: expect.arrayContaining(['28.80', '23.80']),
    });
  },
);

test.each([
  ['only a subtotal', ['Subtotal 23.80']],
  ['only cash and change', ['Cash 50.00', 'Change 26.20']],
  ['only a price', ['2 tickets £23.80']],
  ['a refund', ['Total -23.80']],
  ['a sentence', ['The total for the repair is $23.80.']],
])('%s gives a doubtful total', (_, lines) => {
  expect(extractTotal(lines)).toMatchObject({
    value: '23.80',
    isConfident: false,
  });
});

test.each([
  'Your rent will be $1,250.00.',
  'Payment due March 15, 2026',
  'A total of 14',
  'Total 12.50%',
  'Version 2.10',
  '1,719 EUR/l',
  'Total due 14.03.2026',
])('finds no total in "%s"', (line) => {
  expect(extractTotal([line])).toEqual({
    value: null,
    isConfident: false,
    candidates: [],
  });
});

test('centered lines do not make a level page look rotated', () => {
  const lines = [
    '                Sale',
    'Total                           23.80',
    '       Keep this for a refund',
  ];

  expect(extractTotal(lines)).toMatchObject({
    value: '23.80',
    isConfident: true,
  });
});

test('a price list in a letter gives no total', () => {
  const lines = ['Dear Parents,', 'Lunch £2.50', 'Club £4.00', 'Trip £12.00'];

  expect(extractTotal(lines).value).toBeNull();
});

test.each(['Total (12.00)', 'Total 12.00 CR', 'Total -EUR 12.00'])(
  'the refund "%s" is not confident',
  (line) => {
    expect(extractTotal([line]).isConfident).toBe(false);
  },
);

test('a total is not confident when its sum holds with and without a detached digit', () => {
  expect(
    extractTotal(['Subtotal 1 150.00', 'Tax 92.00', 'Total 1 242.00']),
  ).toMatchObject({
    isConfident: false,
    candidates: expect.arrayContaining(['1242.00']),
  });
});
