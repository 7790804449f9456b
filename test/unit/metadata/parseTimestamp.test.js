import fc from 'fast-check';

import { parseTimestamp } from '@/reading/domain/metadata/parseTimestamp';

import { mutateText } from '../text/mutateText';

test.each([
  ['2026:05:01 14:02:09', '2026-05-01T14:02:09'],
  ['2026/05/01 14:02:09', '2026-05-01T14:02:09'],
  ['2026.05.01 14.02.09', '2026-05-01T14:02:09'],
  ['2026-05-01 14-02-09', '2026-05-01T14:02:09'],
  ['20260501140209', '2026-05-01T14:02:09'],
  ['2026:05:01:14:02:09', '2026-05-01T14:02:09'],
  ['2026: 5: 1  4: 2: 9', '2026-05-01T04:02:09'],
  ['2026-05-01T14:02:09Z', '2026-05-01T14:02:09'],
  ['2026-05-01T23:59:59-11:00', '2026-05-01T23:59:59'],
  ['2026-05-01T14:02-07:00', '2026-05-01T14:02:00'],
  ['2026-05-01', '2026-05-01T00:00:00'],
  ['2026:05:01   :  :  ', '2026-05-01T00:00:00'],
  ['2024:02:29 00:00:00', '2024-02-29T00:00:00'],
  // Daylight saving time skips this hour in Europe.
  ['2026:03:29 02:30:00', '2026-03-29T02:30:00'],
])('parses %j as %s', (text, expected) => {
  expect(parseTimestamp(text).dateTime).toBe(expected);
});

test.each([
  '',
  '    :  :     :  :  ',
  '0000:00:00 00:00:00',
  '2026:00:00 00:00:00',
  '2026:02:29 10:00:00',
  '2026:13:01 10:00:00',
  '2026:05:01 24:00:00',
  '2026:05:01 10:61:00',
  '1412121212120',
  '01/02/2026 10:00:00',
])('returns null for %j', (text) => {
  expect(parseTimestamp(text)).toBeNull();
});

test.each([
  ['2026:05:01 14:02:09', '', 0],
  ['2026:05:01 14:02:09', '5', 0.5],
  ['2026:05:01 14:02:09', '005', 0.005],
  ['2026:05:01 14:02:09', 'n/a', 0],
  ['2026:05:01 14:02:09', '9'.repeat(20), 0.999999999],
  ['2026-05-01T14:02:09.25+02:00', '', 0.25],
])(
  '%j with sub-second text %j has the fraction %d',
  (text, subSecondText, expected) => {
    expect(parseTimestamp(text, subSecondText).subSeconds).toBe(expected);
  },
);

test('a mutated date is null or a calendar date', () => {
  const property = fc.property(mutateText('2026:05:01 14:02:09.25'), (text) => {
    const timestamp = parseTimestamp(text);
    fc.pre(timestamp !== null);
    const isoText = `${timestamp.dateTime}.000Z`;
    expect(new Date(isoText).toISOString()).toBe(isoText);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
