import * as v from 'valibot';

import { createId } from '@/lib/createId';
import { listRecords, writeRecord } from '@/lib/storedRecords';
import { getComparisonKey } from '@/naming/domain/fileNames';
import { resetBlockOffsets } from '@/naming/domain/rules';
import { ruleSchema } from '@/naming/domain/ruleSchema';
import type { RenamePreset, RenameRule } from '@/naming/types';
import type { KeyValueStore } from '@/services/types';

const KEY_PREFIX = 'preset:';

const presetSchema = v.intersect([
  ruleSchema,
  v.object({
    id: v.string(),
    name: v.string(),
    createdAt: v.string(),
    updatedAt: v.string(),
  }),
]);

/** Most recently saved first. */
export async function listPresets(
  store: KeyValueStore,
): Promise<RenamePreset[]> {
  const presets = await listRecords(store, KEY_PREFIX, presetSchema);
  return presets.sort(
    (first, second) =>
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

export function findPresetByName(
  presets: RenamePreset[],
  name: string,
): RenamePreset | undefined {
  return presets.find(
    (preset) => getComparisonKey(preset.name) === getComparisonKey(name),
  );
}

export function createPreset(name: string, rule: RenameRule): RenamePreset {
  const now = new Date().toISOString();
  return {
    id: createId(),
    name,
    mode: rule.mode,
    blocks: resetBlockOffsets(rule.blocks),
    createdAt: now,
    updatedAt: now,
  };
}

/** Updates the preset called `name`, or creates it. */
export async function savePreset(
  store: KeyValueStore,
  { name, rule }: { name: string; rule: RenameRule },
): Promise<void> {
  const newPreset = createPreset(name, rule);
  const { id, createdAt } =
    findPresetByName(await listPresets(store), name) ?? newPreset;
  await writeRecord(store, KEY_PREFIX + id, { ...newPreset, id, createdAt });
}

export function deletePreset(store: KeyValueStore, id: string): Promise<void> {
  return store.delete(KEY_PREFIX + id);
}
