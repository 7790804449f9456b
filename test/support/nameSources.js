import { buildNames } from '@/naming/domain/buildNames';
import { getComparisonKey } from '@/naming/domain/fileNames';

export const DEFAULTS = { separator: '_', padWidth: 3 };

/** One source per override, or `overrides` plain sources when it is a number. */
export function createSources(overrides) {
  const overrideList = Array.isArray(overrides)
    ? overrides
    : Array(overrides).fill({});
  return overrideList.map(({ metadata, ...fields }, index) => ({
    id: `source-${index}`,
    originalName: `IMG_${index}.jpg`,
    extension: 'jpg',
    isNameHidden: false,
    metadata: {
      width: 4032,
      height: 3024,
      dateTaken: null,
      subSeconds: 0,
      cameraModel: null,
      ...metadata,
    },
    ...fields,
  }));
}

export function createDatedSources(dates) {
  return createSources(
    dates.map((date) => ({ metadata: { dateTaken: `${date}T14:02:09` } })),
  );
}

export function listNewNames(blocks, sources) {
  return buildNames(blocks, sources).map((item) => item.newName);
}

export function createListing(names) {
  return {
    directoryName: 'Lisbon',
    nameKeys: new Set(names.map(getComparisonKey)),
  };
}
