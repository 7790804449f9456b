import { useCameraPermissions } from 'expo-camera';

import { useForegroundEffect } from '@/lib/useForegroundEffect';

/** Asks on mount, and checks again when the user returns from system settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'denied' {
  const [permission, , refreshPermission] = useCameraPermissions({
    request: true,
  });
  useForegroundEffect(refreshPermission);

  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
