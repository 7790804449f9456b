import { useState, type ComponentProps } from 'react';

import { Button, EmptyState, useExclusiveAction } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { useServices } from '@/services';

import { CameraViewfinder } from './CameraViewfinder';
import { useCameraAccess } from '../../hooks/useCameraAccess';

type Props = Omit<ComponentProps<typeof CameraViewfinder>, 'onError'>;

export function CameraPanel(props: Props) {
  const { operatingSystem } = useServices();
  const runExclusively = useExclusiveAction();
  const access = useCameraAccess();
  const [mountError, setMountError] = useState<string | null>(null);

  if (access === 'pending') return null;
  if (access === 'denied') {
    return (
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
    );
  }
  if (mountError !== null) {
    return (
      <EmptyState
        icon="camera-outline"
        title="The camera did not start"
        message={mountError}
      >
        <Button label="Try again" onPress={() => setMountError(null)} />
      </EmptyState>
    );
  }
  return (
    <CameraViewfinder
      {...props}
      onError={(message) => setMountError(getErrorMessage(message))}
    />
  );
}
