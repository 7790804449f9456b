import type { Point, Quad, Size } from '../../types';
import { estimateAspectRatio } from './estimateAspectRatio';
import { convertToPixelCorners } from './homography';
import { getLongerSide, getScaleForArea, scaleSize } from './sizes';

function getDistance([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.hypot(endX - startX, endY - startY);
}

/**
 * The pixel size of the corrected page: the sheet's proportions, at about the
 * resolution of its nearest edges. `corners` are fractions of `imageSize`.
 */
export function computePageSize(
  corners: Quad,
  imageSize: Size,
  maxSide: number,
): Size {
  const pixelCorners = convertToPixelCorners(corners, imageSize);
  const aspectRatio = estimateAspectRatio(pixelCorners, imageSize);
  if (!Number.isFinite(aspectRatio) || aspectRatio === 0) {
    throw new Error(`corners are degenerate: ${JSON.stringify(corners)}`);
  }
  const [top, right, bottom, left] = pixelCorners.map((corner, index) =>
    getDistance(corner, pixelCorners[(index + 1) % 4]),
  );
  const pixelCount = Math.max(top, bottom) * Math.max(left, right);
  const proportions = { width: aspectRatio, height: 1 };
  return scaleSize(
    proportions,
    Math.min(
      getScaleForArea(proportions, pixelCount),
      maxSide / getLongerSide(proportions),
    ),
  );
}
