import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { colorTokens } from '@/design-system';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  title: 'Nameleaf',
  contentStyle: { backgroundColor: colorTokens.page },
  // iOS 26 otherwise takes any rightward drag, such as that of a crop handle.
  fullScreenGestureEnabled: false,
};

export const NO_SWIPE_BACK: NativeStackNavigationOptions = {
  gestureEnabled: false,
};

/** The scanner's page list with nothing under it, so that Back leads Home. */
export const PAGE_LIST_STATE = { routes: [{ name: 'pages' as const }] };
