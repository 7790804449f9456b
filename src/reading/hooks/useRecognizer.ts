import { useQueryClient } from '@tanstack/react-query';

import {
  getScanPageIdentity,
  renderScanOutput,
} from '@/imaging/domain/scanPageRequest';
import type { ScanPage } from '@/imaging/types';
import { QUERY_KEYS } from '@/lib/queryKeys';
import { releaseTemporaryFile } from '@/lib/temporaryFiles';
import { useServices } from '@/services';

import { recognizeImage } from '../domain/text-recognition/recognizeImage';
import type { RecognizedPage } from '../types';

export function useRecognizer() {
  const services = useServices();
  const queryClient = useQueryClient();

  async function renderAndRecognize(page: ScanPage): Promise<RecognizedPage> {
    const { uri } = await renderScanOutput(services, page);
    return recognizeImage(services, uri).finally(() =>
      releaseTemporaryFile(services.appFiles, uri),
    );
  }

  return {
    recognizePhoto: (uri: string) => recognizeImage(services, uri),
    /**
     * Cached in memory, so that naming, the PDF text layer and the OCR tool
     * read a page once. `renderedUri` is its output image, if that exists.
     */
    recognizeScanPage: (page: ScanPage, renderedUri?: string) =>
      queryClient.fetchQuery({
        queryKey: QUERY_KEYS.recognizedPage(getScanPageIdentity(page)),
        queryFn: () =>
          renderedUri
            ? recognizeImage(services, renderedUri)
            : renderAndRecognize(page),
      }),
  };
}
