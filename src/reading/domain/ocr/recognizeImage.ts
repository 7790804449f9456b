import type { Services } from '@/services/types';

import type { RecognizedPage } from '../../types';

const MAX_SIDE = 3200;

export async function recognizeImage(
  services: Pick<
    Services,
    'imageCodec' | 'skia' | 'sourceReader' | 'appFiles' | 'textRecognizer'
  >,
  uri: string,
): Promise<RecognizedPage> {
  const image = await services.imageCodec.downscaleImage(uri, MAX_SIDE, {
    format: 'png',
    quality: 100,
  });
  try {
    const result = await services.textRecognizer.recognize(image.uri);
    return { ...result, width: image.width, height: image.height };
  } finally {
    await services.appFiles.deleteTemporaryFile(image.uri);
  }
}
