import { findCurvedLines } from '@/imaging/domain/page-detection/findCurvedLines';
import { findStraightLines } from '@/imaging/domain/page-detection/findStraightLines';
import {
  computeMoments,
  createLine,
  fitLine,
  getDistance,
  getLinePoint,
} from '@/imaging/domain/page-detection/lines';

function createSegment(start, end) {
  const length = getDistance(start, end);
  const moments = computeMoments(
    Array.from({ length }, (_, position) =>
      getLinePoint(createLine(start, end), position),
    ),
  );
  return { start, end, moments, line: fitLine(moments), weight: length };
}

describe('findStraightLines', () => {
  test('joins collinear segments across a gap', () => {
    const segments = [
      createSegment([0, 0], [100, 10]),
      createSegment([150, 15], [200, 20]),
    ];
    expect(findStraightLines(segments)).toHaveLength(1);
  });

  test('keeps nearby parallel segments apart', () => {
    const segments = [
      createSegment([0, 0], [100, 0]),
      createSegment([0, 4], [100, 4]),
    ];
    expect(findStraightLines(segments)).toHaveLength(2);
  });

  test('keeps a short line that crosses many long stripes', () => {
    const stripes = Array.from({ length: 80 }, (_, index) =>
      createSegment([0, index * 6], [400, index * 6]),
    );
    const lines = findStraightLines([
      ...stripes,
      createSegment([50, 0], [50, 40]),
    ]);
    expect(lines.at(-1).line.x).toBeCloseTo(50);
  });
});

describe('findCurvedLines', () => {
  test('fits one line to an arc and reports its bend', () => {
    const arc = [
      createSegment([100, 9], [200, 9]),
      createSegment([0, 0], [100, 9]),
      createSegment([200, 9], [300, 0]),
    ];
    expect(findCurvedLines(arc)).toMatchObject([
      { line: { y: expect.closeTo(6, 0) }, bend: expect.closeTo(6, 0) },
    ]);
  });

  test('does not continue around a corner', () => {
    const corner = [
      createSegment([0, 0], [100, 0]),
      createSegment([100, 0], [100, 100]),
    ];
    expect(findCurvedLines(corner)).toEqual([]);
  });
});
