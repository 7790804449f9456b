import * as v from 'valibot';

import type { KeyValueStore } from '@/services/types';

export type RecordSchema<Value> = v.GenericSchema<unknown, Value>;

export function parseRecord<Value>(
  json: string,
  schema: RecordSchema<Value>,
): Value | null {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return null;
  }
}

/** Resolves to null when the record is missing, unreadable or malformed. */
export async function readRecord<Value>(
  store: KeyValueStore,
  key: string,
  schema: RecordSchema<Value>,
): Promise<Value | null> {
  const json = await store.get(key).catch(() => null);
  return json === null ? null : parseRecord(json, schema);
}

/** Validates each record separately, so a malformed one hides no other. */
export async function listRecords<Value>(
  store: KeyValueStore,
  keyPrefix: string,
  schema: RecordSchema<Value>,
): Promise<Value[]> {
  const entries = await store.list(keyPrefix).catch(() => []);
  return entries
    .map((entry) => parseRecord(entry.value, schema))
    .filter((record) => record !== null);
}

export function writeRecord(
  store: KeyValueStore,
  key: string,
  value: unknown,
): Promise<void> {
  return store.set(key, JSON.stringify(value));
}
