import {
  listHistory,
  MAX_HISTORY_LENGTH,
  recordJob,
} from '@/history/domain/historyStore';
import { createSimpleBlocks } from '@/naming/domain/rules';
import {
  DEFAULT_PAD_WIDTH_SETTING,
  readSetting,
} from '@/preferences/domain/settings';
import { listPresets, savePreset } from '@/rule-editor/domain/presetStore';
import { FULL_CORNERS } from '@/scanner/domain/cropGeometry';
import { loadDraft } from '@/scanner/domain/draftStore';

import { createFakeServices, FIXED_BITMAP } from '../../fakes/fakeServices';
import { createMemoryStore } from '../../fakes/memoryStore';
import { DEFAULTS } from '../../support/nameSources';

const createRule = (prefix) => ({
  mode: 'simple',
  blocks: createSimpleBlocks(prefix, DEFAULTS),
});

test.each([
  '{',
  'null',
  '[]',
  '{"mode":"advanced","blocks":[{"type":"other"}]}',
])('the malformed preset %s hides no other preset', async (json) => {
  const store = createMemoryStore({ 'preset:malformed': json });
  await savePreset(store, { name: 'Boats', rule: createRule('Harbor') });
  expect(await listPresets(store)).toMatchObject([{ name: 'Boats' }]);
});

test('saving under an existing name replaces that preset', async () => {
  const store = createMemoryStore();
  const rule = createRule('Second');
  await savePreset(store, { name: 'Boats', rule: createRule('First') });
  await savePreset(store, { name: 'boats', rule });
  expect(await listPresets(store)).toMatchObject([rule]);
});

test('a failed read gives an empty list', async () => {
  expect(
    await listPresets({ list: () => Promise.reject(new Error('read failed')) }),
  ).toEqual([]);
});

test.each(['{', '9', '"3"'])(
  'the stored pad width %s falls back to the default',
  async (json) => {
    expect(
      await readSetting(
        createMemoryStore({ 'setting:defaultPadWidth': json }),
        DEFAULT_PAD_WIDTH_SETTING,
      ),
    ).toBe(3);
  },
);

test('history deletes the oldest entries beyond its maximum length', async () => {
  jest.useFakeTimers();
  const store = createMemoryStore();
  for (let fileCount = 1; fileCount <= MAX_HISTORY_LENGTH + 2; fileCount++) {
    jest.advanceTimersByTime(1000);
    await recordJob(store, { tool: 'rename', summary: 'Job', fileCount });
  }
  jest.useRealTimers();

  expect(await store.list('history:')).toHaveLength(MAX_HISTORY_LENGTH);
  expect((await listHistory(store)).at(-1).fileCount).toBe(3);
});

test('scan pages are recovered from their files when the draft record is malformed', async () => {
  const services = createFakeServices({ storeEntries: { 'scan:draft': '{' } });
  services.files.set('documents/scan/a.jpg', FIXED_BITMAP);
  expect(await loadDraft(services)).toMatchObject([
    { id: 'a', corners: FULL_CORNERS },
  ]);
});
