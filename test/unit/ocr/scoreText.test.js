import { scoreText } from '../../../bench/text/scoreText';

test('case and whitespace do not count as errors', () => {
  expect(scoreText('TOTAL\n 4.70', 'Total 4.70\n')).toEqual({
    wordF1: 1,
    characterErrorRate: 0,
  });
});

test('a repeated word matches only as often as it is expected', () => {
  expect(scoreText('tea tea tea', 'tea cake').wordF1).toBeCloseTo(0.4);
});

test('the character error rate is relative to the transcript', () => {
  expect(scoreText('kitten', 'sitting').characterErrorRate).toBeCloseTo(3 / 7);
});
