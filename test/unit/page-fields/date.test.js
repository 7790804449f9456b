import { extractPageFields } from '@/reading/domain/page-fields/extractPageFields';
import { getDateOrder } from '@/reading/domain/page-fields/getDateOrder';

import { layOutPage } from './layOutPage';

function extractDate(text, dateOrder = 'dayFirst') {
  return extractPageFields(layOutPage(text), dateOrder).date;
}

test.each([
  '2026-03-14',
  '2026/3/14',
  '2026-03-14T08:41:00',
  '14/03/2026',
  '14-3-26',
  '14.03.26',
  '14. 3. 2026',
  '03/14/2026',
  '14–03–2026',
  '14 March 2026',
  '14th of March, 2026',
  'Sat, Mar. 14, 2026',
  'March 14th 2026',
  "Mar14'26",
  'Mar 14, 26',
  '14MAR26',
  '14-Mar-2026',
  '2026-Mar-14',
  '14. März 2026',
  '14. Mrz. 2026',
  '14 mars 2026',
  '14 Mac 2026',
  'Sat Mar 14 08:41:00 2026',
  '14 de marzo del 2026',
  'Date: 20260314',
  'Date: 14032026',
  'Table 12 Mar 14, 2026',
  '14 MAR 26 12 PM',
])('reads the date in "%s"', (text) => {
  expect(extractDate(text).value).toBe('2026-03-14');
});

test.each([
  ['14/O3/2O26', '2026-03-14'],
  ['l4/03/2026', '2026-03-14'],
  ['14 / 03 /2026', '2026-03-14'],
  ['14/03/202608:41', '2026-03-14'],
  ['Datum 14,03.2026', '2026-03-14'],
  ['10 0CT 2026', '2026-10-10'],
  ['01-N0V-2026', '2026-11-01'],
  ['ler avril 2026', '2026-04-01'],
  ['23 aolt 2026', '2026-08-23'],
])('repairs the OCR error in "%s"', (text, expected) => {
  expect(extractDate(text).value).toBe(expected);
});

test.each([
  '30/02/2026',
  '29/02/2025',
  '13/13/2026',
  'Tel 01.99.00.12.34',
  'Tel 555-01-42',
  'Item 20260314',
  '2 - 10.25',
  'March 2026',
  '192.0.2.10',
])('finds no date in "%s"', (text) => {
  expect(extractDate(text)).toEqual({
    value: null,
    isConfident: false,
    candidates: [],
  });
});

test.each([
  ['dayFirst', ['2026-04-03', '2026-03-04']],
  ['monthFirst', ['2026-03-04', '2026-04-03']],
])('03/04/2026 follows %s and is doubtful', (dateOrder, candidates) => {
  expect(extractDate('Date: 03/04/2026 10:15', dateOrder)).toEqual({
    value: candidates[0],
    isConfident: false,
    candidates,
  });
});

test.each([
  ['another date', 'Date: 03/04/2026\nDue: 17/04/2026'],
  ['periods', 'Datum: 03.04.2026'],
])('the order implied by %s overrides the region, as a guess', (_, text) => {
  expect(extractDate(text, 'monthFirst')).toMatchObject({
    value: '2026-04-03',
    isConfident: false,
  });
});

test.each([
  ['a due date', 'Due date: 28/03/2026\nDate: 14/03/2026'],
  ['a delivery date', 'Lieferdatum 13.03.2026\nDatum 14.03.2026'],
  ['an order date', 'Order date 13/03/2026\nInvoice date 14/03/2026'],
  ['an earlier bill', 'Previous bill date 14/02/2026\nBill date 14/03/2026'],
  ['a date range', '13/02/2026 - 13/03/2026\n14/03/2026'],
  ['a product code', 'AB12-10-25 Hinge\n14/03/26 08:41'],
  ['a due date column', 'Due date      Issue date\n28/03/2026    14/03/2026'],
  ['an entry time', 'Entry 13/03/2026 22:10\nExit 14/03/2026 07:31'],
  ['an event date', 'Event date: 21/03/2026\nDate: 14/03/2026'],
  ['a date of birth', 'Date of birth: 21/06/2001\nDate: 14/03/2026'],
])('prefers the issue date to %s', (_, text) => {
  expect(extractDate(text)).toMatchObject({
    value: '2026-03-14',
    isConfident: true,
  });
});

test.each([
  ['equal day and month', '04/04/2026', true],
  [
    'an order that the page confirms',
    'Date: 03/04/2026\nDue: 17/04/2026',
    true,
  ],
  ['only a due date', 'Due 28/03/2026', false],
  ['two unlabeled dates', '14/03/2026\n\n\n\n21/03/2026', false],
  ['digits that may be a code', '14-03-26', false],
])('confidence with %s', (_, text, expected) => {
  expect(extractDate(text).isConfident).toBe(expected);
});

test.each([
  ['US', 'monthFirst'],
  ['us', 'monthFirst'],
  ['PH', 'monthFirst'],
  ['GB', 'dayFirst'],
  ['DE', 'dayFirst'],
  [null, 'dayFirst'],
])('getDateOrder(%p) returns %s', (regionCode, expected) => {
  expect(getDateOrder(regionCode)).toBe(expected);
});
