import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoding, ImageFile } from '@/services/types';

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** `source` is a URI or a native image reference. */
export async function reencodeImage(
  source: ImageSource,
  encoding: ImageEncoding,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(source);
  try {
    const image = await context.renderAsync();
    try {
      const { uri, width, height } = await image.saveAsync({
        format: SAVE_FORMATS[encoding.format],
        compress: encoding.quality / 100,
      });
      return { uri, width, height };
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}
