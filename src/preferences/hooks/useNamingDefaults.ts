import { useMemo } from 'react';

import {
  DEFAULT_PAD_WIDTH_SETTING,
  DEFAULT_SEPARATOR_SETTING,
} from '../domain/settings';
import type { NamingDefaults } from '../types';
import { useSetting } from './useSetting';

/** Undefined while loading. */
export function useNamingDefaults(): NamingDefaults | undefined {
  const separator = useSetting(DEFAULT_SEPARATOR_SETTING);
  const padWidth = useSetting(DEFAULT_PAD_WIDTH_SETTING);
  return useMemo(
    () =>
      separator === undefined || padWidth === undefined
        ? undefined
        : { separator, padWidth },
    [separator, padWidth],
  );
}
