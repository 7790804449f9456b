import type { Point } from '../../types';
import { getEdgePoint, HALF_TURN, MIN_EDGE_CONTRAST } from './edgePixels';
import type { FeatureMaps } from './types';

/** About 22°. */
const MAX_ANGLE_DEVIATION = 31;

/**
 * Walks from `seedIndex` by `forwardStride`, moving at most one `sideStride`
 * a step, while the edge keeps its direction. Erases the pixels that it visits
 * from `edges` and returns their indices.
 */
function followEdge(
  edges: Uint8Array,
  seedIndex: number,
  forwardStride: number,
  sideStride: number,
): number[] {
  const minContrast = MIN_EDGE_CONTRAST;
  const pixelIndices: number[] = [];
  let meanAngle = edges[seedIndex * 4 + 1];
  let currentIndex = seedIndex;
  for (;;) {
    let nextIndex = -1;
    let nextDeviation = MAX_ANGLE_DEVIATION;
    for (let side = -1; side <= 1; side++) {
      const index = currentIndex + forwardStride + side * sideStride;
      if (edges[index * 4] >= minContrast) {
        const deviation =
          ((edges[index * 4 + 1] - meanAngle + 2.5 * HALF_TURN) % HALF_TURN) -
          HALF_TURN / 2;
        if (deviation * deviation < nextDeviation * nextDeviation) {
          nextIndex = index;
          nextDeviation = deviation;
        }
      }
    }
    if (nextIndex < 0) return pixelIndices;
    edges[nextIndex * 4] = 0;
    pixelIndices.push(nextIndex);
    meanAngle += nextDeviation / (pixelIndices.length + 1);
    currentIndex = nextIndex;
  }
}

/** Links edge pixels into ordered chains of nearly constant direction. */
export function traceEdgeChains(
  maps: FeatureMaps,
  minPointCount: number,
): Point[][] {
  const { width, height } = maps;
  const minContrast = MIN_EDGE_CONTRAST;
  const edges = new Uint8Array(maps.edges);
  // An empty first column keeps a chain from wrapping into the next row.
  for (let row = 0; row < height; row++) edges[row * width * 4] = 0;

  const chains: Point[][] = [];
  const pixelCount = width * height;
  for (let seedIndex = 0; seedIndex < pixelCount; seedIndex++) {
    if (edges[seedIndex * 4] < minContrast) continue;
    edges[seedIndex * 4] = 0;
    const normalAngle = edges[seedIndex * 4 + 1] / HALF_TURN;
    const isHorizontal = normalAngle > 0.25 && normalAngle < 0.75;
    const forwardStride = isHorizontal ? 1 : width;
    const sideStride = isHorizontal ? width : 1;
    const after = followEdge(edges, seedIndex, forwardStride, sideStride);
    const before = followEdge(edges, seedIndex, -forwardStride, sideStride);
    if (before.length + 1 + after.length >= minPointCount) {
      const pixelIndices = before.reverse().concat(seedIndex, after);
      chains.push(pixelIndices.map((index) => getEdgePoint(maps, index)));
    }
  }
  return chains;
}
