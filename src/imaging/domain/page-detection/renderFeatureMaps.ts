import type {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  SkImage,
  SkImageFilter,
  TileMode,
} from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/lib/yieldToEventLoop';
import type { SkiaApi } from '@/services/types';

import type { Size } from '../../types';
import { renderImage } from '../skiaImages';
import { GRADIENT_SHADER, THINNING_SHADER } from './edgeShaders';
import type { FeatureMaps } from './types';

// Values of Skia's enums, whose module cannot be loaded in Node.
const TILE_MODE_CLAMP: TileMode = 0;
const FILTER_MODE_LINEAR: FilterMode = 1;
const MIPMAP_MODE_NONE: MipmapMode = 0;
const COLOR_TYPE_RGBA_8888: ColorType = 4;
const ALPHA_TYPE_PREMULTIPLIED: AlphaType = 2;

const NOISE_BLUR_SIGMA = 0.7;
const STROKE_RADIUS = 2;

interface SkiaResource {
  dispose(): void;
}

interface RenderContext {
  skia: SkiaApi;
  size: Size;
  /** Registers `resource` for disposal at the end of the rendering. */
  track<Resource extends SkiaResource>(resource: Resource): Resource;
}

function applyFilter(
  { skia, size, track }: RenderContext,
  image: SkImage,
  filter: SkImageFilter,
): SkImage {
  const paint = track(skia.Paint());
  paint.setImageFilter(track(filter));
  return track(
    renderImage(skia, size, (canvas) => canvas.drawImage(image, 0, 0, paint)),
  );
}

function applyShader(
  { skia, size, track }: RenderContext,
  image: SkImage,
  shaderSource: string,
): SkImage {
  const effect = skia.RuntimeEffect.Make(shaderSource);
  if (!effect) throw new Error('RuntimeEffect.Make rejected shaderSource');
  track(effect);
  const imageShader = track(
    image.makeShaderOptions(
      TILE_MODE_CLAMP,
      TILE_MODE_CLAMP,
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_NONE,
    ),
  );
  const paint = track(skia.Paint());
  paint.setShader(track(effect.makeShaderWithChildren([], [imageShader])));
  return track(renderImage(skia, size, (canvas) => canvas.drawPaint(paint)));
}

/** Morphological closing. Native Skia requires the explicit null inputs. */
function removeDarkStrokes(context: RenderContext, image: SkImage): SkImage {
  const { ImageFilter } = context.skia;
  const dilation = context.track(
    ImageFilter.MakeDilate(STROKE_RADIUS, STROKE_RADIUS, null),
  );
  const closing = ImageFilter.MakeErode(STROKE_RADIUS, STROKE_RADIUS, dilation);
  return applyFilter(context, image, closing);
}

function removeNoise(context: RenderContext, image: SkImage): SkImage {
  const blur = context.skia.ImageFilter.MakeBlur(
    NOISE_BLUR_SIGMA,
    NOISE_BLUR_SIGMA,
    TILE_MODE_CLAMP,
    null,
  );
  return applyFilter(context, image, blur);
}

function readRgbaPixels(image: SkImage, size: Size): Uint8Array {
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: COLOR_TYPE_RGBA_8888,
    alphaType: ALPHA_TYPE_PREMULTIPLIED,
  });
  if (!pixels) throw new Error('readPixels returned null');
  return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
}

/** Skia calls are synchronous, so input events run between the passes. */
export async function renderFeatureMaps(
  skia: SkiaApi,
  image: SkImage,
): Promise<FeatureMaps> {
  const size = { width: image.width(), height: image.height() };
  const resources: SkiaResource[] = [];
  const context: RenderContext = {
    skia,
    size,
    track(resource) {
      resources.push(resource);
      return resource;
    },
  };
  try {
    const surfaces = removeDarkStrokes(context, image);
    await yieldToEventLoop();
    const denoised = removeNoise(context, image);
    await yieldToEventLoop();
    const gradient = applyShader(context, denoised, GRADIENT_SHADER);
    await yieldToEventLoop();
    const edges = applyShader(context, gradient, THINNING_SHADER);
    await yieldToEventLoop();
    return {
      ...size,
      pixels: readRgbaPixels(image, size),
      surfaces: readRgbaPixels(surfaces, size),
      edges: readRgbaPixels(edges, size),
    };
  } finally {
    resources.forEach((resource) => resource.dispose());
  }
}
