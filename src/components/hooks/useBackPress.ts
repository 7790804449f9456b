import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { useServices } from '@/services';

let interceptorCount = 0;
const countListeners = new Set<() => void>();

function changeInterceptorCount(delta: number): void {
  interceptorCount += delta;
  countListeners.forEach((listener) => listener());
}

function subscribeToCount(listener: () => void): () => void {
  countListeners.add(listener);
  return () => countListeners.delete(listener);
}

/** Replaces the system back action with `onBackPress` while `isEnabled`. */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  const { operatingSystem } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribe = operatingSystem.interceptBackPress(() =>
      handleBackPress(),
    );
    changeInterceptorCount(1);
    return () => {
      unsubscribe();
      changeInterceptorCount(-1);
    };
  }, [operatingSystem, isEnabled]);
}

/** Whether any `useBackPress` is enabled. */
export function useIsBackIntercepted(): boolean {
  return useSyncExternalStore(subscribeToCount, () => interceptorCount > 0);
}
