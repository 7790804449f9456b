import { useMemo } from 'react';

import {
  DEFAULT_PAD_WIDTH_SETTING,
  DEFAULT_SEPARATOR_SETTING,
} from '../domain/settings';
import type { NamingDefaults } from '../types';
import { useSetting } from './useSetting';

export function useNamingDefaults(): NamingDefaults {
  const separator = useSetting(DEFAULT_SEPARATOR_SETTING);
  const padWidth = useSetting(DEFAULT_PAD_WIDTH_SETTING);
  return useMemo(() => ({ separator, padWidth }), [separator, padWidth]);
}
