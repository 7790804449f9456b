import fc from 'fast-check';

import { countText } from '@/utilities/domain/countText';

import { mutateText } from '../text/mutateText';

test.each([
  ['', 0],
  [' \n\t', 0],
  ["don't over-think 3.14 at example.com", 5],
  ['wait—what - really… yes', 4],
  ['one\u00a0two', 2],
  ['👍🏽 !!!', 0],
  ['今天天气很好。', 6],
  ['東京タワーへ', 6],
  ['用iPhone拍照，OK', 5],
  ['안녕하세요 세계', 2],
  ['नमस्ते दुनिया', 2],
])('%j has %i words', (text, expected) => {
  expect(countText(text).wordCount).toBe(expected);
});

test.each([
  ['', 0, 0],
  ['a b\tc', 5, 3],
  ['cafe\u0301 👨‍👩‍👧', 6, 5],
  ['a\r\nb', 3, 2],
  ['東\u3000京', 3, 2],
])(
  '%j has %i characters, %i without spaces',
  (text, characterCount, nonSpaceCharacterCount) => {
    expect(countText(text)).toMatchObject({
      characterCount,
      nonSpaceCharacterCount,
    });
  },
);

test.each([
  ['', 0],
  ['a', 1],
  ['a\n', 2],
  ['a\r\n\r\nb\rc\u2028d', 5],
])('%j has %i lines', (text, expected) => {
  expect(countText(text).lineCount).toBe(expected);
});

test('the counts of mutated text add up across a line break', () => {
  const property = fc.property(
    mutateText('It’s 東京 👍🏽\r\ne\u0301 🇯🇵'),
    (text) => {
      const counts = countText(text);
      expect(countText(`${text}\u2028${text}`)).toEqual({
        wordCount: counts.wordCount * 2,
        characterCount: counts.characterCount * 2 + 1,
        nonSpaceCharacterCount: counts.nonSpaceCharacterCount * 2,
        lineCount: counts.lineCount * 2,
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
