import type { ImageServices } from '@/imaging/types';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import type { Services } from '@/services/types';

import { orderLines } from './orderLines';
import { mapBoxToInput } from './pageTransform';
import { prepareImage } from './prepareImage';
import type { RecognizedPage } from '../../types';

/**
 * Reads a JPEG, PNG or WebP. Rejects when the file is unreadable or the engine
 * fails, and resolves with an empty `text` when the image has none.
 */
export async function recognizeImage(
  services: ImageServices & Pick<Services, 'textRecognizer'>,
  uri: string,
): Promise<RecognizedPage> {
  const { uri: preparedUri, transform } = await prepareImage(services, uri);
  try {
    const engineResult = await services.textRecognizer.recognize(preparedUri);
    // Lines are ordered in the prepared image, where rows are level.
    const { text, blocks } = orderLines(engineResult.blocks);
    return {
      ...transform.inputSize,
      text,
      blocks: blocks.map((block) => ({
        ...block,
        box: mapBoxToInput(block.box, transform),
      })),
    };
  } finally {
    await releaseTemporaryFile(services.appFiles, preparedUri);
  }
}
