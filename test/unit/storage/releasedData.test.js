// store-1.0.json is what version 1.0 stored. It must never be edited: a later
// version either reads it as it is or migrates it.
import * as v from 'valibot';

import { listHistory } from '@/history/domain/historyStore';
import { ruleSchema } from '@/naming/domain/ruleSchema';
import {
  DEFAULT_PAD_WIDTH_SETTING,
  DEFAULT_SEPARATOR_SETTING,
  HISTORY_ENABLED_SETTING,
  readSetting,
} from '@/preferences/domain/settings';
import { createDraftSetting } from '@/rule-editor/domain/persistedDraft';
import { listPresets } from '@/rule-editor/domain/presetStore';
import { createDirectorySetting } from '@/saving/domain/directorySetting';
import { loadDraft } from '@/scanner/domain/draftStore';

import { createFakeServices, FIXED_BITMAP } from '../../fakes/fakeServices';
import records from '../../fixtures/store-1.0.json';
import { createDatedSources, listNewNames } from '../../support/nameSources';

const services = createFakeServices({
  storeEntries: Object.fromEntries(
    Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
  ),
});

/** Newest first, because the IDs in the keys start with a timestamp. */
function listStoredValues(keyPrefix) {
  return Object.keys(records)
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => records[key])
    .reverse();
}

test('presets load with every field', async () => {
  expect(await listPresets(services.store)).toMatchObject(
    listStoredValues('preset:'),
  );
});

test('history loads with every field', async () => {
  expect(await listHistory(services.store)).toMatchObject(
    listStoredValues('history:'),
  );
});

test("a history entry's rule gives the same names", async () => {
  const { details } = (await listHistory(services.store)).find(
    (entry) => entry.tool === 'rename',
  );
  expect(
    listNewNames(
      v.parse(ruleSchema, details).blocks,
      createDatedSources(['2026-05-01']),
    ),
  ).toEqual(['20260502-0001-CAFE-unknown-4032x3024-front.jpg']);
});

test.each([
  DEFAULT_SEPARATOR_SETTING,
  DEFAULT_PAD_WIDTH_SETTING,
  HISTORY_ENABLED_SETTING,
  createDraftSetting('renameRule'),
  createDraftSetting('scanRule'),
  createDirectorySetting('renameDirectory'),
  createDirectorySetting('scanDirectory'),
])('the setting $key loads with every field', async (setting) => {
  const value = await readSetting(services.store, setting);
  expect({ value }).toMatchObject({ value: records[`setting:${setting.key}`] });
});

test('the scan draft loads with every page and edit', async () => {
  const { pages } = records['scan:draft'];
  for (const { id } of pages)
    services.files.set(`documents/scan/${id}.jpg`, FIXED_BITMAP);
  expect(await loadDraft(services)).toMatchObject(pages);
});
