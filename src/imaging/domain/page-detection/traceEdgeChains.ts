import { getEdgePoint, HALF_TURN, MIN_EDGE_CONTRAST } from './edgePixels';
import type { FeatureMaps } from './types';
import type { Point } from '../../types';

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
  // Without a JIT, each use of an import is a property lookup.
  const minContrast = MIN_EDGE_CONTRAST;
  const halfTurn = HALF_TURN;
  const pixelIndices: number[] = [];
  let meanAngle = edges[seedIndex * 4 + 1];
  let currentIndex = seedIndex;
  for (;;) {
    let nextIndex = -1;
    let nextDeviation = MAX_ANGLE_DEVIATION;
    for (let side = -1; side <= 1; side++) {
      const index = currentIndex + forwardStride + side * sideStride;
      if (edges[index * 4] >= minContrast) {
        const difference = edges[index * 4 + 1] - meanAngle;
        const deviation =
          difference - halfTurn * Math.round(difference / halfTurn);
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

/** The pixel indices of the edge through `seedIndex`, in order. */
function traceChain(
  edges: Uint8Array,
  width: number,
  seedIndex: number,
): number[] {
  edges[seedIndex * 4] = 0;
  const normalAngle = edges[seedIndex * 4 + 1] / HALF_TURN;
  const isHorizontal = normalAngle > 0.25 && normalAngle < 0.75;
  const forwardStride = isHorizontal ? 1 : width;
  const sideStride = isHorizontal ? width : 1;
  const after = followEdge(edges, seedIndex, forwardStride, sideStride);
  const before = followEdge(edges, seedIndex, -forwardStride, sideStride);
  return before.reverse().concat(seedIndex, after);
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
  for (let row = 0; row < height; row++) {
    // Every long enough chain crosses a grid with this spacing.
    const stride = row % minPointCount === 0 ? 1 : minPointCount;
    const endIndex = (row + 1) * width;
    for (let index = row * width; index < endIndex; index += stride) {
      if (edges[index * 4] < minContrast) continue;
      const chain = traceChain(edges, width, index);
      if (chain.length < minPointCount) continue;
      chains.push(chain.map((pixelIndex) => getEdgePoint(maps, pixelIndex)));
    }
  }
  return chains;
}
