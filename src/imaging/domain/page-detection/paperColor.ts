import { getLuminance, getMaterialDistance, getSurfaceColor } from './colors';
import { getGridPoints, getImageCorners } from './quads';
import { applySoftThreshold, selectTopItems } from './statistics';
import type { Color, FeatureMaps } from './types';
import type { Quad } from '../../types';

const GRID_SIZE = 5;

/** Of 25 samples, this one is darker than glare and brighter than pictures. */
const PAPER_BRIGHTNESS_RANK = 8;

/** The material distance that uneven light causes within one page. */
const LIGHTING_TOLERANCE = 0.12;

export function estimatePaperColor(maps: FeatureMaps, corners: Quad): Color {
  const colors = getGridPoints(corners, GRID_SIZE).map((point) =>
    getSurfaceColor(maps, ...point),
  );
  const brightest = selectTopItems(colors, PAPER_BRIGHTNESS_RANK, getLuminance);
  return brightest[PAPER_BRIGHTNESS_RANK - 1];
}

/** Before any page is known, the middle of the image is the best guess at it. */
export function estimateCentralPaperColor(maps: FeatureMaps): Color {
  const centralRegion = getImageCorners(maps).map(([x, y]) => [
    (x + 2 * maps.width) / 5,
    (y + 2 * maps.height) / 5,
  ]);
  return estimatePaperColor(maps, centralRegion as Quad);
}

/** From 0 for another material to 1 for the same paper. */
export function getPaperSimilarity(color: Color, paperColor: Color): number {
  return (
    1 -
    applySoftThreshold(
      getMaterialDistance(color, paperColor),
      LIGHTING_TOLERANCE,
    )
  );
}
