import type { OperatingSystem } from '@/services/types';

let backPressHandlers: (() => void)[] = [];

// Escape stands in for the system back action.
addEventListener(
  'keydown',
  ({ key }) => key === 'Escape' && backPressHandlers.at(-1)?.(),
  { capture: true },
);

export const browserOperatingSystem: OperatingSystem = {
  openSettings: async () =>
    alert(
      'Allow the camera in the site settings beside the address bar, then open the scanner again.',
    ),
  isOnline: async () => navigator.onLine,
  interceptBackPress(handler) {
    backPressHandlers.push(handler);
    return () => {
      backPressHandlers = backPressHandlers.filter(
        (other) => other !== handler,
      );
    };
  },
};
