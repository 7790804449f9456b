import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useIsBackIntercepted } from '@/components';
import { colorTokens } from '@/design-system';

export function useStackOptions(): NativeStackNavigationOptions {
  const isBackIntercepted = useIsBackIntercepted();
  return {
    headerShown: false,
    title: 'Nameleaf',
    contentStyle: { backgroundColor: colorTokens.page },
    // The iOS back swipe cannot be intercepted, so it is disabled instead.
    gestureEnabled: !isBackIntercepted,
    // iOS 26 otherwise treats any rightward drag as a back swipe.
    fullScreenGestureEnabled: false,
  };
}
