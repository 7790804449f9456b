import { getNetworkStateAsync } from 'expo-network';
import { BackHandler, Linking } from 'react-native';

import type { OperatingSystem } from '@/services/types';

export const operatingSystem: OperatingSystem = {
  openSettings: () => Linking.openSettings(),
  async isOnline() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected === true;
  },
  interceptBackPress(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
