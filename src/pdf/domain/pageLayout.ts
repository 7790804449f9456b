import type { Size } from '@/imaging/types';

import type { PageSetup } from '../types';

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** In points. `image` is centered, so `y` holds from the top or the bottom. */
export interface PageLayout {
  page: Size;
  image: Rectangle;
}

const POINTS_PER_MM = 72 / 25.4;
const FIT_LONG_SIDE = 297 * POINTS_PER_MM;
const PORTRAIT_SIZES = {
  A4: { width: 210 * POINTS_PER_MM, height: 297 * POINTS_PER_MM },
  Letter: { width: 612, height: 792 },
};

function scaleToFit(size: Size, maxWidth: number, maxHeight: number): Size {
  const scale = Math.min(maxWidth / size.width, maxHeight / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

function computePageSize(
  imageSize: Size,
  { pageSize, orientation }: PageSetup,
  margin: number,
): Size {
  if (pageSize === 'fit') {
    const size = scaleToFit(imageSize, FIT_LONG_SIDE, FIT_LONG_SIDE);
    return { width: size.width + 2 * margin, height: size.height + 2 * margin };
  }
  const { width, height } = PORTRAIT_SIZES[pageSize];
  const isLandscape =
    orientation === 'auto'
      ? imageSize.width > imageSize.height
      : orientation === 'landscape';
  return isLandscape ? { width: height, height: width } : { width, height };
}

/** `imageSize` has the EXIF orientation and the user's rotation applied. */
export function computePageLayout(
  imageSize: Size,
  setup: PageSetup,
): PageLayout {
  const margin = setup.marginMm * POINTS_PER_MM;
  const page = computePageSize(imageSize, setup, margin);
  const size = scaleToFit(
    imageSize,
    page.width - 2 * margin,
    page.height - 2 * margin,
  );
  const x = (page.width - size.width) / 2;
  const y = (page.height - size.height) / 2;
  return { page, image: { x, y, ...size } };
}
