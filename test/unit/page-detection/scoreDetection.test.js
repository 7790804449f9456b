import { scoreDetection } from '../../../bench/corners/pageLabels';

function createSquare(left, top, side) {
  return [
    [left, top],
    [left + side, top],
    [left + side, top + side],
    [left, top + side],
  ];
}

const DIAMOND = [
  [20, 0],
  [40, 20],
  [20, 40],
  [0, 20],
];

test.each([
  ['identical quads', createSquare(10, 10, 40), createSquare(10, 10, 40), 1],
  ['disjoint quads', createSquare(0, 0, 20), createSquare(50, 50, 20), 0],
  ['a shift by half', createSquare(0, 0, 40), createSquare(20, 0, 40), 1 / 3],
  ['an inscribed diamond', createSquare(0, 0, 40), DIAMOND, 0.5],
  [
    'the visible part of a page',
    createSquare(-20, -20, 60),
    createSquare(0, 0, 40),
    1,
  ],
  ['a missed page', createSquare(0, 0, 40), null, 0],
  ['no page and no crop', null, null, 1],
  ['no page and the whole image', null, createSquare(0, 0, 100), 1],
  ['no page and a crop', null, createSquare(0, 0, 90), 0],
])('scores %s', (_, corners, actual, expectedScore) => {
  const label = { width: 100, height: 100, corners };
  expect(scoreDetection(label, actual)).toBeCloseTo(expectedScore);
});
