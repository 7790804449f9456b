import fc from 'fast-check';

import { countGraphemes, splitGraphemes } from '@/lib/graphemes';

// Code points from every class that the segmentation rules distinguish.
const CODE_POINTS = [
  ...'a1é©東あ가각😀👩🇯🇵 \r\n\t\0',
  ...'\u0301\u200b\u200c\u200d\ufe0f\u20e3\u3099\u{1f3fd}\u{e0067}',
  ...'\u1100\u1161\u11a8\u0600\u0628\u0e01\u0e33\u102c',
  ...'\u0915\u0937\u093c\u093f\u094d\u0995\u09cd',
];

test.each([
  ['a ZWJ sequence', '👨‍👩‍👧‍👦'],
  ['a skin tone', '👍🏽'],
  ['a flag', '🇯🇵'],
  [
    'a tag sequence',
    '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
  ],
  ['a keycap', '1\ufe0f\u20e3'],
  ['combining marks', 'e\u0323\u0302'],
  ['Hangul jamo', '한'.normalize('NFD')],
  ['a Devanagari conjunct', 'क्षि'],
  ['a Thai vowel', 'น้ำ'],
  ['CRLF', '\r\n'],
])('keeps %s in one cluster', (_name, cluster) => {
  expect(splitGraphemes(`a${cluster}${cluster}b`)).toEqual([
    'a',
    cluster,
    cluster,
    'b',
  ]);
});

test('an unpaired surrogate is one cluster', () => {
  expect(countGraphemes('a\ud83db')).toBe(3);
});

describe('compared with Intl.Segmenter', () => {
  const segmenter = new Intl.Segmenter();
  const segmentText = (text) =>
    Array.from(segmenter.segment(text), ({ segment }) => segment);
  const texts = fc.string({ unit: fc.constantFrom(...CODE_POINTS) });
  const options = { seed: 1, numRuns: 3000 };

  test('splitGraphemes returns the same clusters', () => {
    const property = fc.property(texts, (text) => {
      expect(splitGraphemes(text)).toEqual(segmentText(text));
    });
    fc.assert(property, options);
  });

  test('countGraphemes returns the same count', () => {
    const property = fc.property(texts, (text) => {
      expect(countGraphemes(text)).toBe(segmentText(text).length);
    });
    fc.assert(property, options);
  });
});
