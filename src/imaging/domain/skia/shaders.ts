import type {
  FilterMode,
  MipmapMode,
  SkImage,
  SkShader,
  TileMode,
} from '@shopify/react-native-skia';

import type { Size } from '../../types';
import { getResizeMatrix, type Homography } from '../homography';
import { getImageSize } from '../sizes';
import type { SkiaScope } from './skiaScope';

/** What a shader shows outside its image: the edge pixels, or transparency. */
type EdgeMode = 'clamp' | 'decal';

// Values of Skia's enums, whose module cannot be loaded in Node.
const TILE_MODES: Record<EdgeMode, TileMode> = { clamp: 0, decal: 3 };
const FILTER_MODE_LINEAR: FilterMode = 1;
const MIPMAP_MODE_NEAREST: MipmapMode = 1;

/** `imageToOutput` maps pixels of `image` to the shader's coordinates. */
export function createImageShader(
  { skia, trackResource }: SkiaScope,
  image: SkImage,
  imageToOutput: Homography,
  edgeMode: EdgeMode = 'clamp',
): SkShader {
  return trackResource(
    image.makeShaderOptions(
      TILE_MODES[edgeMode],
      TILE_MODES[edgeMode],
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_NEAREST,
      trackResource(skia.Matrix(imageToOutput)),
    ),
  );
}

/** Stretches `image` over `size`. */
export function createResizeShader(
  scope: SkiaScope,
  image: SkImage,
  size: Size,
): SkShader {
  return createImageShader(
    scope,
    image,
    getResizeMatrix(getImageSize(image), size),
  );
}

/** `children` and `uniforms` follow their order of declaration in `sksl`. */
export function createRuntimeShader(
  { skia, trackResource }: SkiaScope,
  sksl: string,
  children: SkShader[],
  uniforms: number[] = [],
): SkShader {
  const effect = skia.RuntimeEffect.Make(sksl);
  if (!effect) throw new Error(`RuntimeEffect.Make failed: sksl=${sksl}`);
  return trackResource(
    trackResource(effect).makeShaderWithChildren(uniforms, children),
  );
}
