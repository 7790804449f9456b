import type {
  ImageFormat as SkiaImageFormat,
  SkCanvas,
  SkImage,
  SkSurface,
} from '@shopify/react-native-skia';

import { UserFacingError } from '@/lib/errors';
import { writeTemporaryFile } from '@/lib/temporaryFiles';
import type {
  ImageEncoding,
  ImageFile,
  Services,
  SkiaApi,
} from '@/services/types';

import { getImageSize } from '../sizes';
import type { SkiaScope } from './skiaScope';
import type { Size } from '../../types';

// Values of Skia's ImageFormat enum, whose module cannot be loaded in Node.
const SKIA_FORMATS: Record<ImageEncoding['format'], SkiaImageFormat> = {
  jpeg: 3,
  png: 4,
};

/**
 * The caller disposes the image. Skia builds differ on EXIF orientation, so
 * `uri` must be a file without one, such as an output of `imageCodec`.
 */
export async function decodeImageFile(
  { skia, sourceReader }: Pick<Services, 'skia' | 'sourceReader'>,
  uri: string,
): Promise<SkImage> {
  const sizeBytes = await sourceReader.getSize(uri);
  const bytes = await sourceReader.readRange(uri, 0, sizeBytes);
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new UserFacingError('This image could not be read');
  return image;
}

/** A transparent CPU surface, which the caller disposes. */
export function createSurface(
  skia: SkiaApi,
  { width, height }: Size,
): SkSurface {
  const surface = skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Surface.Make failed: width=${width}, height=${height}`);
  }
  return surface;
}

/** The caller disposes the image. */
export function renderImage(
  skia: SkiaApi,
  size: Size,
  drawContent: (canvas: SkCanvas) => void,
): SkImage {
  const surface = createSurface(skia, size);
  try {
    drawContent(surface.getCanvas());
    surface.flush();
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

export async function writeTemporaryImage(
  { appFiles }: Pick<Services, 'appFiles'>,
  image: SkImage,
  { format, quality }: ImageEncoding,
): Promise<ImageFile> {
  const bytes = image.encodeToBytes(SKIA_FORMATS[format], quality);
  const size = { width: image.width(), height: image.height() };
  return { uri: await writeTemporaryFile(appFiles, format, bytes), ...size };
}

export function flattenOnWhite(
  { skia, trackResource }: SkiaScope,
  image: SkImage,
): SkImage {
  return trackResource(
    renderImage(skia, getImageSize(image), (canvas) => {
      canvas.clear(skia.Color('white'));
      canvas.drawImage(image, 0, 0);
    }),
  );
}
