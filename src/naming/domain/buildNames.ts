import type { NamedItem, NamePart, NameSource, RenameBlock } from '../types';
import { getBlockDefinition } from './blockDefinitions';
import { getComparisonKey } from './fileNames';
import { replaceForbiddenCharacters, sanitizeParts } from './sanitizeName';
import { isWithinLengthLimits, joinParts } from './shortenName';

// Only counters read the group, and it depends on every other block's text.
const UNKNOWN_GROUP = { key: '', index: 0 };

function findStemError(stem: string, extension: string): string | null {
  if (stem === '') return 'The name is empty';
  return isWithinLengthLimits(stem, extension) ? null : 'The name is too long';
}

/** Applies `blocks` to `sources` in order. Statuses are `ok` or `invalid`. */
export function buildNames<Source extends NameSource>(
  blocks: RenameBlock[],
  sources: Source[],
): NamedItem<Source>[] {
  const renderers = blocks.map((block) =>
    getBlockDefinition(block.type).createRenderer(block),
  );
  const groupSizes = new Map<string, number>();

  function renderBlocks(source: Source, position: number) {
    const textOutputs = blocks.map((block, index) =>
      block.type === 'counter'
        ? null
        : renderers[index]({ source, position, group: UNKNOWN_GROUP }),
    );
    const groupText = textOutputs.map((output) => output?.text ?? '').join('');
    const key = getComparisonKey(replaceForbiddenCharacters(groupText));
    const group = { key, index: groupSizes.get(key) ?? 0 };
    groupSizes.set(key, group.index + 1);
    const outputs = textOutputs.map(
      (output, index) =>
        output ?? renderers[index]({ source, position, group }),
    );
    return { outputs, groupKey: key };
  }

  return sources.map((source, position) => {
    const { outputs, groupKey } = renderBlocks(source, position);
    const rawParts: NamePart[] = blocks.map((block, index) => ({
      blockId: block.id,
      blockType: block.type,
      text: replaceForbiddenCharacters(outputs[index].text),
    }));
    const parts = sanitizeParts(rawParts, source.extension);
    const stem = joinParts(parts);
    const error =
      outputs.find((output) => output.error)?.error ??
      findStemError(stem, source.extension);
    return {
      ...source,
      position,
      parts,
      newName: `${stem}.${source.extension}`,
      groupKey,
      status: error === null ? 'ok' : 'invalid',
      conflictScope: null,
      error,
      warnings: [...new Set(outputs.flatMap((output) => output.warning ?? []))],
    };
  });
}
