import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';

export const TapGuardContext = createContext<(() => void) | null>(null);

/**
 * Returns a function that briefly blocks touches. Call it when a control is
 * replaced by another, which the second tap of a double tap would press.
 */
export function useTapGuard(): () => void {
  return useRequiredContext(TapGuardContext, 'TapGuardProvider');
}
