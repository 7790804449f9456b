import { renderScanOutput } from '@/imaging/domain/scanPageRequest';
import type { ImageServices, ScanPage } from '@/imaging/types';
import {
  writeImagePdf,
  type ImagePdfRequest,
} from '@/pdf/domain/writeImagePdf';
import type { RecognizedPage } from '@/reading/types';
import type { PlannedOutput } from '@/saving/types';

import type { ExportOptions } from '../types';

interface ScanExport extends Pick<
  ExportOptions,
  'format' | 'pageSize' | 'isSearchable'
> {
  documents: { id: string; newName: string; pages: ScanPage[] }[];
  recognizeScanPage(
    page: ScanPage,
    renderedUri: string,
  ): Promise<RecognizedPage>;
}

function createPdfRequest(
  services: ImageServices,
  pages: ScanPage[],
  { pageSize, isSearchable, recognizeScanPage }: ScanExport,
): ImagePdfRequest {
  return {
    images: pages.map((page, index) => ({
      uri: page.imageUri,
      name: `Page ${index + 1}`,
      rotation: 0,
    })),
    setup: { pageSize, orientation: 'auto', marginMm: 0 },
    // The rendered JPEG is embedded without a second compression.
    quality: 100,
    async prepareImage(index) {
      return (await renderScanOutput(services, pages[index])).uri;
    },
    recognizeText: isSearchable
      ? (uri, index) => recognizeScanPage(pages[index], uri)
      : undefined,
  };
}

export function planScanFiles(
  services: ImageServices,
  scanExport: ScanExport,
): PlannedOutput[] {
  return scanExport.documents.map(({ id, newName, pages }) => ({
    id,
    name: newName,
    async produceFile(context) {
      if (scanExport.format === 'pdf')
        return writeImagePdf(
          services,
          createPdfRequest(services, pages, scanExport),
          context,
        );
      const { uri } = await renderScanOutput(services, pages[0]);
      return { uri, isTemporary: true };
    },
  }));
}
