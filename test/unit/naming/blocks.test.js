import { buildNames } from '@/naming/domain/buildNames';
import {
  advanceBlocks,
  createBlock,
  resetBlockOffsets,
} from '@/naming/domain/rules';

import {
  createDatedSources,
  createSources,
  listNewNames,
} from '../../support/nameSources';

function renderBlock(type, fields, source = {}) {
  return buildNames([createBlock(type, fields)], createSources([source]))[0];
}

describe('counter', () => {
  const dailyBlocks = [
    createBlock('dateTaken'),
    createBlock('separator'),
    createBlock('counter', { padWidth: 1, restartsPerGroup: true }),
  ];

  test.each([
    [{}, ['001.jpg', '002.jpg']],
    [{ counterStart: 0, counterStep: 10 }, ['000.jpg', '010.jpg']],
    [{ counterStart: 99, padWidth: 2 }, ['99.jpg', '100.jpg']],
  ])('%j gives %j', (fields, expected) => {
    expect(
      listNewNames([createBlock('counter', fields)], createSources(2)),
    ).toEqual(expected);
  });

  test('restarts for each group, also when groups interleave', () => {
    const sources = createDatedSources([
      '2026-05-01',
      '2026-05-02',
      '2026-05-01',
    ]);
    expect(listNewNames(dailyBlocks, sources)).toEqual([
      '2026-05-01_1.jpg',
      '2026-05-02_1.jpg',
      '2026-05-01_2.jpg',
    ]);
  });

  test('continues each group in the next batch', () => {
    const firstBatch = buildNames(
      dailyBlocks,
      createDatedSources(['2026-05-01', '2026-05-01']),
    );
    const nextSources = createDatedSources(['2026-05-01', '2026-05-02']);
    expect(
      listNewNames(advanceBlocks(dailyBlocks, firstBatch), nextSources),
    ).toEqual(['2026-05-01_3.jpg', '2026-05-02_1.jpg']);
  });
});

describe('original name', () => {
  test.each([
    ['IMG_4813.final.JPG', {}, 'IMG_4813.final'],
    ['IMG_1 img_2.jpg', { searchText: 'img_', replacementText: 'x' }, 'x1 x2'],
    ['IMG_1 img_2.jpg', { searchText: 'img_', matchesCase: true }, 'IMG_1 2'],
    ['a.b(1).jpg', { searchText: '.b(', replacementText: '$&' }, 'a$&1)'],
    ['cafe\u0301.jpg', { searchText: 'é', replacementText: 'e' }, 'cafe'],
    ['old TOWN.jpg', { textCase: 'title' }, 'Old Town'],
    ['IMG_4813.jpg', { keptPart: 'last' }, '4813'],
    ['👩‍👩‍👧🇵🇹x.jpg', { keptPart: 'first', keptLength: 2 }, '👩‍👩‍👧🇵🇹'],
    ["Łódź Straße, d'été (2).jpg", { isWebSafe: true }, 'lodz-strasse-dete-2'],
  ])('%s with %j gives %s', (originalName, fields, expectedStem) => {
    expect(renderBlock('original', fields, { originalName }).newName).toBe(
      `${expectedStem}.jpg`,
    );
  });

  test('warns when the picker hid the name', () => {
    expect(
      renderBlock('original', {}, { isNameHidden: true }).warnings,
    ).toEqual(['The gallery hid the real name']);
  });
});

describe('date taken', () => {
  test.each([
    [{}, '2026-03-29'],
    [{ dateFormat: 'DD MMM YYYY' }, '29 Mar 2026'],
    // Europe skips this hour, so a conversion through local time would alter it.
    [{ dateFormat: 'YYYYMMDD_hhmmss' }, '20260329_023009'],
    [{ shiftDirection: 'earlier', shiftHours: 3 }, '2026-03-28'],
    [{ shiftDirection: 'later', shiftDays: 3 }, '2026-04-01'],
    [{ shiftDirection: 'none', shiftDays: 3 }, '2026-03-29'],
  ])('%j gives %s', (fields, expectedStem) => {
    const source = { metadata: { dateTaken: '2026-03-29T02:30:09' } };
    expect(renderBlock('dateTaken', fields, source).newName).toBe(
      `${expectedStem}.jpg`,
    );
  });

  test('a missing date uses the fallback text and warns', () => {
    expect(renderBlock('dateTaken', {})).toMatchObject({
      newName: 'undated.jpg',
      status: 'ok',
      warnings: ['No date taken in this photo'],
    });
  });
});

describe('list', () => {
  test('a list that runs out makes the remaining names invalid', () => {
    const items = buildNames(
      [createBlock('counter'), createBlock('list', { value: 'a, b' })],
      createSources(3),
    );
    expect(items.map((item) => item.status)).toEqual(['ok', 'ok', 'invalid']);
  });

  test('a cycling list repeats each value for its number of photos', () => {
    const block = createBlock('list', {
      value: 'a, b',
      photosPerValue: 2,
      isCycling: true,
    });
    expect(listNewNames([block], createSources(5))).toEqual([
      'a.jpg',
      'a.jpg',
      'b.jpg',
      'b.jpg',
      'a.jpg',
    ]);
  });
});

describe('page fields', () => {
  test.each([
    [{ value: '4.70', isConfident: true }, '4.70.jpg', []],
    [{ value: '4.70', isConfident: false }, '4.70.jpg', ['Check the total']],
    [{ value: null, isConfident: false }, 'no total.jpg', ['No total found']],
  ])('%j gives %s', (total, newName, warnings) => {
    expect(
      renderBlock('pageTotal', {}, { pageFields: { total } }),
    ).toMatchObject({ newName, warnings });
  });

  test('a page that was not read cannot be saved', () => {
    expect(renderBlock('pageTitle', {}).status).toBe('invalid');
  });
});

test('the camera model is sanitized like any text', () => {
  expect(
    renderBlock('camera', {}, { metadata: { cameraModel: '*ist D/2' } })
      .newName,
  ).toBe('_ist D_2.jpg');
});

test.each([
  ['counter', { counterStart: 5 }],
  ['counter', { restartsPerGroup: true }],
  ['list', { value: 'front, back', isCycling: true }],
])('resetting an advanced %s block with %j restores it', (type, fields) => {
  const blocks = [createBlock(type, fields)];
  const advancedBlocks = advanceBlocks(
    blocks,
    buildNames(blocks, createSources(3)),
  );
  expect(resetBlockOffsets(advancedBlocks)).toEqual(blocks);
});

test('the pixel size is width by height', () => {
  expect(renderBlock('pixelSize', {}).newName).toBe('4032x3024.jpg');
});
