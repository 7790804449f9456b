import { createBlock, createDefaultBlock } from '@/naming/domain/rules';
import type { RenameBlock, RenameRule } from '@/naming/types';
import type { NamingDefaults } from '@/preferences/types';

interface StarterRule {
  name: string;
  example: string;
  rule: RenameRule;
}

export function createStarterRules(defaults: NamingDefaults): StarterRule[] {
  const { separator, padWidth } = defaults;

  function createStarter(
    name: string,
    exampleParts: string[],
    blocks: RenameBlock[],
  ): StarterRule {
    const separatedBlocks = blocks.flatMap((block, index) =>
      index === 0
        ? [block]
        : [createDefaultBlock('separator', defaults), block],
    );
    return {
      name,
      example: exampleParts.join(separator),
      rule: { mode: 'advanced', blocks: separatedBlocks },
    };
  }

  return [
    createStarter(
      'Date and number',
      ['2026-05-21', '1'.padStart(padWidth, '0')],
      [
        createBlock('dateTaken'),
        createBlock('counter', { padWidth, restartsPerGroup: true }),
      ],
    ),
    createStarter(
      'Date and original name',
      ['2026-05-21', 'IMG_4813'],
      [createBlock('dateTaken'), createBlock('original')],
    ),
    createStarter(
      'Product photos',
      ['SKU123', 'front'],
      [
        createBlock('list', { value: 'SKU123\nSKU124', photosPerValue: 2 }),
        createBlock('list', { value: 'front, back', isCycling: true }),
      ],
    ),
    createStarter(
      'Receipts',
      ['2026-03-14', 'Corner Bakery', '23.80'],
      [
        createBlock('pageDate'),
        createBlock('pageTitle'),
        createBlock('pageTotal'),
      ],
    ),
    createStarter(
      'Web-safe names',
      ['cafe-terrace-2'],
      [createBlock('original', { isWebSafe: true })],
    ),
  ];
}
