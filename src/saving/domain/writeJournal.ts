// Records the write in progress, so that the next start can report a file
// that the system interrupted by ending the process.
import * as v from 'valibot';

import { ignoreError } from '@/lib/errors';
import { readRecord, writeRecord } from '@/lib/storedRecords';
import type { KeyValueStore } from '@/services/types';

const JOURNAL_KEY = 'journal:write';

const journalSchema = v.object({
  fileName: v.string(),
  directoryName: v.string(),
});

export type JournalEntry = v.InferOutput<typeof journalSchema>;

export function readJournal(
  store: KeyValueStore,
): Promise<JournalEntry | null> {
  return readRecord(store, JOURNAL_KEY, journalSchema);
}

/** Never rejects, because a store failure must not stop the job. */
export function writeJournal(
  store: KeyValueStore,
  entry: JournalEntry,
): Promise<void> {
  return writeRecord(store, JOURNAL_KEY, entry).catch(ignoreError);
}

export function clearJournal(store: KeyValueStore): Promise<void> {
  return store.delete(JOURNAL_KEY).catch(ignoreError);
}
