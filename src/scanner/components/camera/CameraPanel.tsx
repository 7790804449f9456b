import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ScrollContent,
  useExclusiveAction,
} from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { useServices } from '@/services';

import { useCameraAccess } from '../../hooks/useCameraAccess';
import { CameraViewfinder } from './CameraViewfinder';

interface Props extends Omit<
  ComponentProps<typeof CameraViewfinder>,
  'onError'
> {
  notice: ReactNode;
}

export function CameraPanel({ notice, ...viewfinderProps }: Props) {
  const { operatingSystem } = useServices();
  const runExclusively = useExclusiveAction();
  const access = useCameraAccess();
  const [mountError, setMountError] = useState<string | null>(null);

  if (access === 'denied') {
    return (
      <ScrollContent>
        {notice}
        <EmptyState
          icon="camera-outline"
          title="The scanner needs the camera"
          message="Nameleaf uses the camera only to photograph your pages, and they stay on this device. Allow it in settings, or import photos below."
        >
          <Button
            label="Open settings"
            onPress={() => runExclusively(() => operatingSystem.openSettings())}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  if (mountError !== null) {
    return (
      <ScrollContent>
        {notice}
        <EmptyState
          icon="camera-outline"
          title="The camera did not start"
          message={mountError}
        >
          <Button label="Try again" onPress={() => setMountError(null)} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <View className="flex-1 gap-3 p-4">
      {notice}
      {access === 'granted' && (
        <CameraViewfinder
          {...viewfinderProps}
          onError={(message) => setMountError(getErrorMessage(message))}
        />
      )}
    </View>
  );
}
