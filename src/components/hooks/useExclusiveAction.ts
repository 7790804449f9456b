import { useRef } from 'react';

import { getErrorMessage } from '@/lib/errors';

import { useToast } from './useToast';

/**
 * Returns a function that runs one async action at a time, which makes a
 * double tap harmless, and that shows the action's error.
 */
export function useExclusiveAction() {
  const isRunningRef = useRef(false);
  const showToast = useToast();
  return async function runExclusively(
    action: () => Promise<unknown>,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action();
    } catch (error) {
      showToast(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
    }
  };
}
