import 'react-native-gesture-handler/jestSetup';

jest.mock('../../global.css', () => ({}));
jest.mock('@shopify/react-native-skia', () => ({ Skia: {} }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: async () => true }),
}));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }],
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Query cache timers would otherwise keep the process alive for minutes.
jest.useFakeTimers();
