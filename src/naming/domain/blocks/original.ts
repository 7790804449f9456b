import * as v from 'valibot';

import { splitGraphemes } from '@/lib/graphemes';
import { createIntegerSchema } from '@/lib/integerSchema';
import { convertCase } from '@/lib/textCase';

import { escapeRegExp } from '../escapeRegExp';
import { splitFileName } from '../fileNames';
import { convertToWebSafe } from '../webSafeText';
import { createBaseEntries, defineBlock } from './blockDefinition';

export const KEPT_LENGTH_RANGE = { min: 1, max: 200 };

const schema = v.object({
  ...createBaseEntries('original'),
  searchText: v.optional(v.string(), ''),
  replacementText: v.optional(v.string(), ''),
  matchesCase: v.optional(v.boolean(), false),
  keptPart: v.optional(v.picklist(['all', 'first', 'last']), 'all'),
  keptLength: v.optional(createIntegerSchema(KEPT_LENGTH_RANGE), 4),
  textCase: v.optional(
    v.picklist(['unchanged', 'lower', 'upper', 'title']),
    'unchanged',
  ),
  isWebSafe: v.optional(v.boolean(), false),
});

type OriginalBlock = v.InferOutput<typeof schema>;

function replaceText(text: string, block: OriginalBlock): string {
  if (block.searchText === '') return text;
  const pattern = new RegExp(
    escapeRegExp(block.searchText.normalize('NFC')),
    block.matchesCase ? 'g' : 'gi',
  );
  // A replacer function keeps "$&" in the user's text literal.
  return text.replace(pattern, () => block.replacementText);
}

function sliceText(
  text: string,
  { keptPart, keptLength }: OriginalBlock,
): string {
  if (keptPart === 'all') return text;
  const graphemes = splitGraphemes(text);
  return (
    keptPart === 'first'
      ? graphemes.slice(0, keptLength)
      : graphemes.slice(-keptLength)
  ).join('');
}

function transformStem(stem: string, block: OriginalBlock): string {
  let text = sliceText(replaceText(stem.normalize('NFC'), block), block);
  if (block.isWebSafe) text = convertToWebSafe(text);
  return block.textCase === 'unchanged'
    ? text
    : convertCase(text, block.textCase);
}

export const originalBlock = defineBlock<OriginalBlock>({
  label: 'Original name',
  schema,
  describeBlock(block) {
    const changes = [
      block.searchText !== '' &&
        `“${block.searchText}” to “${block.replacementText}”`,
      block.keptPart !== 'all' && `Keep ${block.keptPart} ${block.keptLength}`,
      block.isWebSafe && 'Web-safe',
      block.textCase !== 'unchanged' &&
        convertCase(`${block.textCase} case`, block.textCase),
    ];
    return changes.filter(Boolean).join(' · ') || 'Unchanged';
  },
  createRenderer:
    (block) =>
    ({ source }) => {
      const text = transformStem(
        splitFileName(source.originalName).stem,
        block,
      );
      if (source.isNameHidden)
        return { text, warning: 'The gallery hid the real name' };
      if (text === '')
        return { text, warning: 'Nothing is left of the original name' };
      return { text };
    },
});
