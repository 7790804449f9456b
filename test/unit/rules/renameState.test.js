import {
  INITIAL_RENAME_STATE,
  reduceRenameState,
} from '@/rename/domain/renameState';
import { sortImages } from '@/rename/domain/sortImages';

import { createSources } from '../../support/nameSources';

const getIds = (images) => images.map((image) => image.id);

test('sorting by date orders a burst by sub-seconds and puts undated photos last', () => {
  const dateTaken = '2026-05-01T14:02:09';
  const images = createSources([
    { id: 'undated' },
    { id: 'second', metadata: { dateTaken, subSeconds: 0.5 } },
    { id: 'first', metadata: { dateTaken, subSeconds: 0.123 } },
  ]);
  expect(getIds(sortImages(images, 'dateTaken'))).toEqual([
    'first',
    'second',
    'undated',
  ]);
});

test('sorting by name compares numbers by value and ignores case', () => {
  const images = createSources(
    ['IMG_10', 'img_9', 'IMG_9 (1)', 'a'].map((id) => ({
      id,
      originalName: `${id}.jpg`,
    })),
  );
  expect(getIds(sortImages(images, 'name'))).toEqual([
    'a',
    'img_9',
    'IMG_9 (1)',
    'IMG_10',
  ]);
});

test('sorting by size puts the smallest first', () => {
  const images = createSources([
    { id: 'large', sizeBytes: 100 },
    { id: 'small', sizeBytes: 20 },
  ]);
  expect(getIds(sortImages(images, 'size'))).toEqual(['small', 'large']);
});

test('reordering during a retry leaves saved images at their positions', () => {
  const state = {
    ...INITIAL_RENAME_STATE,
    images: [{ id: 'a' }, { id: 'saved' }, { id: 'c' }],
    excludedIds: ['saved'],
  };
  const { images } = reduceRenameState(state, {
    type: 'moved',
    fromIndex: 1,
    toIndex: 0,
  });
  expect(getIds(images)).toEqual(['c', 'saved', 'a']);
});
