// A draft is one JPEG per page in the documents directory, and one store
// record with their order and edits. The files decide which pages exist.
import * as v from 'valibot';

import { readImageStructure } from '@/imaging/domain/image-structure/readImageStructure';
import { readRecord, writeRecord } from '@/lib/storedRecords';
import { splitFileName } from '@/naming/domain/fileNames';
import type { AppPath, KeyValueStore, Services } from '@/services/types';

import type { DraftPage } from '../types';
import { FULL_CORNERS, isValidCrop } from './cropGeometry';

const DRAFT_KEY = 'scan:draft';

export const DRAFT_DIRECTORY: AppPath = ['documents', 'scan'];

const pointSchema = v.tuple([v.number(), v.number()]);

const pageSchema = v.object({
  id: v.string(),
  corners: v.fallback(
    v.pipe(
      v.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
      v.check(isValidCrop),
    ),
    FULL_CORNERS,
  ),
  filter: v.fallback(
    v.picklist(['original', 'grayscale', 'contrast']),
    'original',
  ),
  rotation: v.fallback(v.picklist([0, 90, 180, 270]), 0),
  originalName: v.fallback(v.nullable(v.string()), null),
  dateTaken: v.fallback(
    v.nullable(v.pipe(v.string(), v.isoDateTimeSecond())),
    null,
  ),
  cameraModel: v.fallback(v.nullable(v.string()), null),
});

const draftSchema = v.object({
  pages: v.array(v.fallback(v.nullable(pageSchema), null)),
});

type DraftServices = Pick<Services, 'store' | 'appFiles' | 'sourceReader'>;

export function getPagePath(pageId: string): AppPath {
  return [...DRAFT_DIRECTORY, `${pageId}.jpg`];
}

async function loadPage(
  { appFiles, sourceReader }: DraftServices,
  record: v.InferOutput<typeof pageSchema>,
): Promise<DraftPage | null> {
  const imageUri = await appFiles.findFileUri(getPagePath(record.id));
  if (imageUri === null) return null;
  // A file is unreadable when the process ended in the middle of its copy.
  const structure = await readImageStructure(sourceReader, imageUri).catch(
    () => null,
  );
  return (
    structure && {
      ...record,
      imageUri,
      imageSize: { width: structure.width, height: structure.height },
    }
  );
}

/** A file that the record does not list is recovered as an uncropped page. */
export async function loadDraft(services: DraftServices): Promise<DraftPage[]> {
  const draft = await readRecord(services.store, DRAFT_KEY, draftSchema);
  const records = draft?.pages.filter((record) => record !== null) ?? [];
  const fileNames = await services.appFiles.listNames(DRAFT_DIRECTORY);
  const recoveredRecords = fileNames
    .map((fileName) => splitFileName(fileName).stem)
    .filter((id) => !records.some((record) => record.id === id))
    .sort()
    .map((id) => v.parse(pageSchema, { id }));
  const pages = await Promise.all(
    [...records, ...recoveredRecords].map((record) =>
      loadPage(services, record),
    ),
  );
  return pages.filter((page) => page !== null);
}

export function saveDraft(
  store: KeyValueStore,
  pages: DraftPage[],
): Promise<void> {
  // Parsing drops the fields that are derived from the files.
  return pages.length === 0
    ? store.delete(DRAFT_KEY)
    : writeRecord(store, DRAFT_KEY, v.parse(draftSchema, { pages }));
}
