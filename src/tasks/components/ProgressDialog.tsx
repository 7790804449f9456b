import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import {
  AppText,
  Button,
  ButtonRow,
  ProgressBar,
  useAnnouncement,
  useBackPress,
  useToast,
} from '@/components';

import type { TaskProgress } from '../types';

interface Props {
  progress: TaskProgress;
  onCancel(): void;
}

const ANNOUNCEMENT_STEP_PERCENT = 25;

export function ProgressDialog({ progress, onCancel }: Props) {
  const { title, fraction, detail, isCancelling } = progress;
  const showToast = useToast();
  const completedSteps = Math.floor(
    (fraction * 100) / ANNOUNCEMENT_STEP_PERCENT,
  );
  useAnnouncement(`${title}, ${completedSteps * ANNOUNCEMENT_STEP_PERCENT}%`);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackPress(() => showToast('Tap Cancel to stop'));

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      className="absolute inset-0 items-center justify-center bg-scrim p-6"
    >
      <View className="w-full max-w-80 gap-3 rounded-lg border border-line bg-card p-5">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <ProgressBar label={title} fraction={fraction} />
        <AppText role="status" variant="small" tone="soft">
          {isCancelling ? 'Stopping…' : (detail ?? 'Working…')}
        </AppText>
        <ButtonRow>
          <Button
            label="Cancel"
            variant="secondary"
            disabled={isCancelling}
            onPress={onCancel}
          />
        </ButtonRow>
      </View>
    </View>
  );
}
