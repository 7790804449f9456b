import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services';

/** Replaces the system back action with `onBackPress` while `isEnabled`. */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  const { operatingSystem } = useServices();
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (isEnabled)
      return operatingSystem.interceptBackPress(() => handleBackPress());
  }, [operatingSystem, isEnabled]);
}
