import { parseTypedFieldValue } from '@/reading/domain/page-fields/parseTypedFieldValue';

test.each([
  '2026-03-14',
  ' 2026–03–14 ',
  '2026−3−14',
  '2026 03 14',
  '2026_03_14',
  '20260314',
  '２０２６／０３／１４',
  '14/3/26',
  '3/14/2026',
  '14.03.2026',
  '14 3 2026',
  '14 March 2026',
  'Saturday, March 14th, 2026',
  '14. März 2026',
  '14 mars 2026',
  '14 de marzo de 2026',
])('accepts the date "%s"', (text) => {
  expect(parseTypedFieldValue('date', text, 'dayFirst')).toEqual({
    value: '2026-03-14',
  });
});

test('accepts a date with periods in a day-first region', () => {
  expect(parseTypedFieldValue('date', '03.04.2026', 'dayFirst')).toEqual({
    value: '2026-04-03',
  });
});

test.each([
  ['03/04/2026', 'dayFirst', 'Write 3 April 2026 or 4 March 2026.'],
  ['03/04/2026', 'monthFirst', 'Write April 3, 2026 or March 4, 2026.'],
  ['03.04.2026', 'monthFirst', 'either way around'],
  ['30/02/2026', 'dayFirst', 'isn’t on the calendar'],
  ['14 March', 'dayFirst', 'needs a day, a month and a year'],
  ['14/03/202', 'dayFirst', 'year with four digits'],
  ['14 3 26', 'dayFirst', 'year with four digits'],
  ['14 Marhc 2026', 'dayFirst', '“marhc” isn’t a month'],
  ['2026-03-14 2026-03-15', 'dayFirst', 'only one date'],
  ['yesterday', 'monthFirst', 'Write it like March 14, 2026'],
])('rejects the date "%s" (%s) with "%s"', (text, dateOrder, message) => {
  expect(parseTypedFieldValue('date', text, dateOrder)).toEqual({
    error: expect.stringContaining(message),
  });
});

test.each([
  ['23.80', '23.80'],
  ['23,8', '23.80'],
  ['$ 23.80', '23.80'],
  ['US$23.80', '23.80'],
  ['23,80 €', '23.80'],
  ['23€80', '23.80'],
  ['EUR 23, 80', '23.80'],
  ['23.80 dollars', '23.80'],
  ['23', '23.00'],
  ['23,–', '23.00'],
  ['.5', '0.50'],
  ['0', '0.00'],
  ['1,234.50', '1234.50'],
  ['1.234,50', '1234.50'],
  ['1\u00a0234,50', '1234.50'],
  ['1’234.50', '1234.50'],
  ['1 234', '1234.00'],
  ['1.234.567', '1234567.00'],
  ['1,23,456.00', '123456.00'],
])('accepts the total "%s" as %s', (text, expected) => {
  expect(parseTypedFieldValue('total', text, 'dayFirst')).toEqual({
    value: expected,
  });
});

test.each([
  ['1.234', 'Write 1234 or 1.23.'],
  ['1,234', 'Write 1234 or 1,23.'],
  ['23.8055', 'at most two decimals'],
  ['1.234.50', 'separator is out of place'],
  ['23 80', 'separator is out of place'],
  ['-23.80', 'can’t be negative'],
  ['−$23.80', 'can’t be negative'],
  ['(23.80)', 'can’t be negative'],
  ['twenty', 'doesn’t look like an amount'],
  ['5k', 'doesn’t look like an amount'],
  ['5 mil', 'doesn’t look like an amount'],
  ['1e5', 'doesn’t look like an amount'],
  ['9'.repeat(20), 'too large'],
])('rejects the total "%s" with "%s"', (text, message) => {
  expect(parseTypedFieldValue('total', text, 'dayFirst')).toEqual({
    error: expect.stringContaining(message),
  });
});

test('collapses the whitespace of a title and keeps its case', () => {
  expect(
    parseTypedFieldValue('title', '  CORNER \t bakery\n', 'dayFirst'),
  ).toEqual({ value: 'CORNER bakery' });
});

test.each([
  ['***', 'at least one letter or number'],
  ['a'.repeat(101), 'too long'],
])('rejects the title "%s" with "%s"', (text, message) => {
  expect(parseTypedFieldValue('title', text, 'dayFirst')).toEqual({
    error: expect.stringContaining(message),
  });
});

test.each(['date', 'title', 'total'])('rejects a blank %s', (fieldName) => {
  expect(parseTypedFieldValue(fieldName, ' \u00a0', 'dayFirst')).toEqual({
    error: `Type a ${fieldName} first.`,
  });
});
