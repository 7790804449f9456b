import { buildNames } from '@/naming/domain/buildNames';
import { suggestConflictFix } from '@/naming/domain/conflictFixes';
import { markConflicts } from '@/naming/domain/markConflicts';
import { createBlock, createSimpleBlocks } from '@/naming/domain/rules';

import {
  createDatedSources,
  createListing,
  createSources,
  DEFAULTS,
  listNewNames,
} from '../../support/nameSources';

function applyFix(blocks, sources, existingNames) {
  const listing = createListing(existingNames);
  const planNames = (candidate) =>
    markConflicts(buildNames(candidate, sources), listing);
  const fix = suggestConflictFix(blocks, {
    planNames,
    listing,
    defaults: DEFAULTS,
  });
  return fix && [fix.label, ...listNewNames(fix.blocks, sources)];
}

test.each([
  [['a', 'A', 'b'], [], ['batch', 'batch', null]],
  [['café'], ['CAFE\u0301.JPG'], ['directory']],
  [['ΟΔΟΣ', 'οδοσ'], [], ['batch', 'batch']],
  [['a:b', 'a?b'], [], ['batch', 'batch']],
  [['a'], ['a.png', 'a'], [null]],
])(
  'stems %j beside %j have conflict scopes %j',
  (stems, existingNames, expected) => {
    const items = buildNames(
      [createBlock('original')],
      createSources(stems.map((stem) => ({ originalName: `${stem}.jpg` }))),
    );
    expect(
      markConflicts(items, createListing(existingNames)).map(
        (item) => item.conflictScope,
      ),
    ).toEqual(expected);
  },
);

test('no fix is suggested without a conflict', () => {
  expect(
    applyFix(createSimpleBlocks('A', DEFAULTS), createSources(1), [
      'A_007.jpg',
    ]),
  ).toBeNull();
});

test('the counter continues after the highest matching number of any extension', () => {
  const existingNames = [
    'a (1)_001.jpg',
    'A (1)_12.png',
    'Other_900.jpg',
    'A (1)_500 copy.jpg',
  ];
  expect(
    applyFix(
      createSimpleBlocks('A (1)', DEFAULTS),
      createSources(2),
      existingNames,
    ),
  ).toEqual(['Continue from 013', 'A (1)_013.jpg', 'A (1)_014.jpg']);
});

test('a restarting counter continues only the groups that exist', () => {
  const blocks = [
    createBlock('dateTaken'),
    createBlock('separator'),
    createBlock('counter', { restartsPerGroup: true }),
  ];
  const sources = createDatedSources(['2026-05-01', '2026-05-02']);
  expect(
    applyFix(blocks, sources, ['2026-05-01_001.jpg', '2026-05-01_004.jpg']),
  ).toEqual(['Continue numbering', '2026-05-01_005.jpg', '2026-05-02_001.jpg']);
});

test('an added counter also avoids the numbers in the directory', () => {
  expect(
    applyFix([createBlock('text', { value: 'A' })], createSources(2), [
      'A_001.jpg',
    ]),
  ).toEqual(['Add a counter', 'A_002.jpg', 'A_003.jpg']);
});
