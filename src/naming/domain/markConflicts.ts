import type { DirectoryListing, PlannedName } from '../types';
import { getComparisonKey } from './fileNames';

/** Marks valid names that occur twice in `items` or exist in `listing`. */
export function markConflicts<Item extends PlannedName>(
  items: Item[],
  listing: DirectoryListing | null,
): Item[] {
  const keys = items.map((item) =>
    item.status === 'invalid' ? null : getComparisonKey(item.newName),
  );
  const keyCounts = new Map<string | null, number>();
  for (const key of keys) keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);

  return items.map((item, index) => {
    const key = keys[index];
    if (key === null) return item;
    if (keyCounts.get(key) !== 1) {
      return {
        ...item,
        status: 'conflict',
        conflictScope: 'batch',
        error: 'Same name as another file',
      };
    }
    if (listing?.nameKeys.has(key)) {
      return {
        ...item,
        status: 'conflict',
        conflictScope: 'directory',
        error: `Already in ${listing.directoryName}`,
      };
    }
    return item;
  });
}

export function canSaveNames(items: PlannedName[]): boolean {
  return items.length > 0 && items.every((item) => item.status === 'ok');
}

/** Shared copies go to a new directory, so existing names do not matter. */
export function canShareNames(items: PlannedName[]): boolean {
  return (
    items.length > 0 &&
    items.every(
      (item) => item.status === 'ok' || item.conflictScope === 'directory',
    )
  );
}
