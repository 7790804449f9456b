import fc from 'fast-check';

import {
  formatPageRanges,
  listPageNumbers,
  parsePageRanges,
} from '@/pdf/domain/pageRanges';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

test.each([
  ['1,3-4', [1, 3, 4]],
  [' 1 – 3 , 5, ', [1, 2, 3, 5]],
  ['5;1 3', [1, 3, 5]],
  ['2—3,3,2−4', [2, 3, 4]],
  ['１，３', [1, 3]],
  ['01\r\n2', [1, 2]],
  ['', []],
])('%j selects %j', (text, pages) => {
  expect(parsePageRanges(text, 5)).toEqual({ pages, error: null });
});

test.each([
  ['0', 'Pages start at 1'],
  ['5-2', 'Write 2-5'],
  ['2-7', 'There is no page 7'],
  ['1-999999999', 'There is no page 999999999'],
  ['abc', '“abc” is not a page number'],
  ['1.5', '“1.5” is not a page number'],
  ['3-', 'one page on each side'],
  ['1-2-3', 'one page on each side'],
])('%j is rejected with %j', (text, expectedMessage) => {
  expect(parsePageRanges(text, 5).error).toContain(expectedMessage);
});

test('parsing a formatted selection returns that selection', () => {
  fc.assert(
    fc.property(fc.subarray(listPageNumbers(30)), (pages) => {
      expect(parsePageRanges(formatPageRanges(pages), 30).pages).toEqual(pages);
    }),
    PROPERTY_OPTIONS,
  );
});

test('arbitrary text gives an error or distinct, ascending, existing pages', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123459-–, ,x') }),
      (text) => {
        const { pages, error } = parsePageRanges(text, 30);
        const expectedPages = error
          ? null
          : listPageNumbers(30).filter((page) => pages.includes(page));
        expect(pages).toEqual(expectedPages);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
