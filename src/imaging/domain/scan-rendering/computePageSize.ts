import { estimateAspectRatio } from './estimateAspectRatio';
import type { Quad, Size } from '../../types';
import { convertToPixelCorners } from '../homography';
import { getDistance } from '../page-detection/lines';
import { getLongerSide, getScaleForArea, scaleSize } from '../sizes';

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
