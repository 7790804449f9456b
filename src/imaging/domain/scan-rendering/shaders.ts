import type {
  FilterMode,
  MipmapMode,
  SkImage,
  SkShader,
  TileMode,
} from '@shopify/react-native-skia';

import type { Size } from '../../types';
import type { Homography } from './homography';
import type { SkiaScope } from './skiaScope';

// Values of Skia's enums, whose module cannot be loaded in Node.
export const TILE_MODE_CLAMP: TileMode = 0;
const FILTER_MODE_LINEAR: FilterMode = 1;
const MIPMAP_MODE_NEAREST: MipmapMode = 1;

/** `imageToOutput` maps pixels of `image` to the shader's coordinates. */
export function createImageShader(
  { skia, track }: SkiaScope,
  image: SkImage,
  imageToOutput: Homography,
): SkShader {
  return track(
    image.makeShaderOptions(
      TILE_MODE_CLAMP,
      TILE_MODE_CLAMP,
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_NEAREST,
      track(skia.Matrix(imageToOutput)),
    ),
  );
}

/** Stretches `image` over `size`. */
export function createResizeShader(
  scope: SkiaScope,
  image: SkImage,
  size: Size,
): SkShader {
  const scaleX = size.width / image.width();
  const scaleY = size.height / image.height();
  return createImageShader(scope, image, [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1]);
}

/** `children` and `uniforms` follow their order of declaration in `sksl`. */
export function createRuntimeShader(
  { skia, track }: SkiaScope,
  sksl: string,
  children: SkShader[],
  uniforms: number[] = [],
): SkShader {
  const effect = skia.RuntimeEffect.Make(sksl);
  if (!effect) throw new Error(`RuntimeEffect.Make failed: sksl=${sksl}`);
  return track(track(effect).makeShaderWithChildren(uniforms, children));
}
