import type { NamingDefaults } from '@/preferences/types';

import type { DirectoryListing, PlannedName, RenameBlock } from '../types';
import { incrementCounter, type CounterBlock } from './blocks/counter';
import { escapeRegExp } from './escapeRegExp';
import { getComparisonKey } from './fileNames';
import { appendCounter, replaceBlock } from './rules';
import { joinParts } from './shortenName';

export interface ConflictFix {
  label: string;
  blocks: RenameBlock[];
}

interface ConflictContext {
  /** Returns the names that `blocks` would give, with conflicts marked. */
  planNames(blocks: RenameBlock[]): PlannedName[];
  listing: DirectoryListing | null;
  defaults: NamingDefaults;
}

function findLastCounter(blocks: RenameBlock[]): CounterBlock | undefined {
  return blocks.filter((block) => block.type === 'counter').at(-1);
}

/** `pattern` matches the item's name with any counter value and extension. */
function splitAtCounter({ parts }: PlannedName, counter: CounterBlock) {
  const index = parts.findIndex((part) => part.blockId === counter.id);
  const [prefix, suffix] = [parts.slice(0, index), parts.slice(index + 1)].map(
    (sideParts) => escapeRegExp(getComparisonKey(joinParts(sideParts))),
  );
  return {
    counterText: parts[index].text,
    pattern: `^${prefix}(\\d{1,9})${suffix}\\.\\w+$`,
  };
}

function findHighestValue(nameLines: string, patterns: string[]): number {
  let highestValue = -Infinity;
  for (const pattern of new Set(patterns)) {
    for (const match of nameLines.matchAll(new RegExp(pattern, 'gm'))) {
      highestValue = Math.max(highestValue, Number(match[1]));
    }
  }
  return highestValue;
}

/** Increments the last counter past the highest matching number in the directory. */
function continueNumbering(
  blocks: RenameBlock[],
  { planNames, listing }: ConflictContext,
): RenameBlock[] {
  const counter = findLastCounter(blocks);
  if (!counter || !listing) return blocks;
  const nameLines = Array.from(listing.nameKeys).join('\n');
  const items = planNames(blocks);
  const getSequenceKey = (item: PlannedName) =>
    counter.restartsPerGroup ? item.groupKey : '';

  let incrementedCounter = counter;
  for (const sequenceKey of new Set(items.map(getSequenceKey))) {
    const names = items
      .filter((item) => getSequenceKey(item) === sequenceKey)
      .map((item) => splitAtCounter(item, counter));
    const highestValue = findHighestValue(
      nameLines,
      names.map((name) => name.pattern),
    );
    const increment =
      highestValue + counter.counterStep - Number(names[0].counterText);
    if (increment > 0)
      incrementedCounter = incrementCounter(
        incrementedCounter,
        sequenceKey,
        increment,
      );
  }
  return replaceBlock(blocks, incrementedCounter);
}

function getContinuationLabel(
  blocks: RenameBlock[],
  { planNames }: ConflictContext,
): string {
  const counter = findLastCounter(blocks);
  if (!counter || counter.restartsPerGroup) return 'Continue numbering';
  return `Continue from ${splitAtCounter(planNames(blocks)[0], counter).counterText}`;
}

/** A change to `blocks` that resolves every conflict, if there is one. */
export function suggestConflictFix(
  blocks: RenameBlock[],
  context: ConflictContext,
): ConflictFix | null {
  const hasConflict = (candidate: RenameBlock[]) =>
    context.planNames(candidate).some((item) => item.status === 'conflict');
  if (!hasConflict(blocks)) return null;

  const continuedBlocks = continueNumbering(blocks, context);
  if (!hasConflict(continuedBlocks)) {
    return {
      label: getContinuationLabel(continuedBlocks, context),
      blocks: continuedBlocks,
    };
  }
  const extendedBlocks = continueNumbering(
    appendCounter(blocks, context.defaults),
    context,
  );
  return hasConflict(extendedBlocks)
    ? null
    : { label: 'Add a counter', blocks: extendedBlocks };
}
