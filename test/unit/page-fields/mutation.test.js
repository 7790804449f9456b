import fc from 'fast-check';

import { extractPageFields } from '@/reading/domain/page-fields/extractPageFields';
import { parseTypedFieldValue } from '@/reading/domain/page-fields/parseTypedFieldValue';

import { FRENCH_DOCUMENTS } from './documents/france';
import { GERMAN_DOCUMENTS } from './documents/germany';
import { US_FULL_PAGES } from './documents/usFullPages';
import { US_RECEIPTS } from './documents/usReceipts';
import { layOutPage } from './layOutPage';

const SEED = 20260314;
const INSERTIONS = [
  ...'0139OlS.,:/-()%$€#& \n\0é😀',
  '',
  '9'.repeat(30),
  'Total',
];

const VALUE_PATTERNS = {
  date: /^(19|20)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/,
  title: /^\S(.{0,98}\S)?$/,
  total: /^(0|[1-9]\d*)\.\d\d$/,
};

function applyEdit(text, { offset, deleteCount, insertion }) {
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

function createMutationArbitrary(samples, maxEditCount) {
  const edit = fc.record({
    offset: fc.nat(),
    deleteCount: fc.nat(3),
    insertion: fc.constantFrom(...INSERTIONS),
  });
  return fc
    .tuple(
      fc.constantFrom(...samples),
      fc.array(edit, { maxLength: maxEditCount, size: 'max' }),
    )
    .map(([sample, edits]) => edits.reduce(applyEdit, sample));
}

function expectWellFormedFields(fields) {
  for (const [fieldName, pattern] of Object.entries(VALUE_PATTERNS)) {
    const { value, isConfident, candidates } = fields[fieldName];
    expect(value).toBe(candidates[0] ?? null);
    expect(isConfident && value === null).toBe(false);
    expect(candidates).toEqual([...new Set(candidates)].slice(0, 5));
    expect(candidates.filter((candidate) => !pattern.test(candidate))).toEqual(
      [],
    );
  }
}

test('a page with mutated text gives well-formed fields', () => {
  const samples = [
    ...US_RECEIPTS,
    ...US_FULL_PAGES,
    ...GERMAN_DOCUMENTS,
    ...FRENCH_DOCUMENTS,
  ].map(({ text }) => text);
  fc.assert(
    fc.property(createMutationArbitrary(samples, 80), (text) => {
      expectWellFormedFields(extractPageFields(layOutPage(text), 'dayFirst'));
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('a page with arbitrary boxes gives well-formed fields', () => {
  const texts = layOutPage(US_RECEIPTS[0].text).map(({ text }) => text);
  const block = fc.record({
    text: fc.constantFrom('', ...texts),
    box: fc.tuple(
      fc.integer({ min: -50, max: 500 }),
      fc.nat(500),
      fc.nat(300),
      fc.nat(60),
    ),
  });
  fc.assert(
    fc.property(fc.array(block, { maxLength: 30 }), (blocks) => {
      expectWellFormedFields(extractPageFields(blocks, 'monthFirst'));
    }),
    { seed: SEED, numRuns: 200, examples: [[[]]] },
  );
});

test.each([
  ['date', ['2026-03-14', '14/03/2026', '14. März 2026', 'March 14, 2026']],
  ['title', ['Corner Bakery', "L'Atelier du Levain"]],
  ['total', ['23.80', '$1,234.50', '1 234,50 €']],
])(
  'a mutated typed %s gives a message or a well-formed value',
  (fieldName, samples) => {
    fc.assert(
      fc.property(createMutationArbitrary(samples, 3), (text) => {
        const result = parseTypedFieldValue(fieldName, text, 'dayFirst');

        expect(result).toEqual(
          'error' in result
            ? { error: expect.stringMatching(/^\S.+\.$/) }
            : { value: expect.stringMatching(VALUE_PATTERNS[fieldName]) },
        );
      }),
      { seed: SEED, numRuns: 500 },
    );
  },
);
