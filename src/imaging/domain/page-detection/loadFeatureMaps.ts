import type { SkImage } from '@shopify/react-native-skia';

import { releaseTemporaryFile } from '@/lib/temporaryFiles';

import type { ImageServices } from '../../types';
import { getImageSize } from '../sizes';
import { GRADIENT_SHADER, THINNING_SHADER } from './edgeShaders';
import { removeDarkStrokes } from './removeDarkStrokes';
import type { FeatureMaps } from './types';
import { readRgbaPixels } from '../skia/readRgbaPixels';
import { renderShader } from '../skia/renderShader';
import { createResizeShader, createRuntimeShader } from '../skia/shaders';
import { decodeImageFile, flattenOnWhite } from '../skia/skiaImages';
import { runInSkiaScope, type SkiaScope } from '../skia/skiaScope';

/** The pixel distances in this directory assume a copy of about this size. */
const DETECTION_MAX_SIDE = 480;

const SHADER_SAMPLES_PER_PIXEL = 4;

function applyShader(
  scope: SkiaScope,
  image: SkImage,
  sksl: string,
): Promise<SkImage> {
  const size = getImageSize(image);
  const source = createResizeShader(scope, image, size);
  return renderShader(
    scope,
    createRuntimeShader(scope, sksl, [source]),
    size,
    SHADER_SAMPLES_PER_PIXEL,
  );
}

async function renderFeatureMaps(
  scope: SkiaScope,
  image: SkImage,
): Promise<FeatureMaps> {
  const surfaces = await removeDarkStrokes(scope, image);
  const gradient = await applyShader(scope, image, GRADIENT_SHADER);
  const edges = await applyShader(scope, gradient, THINNING_SHADER);
  return {
    ...getImageSize(image),
    edges: readRgbaPixels(edges),
    surfaces: readRgbaPixels(surfaces),
    pixels: readRgbaPixels(image),
  };
}

/** The native part of page detection: every step that touches all pixels. */
export async function loadFeatureMaps(
  services: ImageServices,
  uri: string,
): Promise<FeatureMaps> {
  // JPEG's block artifacts would be as strong as the faintest page edges.
  const smallCopy = await services.imageCodec.downscaleImage(
    uri,
    DETECTION_MAX_SIDE,
    { format: 'png', quality: 100 },
  );
  try {
    return await runInSkiaScope(services.skia, async (scope) => {
      const image = await decodeImageFile(services, smallCopy.uri);
      return renderFeatureMaps(
        scope,
        flattenOnWhite(scope, scope.trackResource(image)),
      );
    });
  } finally {
    await releaseTemporaryFile(services.appFiles, smallCopy.uri);
  }
}
