import fc from 'fast-check';

import { orderLines } from '@/reading/domain/text-recognition/orderLines';

const createLine = (text, x, y, width) => ({ text, box: [x, y, width, 20] });

function createColumn(name, x, top, { width = 280, lineCount = 5 } = {}) {
  return Array.from({ length: lineCount }, (_, index) =>
    createLine(
      `words of the ${name} column ${index}`,
      x,
      top + index * 28,
      width,
    ),
  );
}

function expectReadingOrder(expectedLines) {
  const permutations = fc.shuffledSubarray(expectedLines, {
    minLength: expectedLines.length,
  });
  fc.assert(
    fc.property(permutations, (lines) => {
      expect(orderLines(lines).blocks).toEqual(expectedLines);
    }),
    { seed: 1, numRuns: 10 },
  );
}

test('three columns are read one after the other', () => {
  expectReadingOrder([
    ...createColumn('first', 0, 0),
    ...createColumn('second', 300, 0),
    ...createColumn('third', 600, 0),
  ]);
});

test('columns on different baselines are read one after the other', () => {
  expectReadingOrder([
    ...createColumn('left', 0, 0),
    ...createColumn('right', 300, 14),
  ]);
});

test('a full-width heading separates two sets of columns', () => {
  expectReadingOrder([
    ...createColumn('upper left', 0, 0),
    ...createColumn('upper right', 300, 0),
    createLine('Second Story', 100, 150, 400),
    ...createColumn('lower left', 0, 190),
    ...createColumn('lower right', 300, 190),
  ]);
});

test('a quote set into the gutter follows both columns', () => {
  const narrow = { width: 200, lineCount: 3 };
  expectReadingOrder([
    ...createColumn('left', 0, 0),
    ...createColumn('narrow left', 0, 140, narrow),
    ...createColumn('right', 300, 0),
    ...createColumn('narrow right', 380, 140, narrow),
    createLine('A QUOTE', 230, 155, 120),
  ]);
});

test('a label and its amount share a line of text', () => {
  const { text } = orderLines([
    createLine('large cup of green tea', 0, 0, 220),
    createLine('slice of apple cake', 0, 28, 200),
    createLine('Total', 0, 56, 60),
    createLine('3.50', 400, -5, 50),
    createLine('4.00', 400, 23, 50),
    createLine('7.50', 400, 51, 50),
  ]);
  expect(text).toBe(
    'large cup of green tea 3.50\nslice of apple cake 4.00\nTotal 7.50',
  );
});

test('a table of text is read row by row', () => {
  expectReadingOrder(
    [0, 1, 2, 3].flatMap((index) => [
      createLine(`Meeting room on floor ${index}`, 0, index * 28, 250),
      createLine(`Booked by the sales team ${index}`, 300, index * 28, 250),
    ]),
  );
});

test("sideways lines keep the engine's order", () => {
  const { text } = orderLines([
    { text: 'First line', box: [60, 0, 20, 200] },
    { text: 'Second line', box: [30, 0, 20, 200] },
  ]);
  expect(text).toBe('First line\nSecond line');
});

test('blank lines are dropped', () => {
  expect(orderLines([createLine(' \n', 0, 0, 10)])).toEqual({
    text: '',
    blocks: [],
  });
});

test('any layout keeps every line exactly once', () => {
  const boxes = fc.array(
    fc.tuple(fc.nat(900), fc.nat(300), fc.nat(300), fc.nat(40)),
    { maxLength: 60, size: 'max' },
  );
  const listTexts = (lines) => lines.map(({ text }) => text).sort();
  fc.assert(
    fc.property(boxes, (lineBoxes) => {
      const lines = lineBoxes.map((box, index) => ({
        text: `some more words ${index}`,
        box,
      }));
      expect(listTexts(orderLines(lines).blocks)).toEqual(listTexts(lines));
    }),
    { seed: 1 },
  );
});
