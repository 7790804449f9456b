import { restoreDraft } from '@/rule-editor/domain/persistedDraft';
import { createDraft } from '@/rule-editor/domain/ruleDraft';

import {
  createSources,
  DEFAULTS,
  listNewNames,
} from '../../support/nameSources';

test('a remembered rule adopts new defaults only where the user had kept the old ones', () => {
  const persistedDraft = {
    ...createDraft('Trip', { ...DEFAULTS, padWidth: 2 }),
    defaults: DEFAULTS,
  };
  const { simpleBlocks } = restoreDraft(persistedDraft, {
    separator: '-',
    padWidth: 5,
  });
  expect(listNewNames(simpleBlocks, createSources(1))).toEqual(['Trip-01.jpg']);
});
