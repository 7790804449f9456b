import fc from 'fast-check';

import { buildNames } from '@/naming/domain/buildNames';
import { createBlock } from '@/naming/domain/rules';
import { createFileName, createPageFileName } from '@/naming/domain/typedNames';

import { createSources, DEFAULTS } from '../../support/nameSources';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const createTextBlock = (value) => createBlock('text', { value });
const buildName = (blocks) => buildNames(blocks, createSources(1))[0];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fc.string({
    unit: fc.constantFrom(
      ' ',
      '.',
      '/',
      'CON',
      'nul',
      'é',
      '\u0301',
      '\uD83D',
      '👩‍👩‍👧',
      'x'.repeat(97),
    ),
  }),
);

test.each([
  [['a/b\\c:d*e?f"g<h>i|j'], 'a_b_c_d_e_f_g_h_i_j'],
  [['a\u0000b\nc\u007Fd\u202Ee'], 'a_b_c_d_e'],
  [[' ', '  a ', ' b ', ' '], 'a  b'],
  [[' ', '.hidden'], '_hidden'],
  [['../up'], '_._up'],
  [['co', 'n'], 'con_'],
  [['LPT1.backup'], 'LPT1_.backup'],
  [['CONTRACT'], 'CONTRACT'],
  [['cafe\u0301'], 'café'],
  [['100% [a] #1'], '100% [a] #1'],
  [['x'.repeat(201)], 'x'.repeat(200)],
  [['語'.repeat(100)], '語'.repeat(83)],
  [['👩‍👩‍👧'.repeat(20)], '👩‍👩‍👧'.repeat(13)],
  [
    ['2026-05-01_', 'x'.repeat(300), '_end'],
    `2026-05-01_${'x'.repeat(185)}_end`,
  ],
])('text blocks %j give the expected stem', (texts, expectedStem) => {
  expect(buildName(texts.map(createTextBlock)).newName).toBe(
    `${expectedStem}.jpg`,
  );
});

test.each([[[]], [['']], [['  ', ' ']]])(
  'text blocks %j give an invalid name',
  (texts) => {
    expect(buildName(texts.map(createTextBlock))).toMatchObject({
      status: 'invalid',
      error: 'The name is empty',
    });
  },
);

test('every valid name is acceptable to a file system', () => {
  fc.assert(
    fc.property(fc.array(textArbitrary, { maxLength: 4 }), (texts) => {
      const { newName, status } = buildName(texts.map(createTextBlock));
      fc.pre(status === 'ok');
      expect(Buffer.byteLength(newName)).toBeLessThanOrEqual(255);
      expect([...newName].length).toBeLessThanOrEqual(200 + '.jpg'.length);
      expect(newName).not.toMatch(
        /[/\\:*?"<>|\p{Cc}\p{Cs}]|^[.\s]|\s\.jpg$|^(con|nul) *\./iu,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('shortening never changes a counter', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (before, after) => {
      const counter = createBlock('counter', { counterStart: 123_456_789 });
      const { newName, status } = buildName([
        createTextBlock(before),
        counter,
        createTextBlock(after),
      ]);
      expect(status).toBe('ok');
      expect(newName).toContain('123456789');
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['Report', 'Report.pdf'],
  [' Report.PDF ', 'Report.pdf'],
  ['v1.2', 'v1.2.pdf'],
  ['a/b', 'a_b.pdf'],
  ['.pdf', ''],
])('createFileName(%j) returns %j', (text, expected) => {
  expect(createFileName(text, 'pdf')).toBe(expected);
});

test('a page number is padded to the width of the page count', () => {
  expect(
    createPageFileName(
      'Book',
      'png',
      { pageNumber: 7, pageCount: 1200 },
      DEFAULTS,
    ),
  ).toBe('Book_0007.png');
});
