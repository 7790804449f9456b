import * as v from 'valibot';

import { createId } from '@/lib/createId';
import { listRecords, writeRecord } from '@/lib/storedRecords';
import {
  HISTORY_ENABLED_SETTING,
  readSetting,
} from '@/preferences/domain/settings';
import type { KeyValueStore } from '@/services/types';

import { TOOL_IDS, type JobHistory, type NewJobHistory } from '../types';

export const MAX_HISTORY_LENGTH = 20;

const KEY_PREFIX = 'history:';

const historySchema = v.object({
  id: v.string(),
  tool: v.picklist(TOOL_IDS),
  summary: v.string(),
  fileCount: v.number(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  details: v.optional(v.unknown()),
});

async function listAllEntries(store: KeyValueStore): Promise<JobHistory[]> {
  const entries = await listRecords(store, KEY_PREFIX, historySchema);
  return entries.sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Newest first. */
export async function listHistory(store: KeyValueStore): Promise<JobHistory[]> {
  return (await listAllEntries(store)).slice(0, MAX_HISTORY_LENGTH);
}

/** Does nothing while history is turned off. */
export async function recordJob(
  store: KeyValueStore,
  job: NewJobHistory,
): Promise<void> {
  if (!(await readSetting(store, HISTORY_ENABLED_SETTING))) return;
  const entry = { ...job, id: createId(), createdAt: new Date().toISOString() };
  await writeRecord(store, KEY_PREFIX + entry.id, entry);
  const entries = await listAllEntries(store);
  for (const expiredEntry of entries.slice(MAX_HISTORY_LENGTH)) {
    await store.delete(KEY_PREFIX + expiredEntry.id);
  }
}

export async function clearHistory(store: KeyValueStore): Promise<void> {
  for (const { key } of await store.list(KEY_PREFIX)) await store.delete(key);
}
