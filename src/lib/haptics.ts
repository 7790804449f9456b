import * as Haptics from 'expo-haptics';

import { ignoreError } from './errors';

export function playDragFeedback(): void {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playWarningFeedback(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(
    ignoreError,
  );
}
