import * as v from 'valibot';

import { createIntegerSchema } from '@/lib/integerSchema';
import { readRecord, writeRecord } from '@/lib/storedRecords';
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

export async function readSetting<Value>(
  store: KeyValueStore,
  { key, schema, defaultValue }: Setting<Value>,
): Promise<Value> {
  return (await readRecord(store, `setting:${key}`, schema)) ?? defaultValue;
}

export function writeSetting<Value>(
  store: KeyValueStore,
  { key }: Setting<Value>,
  value: Value,
): Promise<void> {
  return writeRecord(store, `setting:${key}`, value);
}
