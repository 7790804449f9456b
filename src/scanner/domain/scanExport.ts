import { getRotatedSize } from '@/imaging/domain/rotation';
import { computePageSize } from '@/imaging/domain/scan-rendering/computePageSize';
import {
  createScanPageRequest,
  SCAN_OUTPUT,
} from '@/imaging/domain/scanPageRequest';
import { formatDateTime, getLocalDateTime } from '@/naming/domain/dateFormats';
import { appendCounter, createBlock } from '@/naming/domain/rules';
import { stripTypedExtension } from '@/naming/domain/typedNames';
import type { RenameBlock } from '@/naming/types';
import type { NamingDefaults } from '@/preferences/types';
import type { PreviewSource } from '@/rule-editor/types';

import type { DraftPage, ExportOptions } from '../types';

/** One output file. Its first page supplies the values for its name. */
export interface ScanDocument extends PreviewSource {
  pages: DraftPage[];
}

export function createExportOptions(now: Date): ExportOptions {
  return {
    format: 'pdf',
    isSplit: false,
    isSearchable: true,
    pageSize: 'fit',
    naming: 'typed',
    typedName: `Scan ${formatDateTime(getLocalDateTime(now), 'YYYY-MM-DD')}`,
    typedSuffixBlocks: null,
    savedPageIds: [],
  };
}

export function listScanDocuments(
  pages: DraftPage[],
  {
    format,
    isSplit,
    savedPageIds,
  }: Pick<ExportOptions, 'format' | 'isSplit' | 'savedPageIds'>,
): ScanDocument[] {
  const documents = pages.map((page, index): ScanDocument => {
    const { corners, rotation, dateTaken, cameraModel } = page;
    const size = getRotatedSize(
      computePageSize(corners, page.imageSize, SCAN_OUTPUT.maxSide),
      rotation,
    );
    return {
      id: page.id,
      isSaved: savedPageIds.includes(page.id),
      originalName: page.originalName ?? `Page ${index + 1}`,
      extension: format,
      isNameHidden: false,
      hasLocation: false,
      metadata: { ...size, dateTaken, cameraModel },
      image: createScanPageRequest(page),
      pages: [page],
    };
  });
  const isCombined = format === 'pdf' && !isSplit && pages.length > 0;
  return isCombined ? [{ ...documents[0], pages }] : documents;
}

/** The rule for a typed name. Several files also get a counter. */
export function createTypedBlocks(
  options: ExportOptions,
  documentCount: number,
  defaults: NamingDefaults,
): RenameBlock[] {
  const nameBlock = createBlock('text', {
    value: stripTypedExtension(options.typedName, options.format),
  });
  if (options.typedSuffixBlocks)
    return [nameBlock, ...options.typedSuffixBlocks];
  return documentCount > 1 ? appendCounter([nameBlock], defaults) : [nameBlock];
}
