import type { SkImage, SkShader } from '@shopify/react-native-skia';

import type { ImageFile, Services } from '@/services/types';
import { yieldAndCheckCancellation } from '@/tasks/domain/checkpoint';

import { computePageSize } from './computePageSize';
import { createWarpShader } from './createWarpShader';
import { estimatePaper, PAPER_SAMPLE_PIXEL_COUNT } from './estimatePaper';
import { renderPolarityMap } from './renderPolarityMap';
import {
  createGrayscaleShader,
  createShadowRemovalShader,
  type ToneCurve,
} from './toneShaders';
import type { Quad, Rotation, ScanFilter, Size } from '../../types';
import { getImageSize, scaleSizeToArea } from '../sizes';
import { renderShader } from '../skia/renderShader';
import { createResizeShader } from '../skia/shaders';
import { decodeImageFile, writeTemporaryImage } from '../skia/skiaImages';
import { runInSkiaScope, type SkiaScope } from '../skia/skiaScope';

export interface ScanPageSource {
  /** An upright image without an EXIF orientation. */
  imageUri: string;
  /** A convex quad in fractions of the image, from 0 to 1. */
  corners: Quad;
  filter: ScanFilter;
  /** Applied after the perspective correction. */
  rotation: Rotation;
}

export interface ScanPageOutput {
  maxSide: number;
  /** JPEG quality, 1 to 100. */
  quality: number;
}

type PageShaderFactory = (
  scope: SkiaScope,
  photo: SkImage,
  corners: Quad,
  size: Size,
) => Promise<SkShader>;

// A lower white point erases pencil; a higher one shows the paper's grain.
const HIGH_CONTRAST_CURVE: ToneCurve = {
  blackPoint: 0.18,
  whitePoint: 0.96,
};

const createGrayscalePageShader: PageShaderFactory = async (
  scope,
  photo,
  corners,
  size,
) =>
  createGrayscaleShader(
    scope,
    await createWarpShader(scope, photo, corners, size),
  );

const createContrastPageShader: PageShaderFactory = async (
  scope,
  photo,
  corners,
  size,
) => {
  const sampleSize = scaleSizeToArea(size, PAPER_SAMPLE_PIXEL_COUNT);
  const sample = await renderShader(
    scope,
    await createGrayscalePageShader(scope, photo, corners, sampleSize),
    sampleSize,
  );
  const page = await createWarpShader(scope, photo, corners, size);
  const polarityMap = await renderPolarityMap(scope, page, size);
  const paper = await estimatePaper(scope, sample, polarityMap);
  return createShadowRemovalShader(
    scope,
    page,
    createResizeShader(scope, paper, size),
    HIGH_CONTRAST_CURVE,
  );
};

const PAGE_SHADER_FACTORIES: Record<ScanFilter, PageShaderFactory> = {
  original: createWarpShader,
  grayscale: createGrayscalePageShader,
  contrast: createContrastPageShader,
};

/** Reorders `corners` so that the warp itself rotates the page. */
function rotateCornerOrder(corners: Quad, rotation: Rotation): Quad {
  const firstIndex = 4 - rotation / 90;
  return corners.map((_, index) => corners[(firstIndex + index) % 4]) as Quad;
}

/** Warps, rotates and filters a photo in one pass, into a temporary JPEG. */
export function renderScanPage(
  services: Pick<Services, 'skia' | 'sourceReader' | 'appFiles'>,
  page: ScanPageSource,
  { maxSide, quality }: ScanPageOutput,
): Promise<ImageFile> {
  return runInSkiaScope(services.skia, async (scope) => {
    const photo = scope.trackResource(
      await decodeImageFile(services, page.imageUri),
    );
    await yieldAndCheckCancellation();
    const corners = rotateCornerOrder(page.corners, page.rotation);
    const size = computePageSize(corners, getImageSize(photo), maxSide);
    const createPageShader = PAGE_SHADER_FACTORIES[page.filter];
    const shader = await createPageShader(scope, photo, corners, size);
    const image = await renderShader(scope, shader, size);
    return writeTemporaryImage(services, image, { format: 'jpeg', quality });
  });
}
