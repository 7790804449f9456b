import * as v from 'valibot';

import { createIntegerSchema } from '@/lib/integerSchema';
import { parseRecord, writeRecord } from '@/lib/storedRecords';
import type { KeyValueStore } from '@/services/types';

import type { Setting } from '../types';

export const PAD_WIDTH_RANGE = { min: 1, max: 6 };

export const SEPARATOR_OPTIONS = [
  { value: '_', label: 'Underscore' },
  { value: '-', label: 'Hyphen' },
  { value: ' ', label: 'Space' },
  { value: '.', label: 'Dot' },
  { value: '', label: 'None' },
];

export const DEFAULT_SEPARATOR_SETTING: Setting<string> = {
  key: 'defaultSeparator',
  schema: v.picklist(SEPARATOR_OPTIONS.map((option) => option.value)),
  defaultValue: '_',
};

export const DEFAULT_PAD_WIDTH_SETTING: Setting<number> = {
  key: 'defaultPadWidth',
  schema: createIntegerSchema(PAD_WIDTH_RANGE),
  defaultValue: 3,
};

export const HISTORY_ENABLED_SETTING: Setting<boolean> = {
  key: 'historyEnabled',
  schema: v.boolean(),
  defaultValue: true,
};

const KEY_PREFIX = 'setting:';

/** The JSON of every stored setting, by key. */
export type StoredSettings = Partial<Record<string, string>>;

export async function readStoredSettings(
  store: KeyValueStore,
): Promise<StoredSettings> {
  const entries = await store.list(KEY_PREFIX).catch(() => []);
  return Object.fromEntries(
    entries.map(({ key, value }) => [key.slice(KEY_PREFIX.length), value]),
  );
}

export function parseSetting<Value>(
  json: string | null | undefined,
  { schema, defaultValue }: Setting<Value>,
): Value {
  return (json ? parseRecord(json, schema) : null) ?? defaultValue;
}

export async function readSetting<Value>(
  store: KeyValueStore,
  setting: Setting<Value>,
): Promise<Value> {
  return parseSetting(
    await store.get(KEY_PREFIX + setting.key).catch(() => null),
    setting,
  );
}

export function writeSetting<Value>(
  store: KeyValueStore,
  { key }: Setting<Value>,
  value: Value,
): Promise<void> {
  return writeRecord(store, KEY_PREFIX + key, value);
}
