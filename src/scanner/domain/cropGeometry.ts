import type { Point, Quad, Rotation } from '@/imaging/types';

/** The edge guide's distance from each side, as a fraction of the picture. */
export const GUIDE_INSET = 0.08;

// The cross product of two adjacent sides, below which a corner is too flat.
const MIN_CORNER_CROSS_PRODUCT = 0.002;

function createInsetQuad(inset: number): Quad {
  return [
    [inset, inset],
    [1 - inset, inset],
    [1 - inset, 1 - inset],
    [inset, 1 - inset],
  ];
}

export const GUIDE_CORNERS = createInsetQuad(GUIDE_INSET);
export const FULL_CORNERS = createInsetQuad(0);

/** Convex and clockwise, with a margin that keeps the warp stable. */
export function isValidCrop(corners: Quad): boolean {
  'worklet';
  return corners.every(([x, y], index) => {
    const [nextX, nextY] = corners[(index + 1) % 4];
    const [previousX, previousY] = corners[(index + 3) % 4];
    const crossProduct =
      (nextX - x) * (previousY - y) - (nextY - y) * (previousX - x);
    return crossProduct >= MIN_CORNER_CROSS_PRODUCT;
  });
}

/** Clamps `target` to the picture. Returns `corners` when sides would cross. */
export function moveCorner(
  corners: Quad,
  cornerIndex: number,
  target: Point,
): Quad {
  'worklet';
  const clampedTarget = target.map((value) => Math.min(1, Math.max(0, value)));
  const moved = corners.map((corner, index) =>
    index === cornerIndex ? clampedTarget : corner,
  ) as Quad;
  return isValidCrop(moved) ? moved : corners;
}

/** The same sheet in a picture rotated by `rotation`, again from the top left. */
export function rotateCorners(corners: Quad, rotation: Rotation): Quad {
  let rotated = corners;
  for (let angle = 0; angle < rotation; angle += 90) {
    const [topLeft, topRight, bottomRight, bottomLeft] = rotated;
    rotated = [bottomLeft, topLeft, topRight, bottomRight].map(([x, y]) => [
      1 - y,
      x,
    ]) as Quad;
  }
  return rotated;
}

export function invertRotation(rotation: Rotation): Rotation {
  return ((360 - rotation) % 360) as Rotation;
}

export function isAtGuide(corners: Quad): boolean {
  return corners.every(
    ([x, y], index) =>
      x === GUIDE_CORNERS[index][0] && y === GUIDE_CORNERS[index][1],
  );
}
