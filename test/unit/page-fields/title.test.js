import { extractPageFields } from '@/reading/domain/page-fields/extractPageFields';

import { layOutPage } from './layOutPage';

const RECEIPT_BODY = [
  '418 Alder Street',
  'Portland, OR 97205',
  '03/14/2026',
  'Bread 3.80',
  'Total 3.80',
];

function extractTitle(headerLines) {
  const text = [...headerLines, ...RECEIPT_BODY].join('\n');
  return extractPageFields(layOutPage(text), 'monthFirst').title;
}

test.each([
  ['CORNER BAKERY', 'Corner Bakery'],
  ["THE BAKER'S DOZEN", "The Baker's Dozen"],
  ['L’ÉPICERIE DE LA GARE', "L'Épicerie de la Gare"],
  ['MCTHISTLE BBQ LLC', 'McThistle BBQ LLC'],
  ['NORDLICHT GMBH & CO. KG', 'Nordlicht GmbH & Co. KG'],
  ['5TH AVENUE DELI', '5th Avenue Deli'],
  ['WASH-AND-GO', 'Wash-And-Go'],
  ['eBloom Florist', 'eBloom Florist'],
  ['Studio No. 5', 'Studio No. 5'],
  ['Route 66 Diner', 'Route 66 Diner'],
  ['TOTAL FITNESS CLUB', 'Total Fitness Club'],
  ['C O R N E R', 'Corner'],
])('spells "%s" as "%s"', (line, expected) => {
  expect(extractTitle([line])).toMatchObject({
    value: expected,
    isConfident: true,
  });
});

test.each([
  'Welcome to Corner Bakery!',
  'Bienvenue chez Corner Bakery',
  '*** CORNER BAKERY ***',
  'CORNER BAKERY (123456-X)',
  'CORNER BAKERY #0417',
  'Corner Bakery Tel 555-0142',
  'Corner Bakery · 418 Alder Street',
  'Corner Bakery, 418 Alder Street',
  'Corner Bakery INVOICE',
  'Corner Bakery RECEIPT',
  'Corner Bakery Date: 03/14/2026',
  'Corner Bakery Page 1 of 2',
  'Receipt from Corner Bakery',
  'Corner Bakery March 14, 2026',
  'TAX INVOICE CORNER BAKERY',
  'CORNER BAKERY NO. 9, ALDER STREET',
  '(CORNER BAKERY 123456-X)',
  'Owned & operated by Corner Bakery',
  'C0RNER BAKERY',
  'ey, CORNER BAKERY i',
])('reduces "%s" to the name', (line) => {
  expect(extractTitle([line]).value).toBe('Corner Bakery');
});

test.each([
  '^TAX INVOICE',
  'Customer Copy',
  '^~ ee \\\\',
  '^Wl A',
  '7054219',
  'Thank you for your visit',
  'Welcome to our store',
  'Order 57',
  'Guests 4',
  'A member of Quarry Hill Group Ltd',
  'Page 1 of 2',
  '14 March 2026',
  'March 14, 2026',
  'Kassel, den 5. März 2026',
  'Invoice number 8F21-0007',
  'www.example.com',
  'Tell us how we did and enter to win a gift card',
  'Give us feedback today',
])('skips "%s" above the name', (line) => {
  expect(extractTitle([line, 'Larkspur']).value).toBe('Larkspur');
});

test.each([
  [['Gasthaus', '^Zum Anker'], 'Gasthaus Zum Anker'],
  [['Coffee Shop', 'Larkspur'], 'Coffee Shop Larkspur'],
  [['THISTLE &', 'THYME'], 'Thistle & Thyme'],
  [['HARROWGATE JOINERY', 'LTD'], 'Harrowgate Joinery Ltd'],
  [['BLUESTEM', '(NORTH) LTD'], 'Bluestem (North) Ltd'],
  [['QUARRY HILL', 'HARDWARE STORE'], 'Quarry Hill Hardware Store'],
  [['^THE COPPER', '^SKILLET'], 'The Copper Skillet'],
])('joins the wrapped name %j', (lines, expected) => {
  expect(extractTitle(lines).value).toBe(expected);
});

test.each([
  ['a logo fragment', ['^LARK', 'Old Larkspur'], 'Old Larkspur'],
  [
    'a logo fragment above a trade',
    ['^SPUR', 'Old Larkspur Restaurant'],
    'Old Larkspur Restaurant',
  ],
  ['a note out of line', ['    Team Lunch Claim', 'Larkspur'], 'Larkspur'],
  [
    'a brand above a firm',
    ['^SUNNY SIDE', 'MARLOW VALE TRADING'],
    'Marlow Vale Trading',
  ],
  [
    'a brand above its owner',
    ['THISTLE & CO', 'BY MARLOW VALE LTD'],
    'Marlow Vale Ltd',
  ],
  [
    'a brand above a numbered company',
    ['^SUNNY SIDE', 'LARKSPUR CAFE (123456-X)'],
    'Larkspur Cafe',
  ],
  [
    'a branch after the legal form',
    ['LARKSPUR LTD - QUARRY HILL'],
    'Larkspur Ltd',
  ],
  ['a greeting in large type', ['^LARKSPUR', '^HAPPY NEW YEAR'], 'Larkspur'],
])('finds the name despite %s', (_, lines, expected) => {
  expect(extractTitle(lines).value).toBe(expected);
});

test('offers the brand when it prefers the registered name', () => {
  expect(
    extractTitle(['SUNNY SIDE', 'MARLOW VALE CATERING LTD']).candidates,
  ).toEqual(['Marlow Vale Catering Ltd', 'Sunny Side']);
});

test.each([
  ['below', ['Bluestem Design', 'Bill to:', 'Quarry Hill Dental Inc.']],
  [
    'above',
    [
      'Bill to:',
      'Quarry Hill Dental Inc.',
      '9 Elm Court',
      '',
      '',
      'Bluestem Design',
    ],
  ],
  [
    'beside',
    [
      'Bill to                   From',
      'Quarry Hill Dental Inc.   Bluestem Design',
    ],
  ],
])('skips a recipient %s the sender', (_, lines) => {
  expect(extractTitle(lines).value).toBe('Bluestem Design');
});

test.each([
  ['a document type', ['^INVOICE']],
  ['logo noise', ['^Wl {e']],
  ['a trade without a name', ['RESTAURANT']],
  ['size as the only evidence', ['^Team Lunch', 'Larkspur']],
  ['an aligned note above a trade', ['^Team Lunch', 'Corner Bakery']],
  ['two names side by side', ['Bluestem Design     Quarry Hill']],
])('%s gives a doubtful title', (_, lines) => {
  expect(extractTitle(lines)).toMatchObject({
    value: expect.any(String),
    isConfident: false,
  });
});

test('takes neither the address nor an item for a missing name', () => {
  expect(extractTitle([]).value).toBeNull();
});

test('takes the subject of a letter without a letterhead', () => {
  const blocks = layOutPage(`
July 1, 2026

Quarry Hill Dental Inc.
9 Elm Court

Re: Policy renewal

Dear Policyholder,`);

  expect(extractPageFields(blocks, 'monthFirst').title.value).toBe(
    'Policy renewal',
  );
});

test('a detached note above the name gives a doubtful title', () => {
  expect(
    extractTitle(['^Team Lunch', '', '', '', 'Corner Bakery']),
  ).toMatchObject({
    isConfident: false,
    candidates: expect.arrayContaining(['Corner Bakery']),
  });
});
