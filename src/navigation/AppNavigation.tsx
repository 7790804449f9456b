import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useTapGuard } from '@/components';

import { CrashScreen } from './CrashScreen';
import { RootStack } from './RootStack';
import { useStartupComplete } from './useStartupComplete';

export function AppNavigation() {
  const isStartupComplete = useStartupComplete();
  const blockTouches = useTapGuard();
  useEffect(() => {
    if (isStartupComplete) SplashScreen.hide();
  }, [isStartupComplete]);

  if (!isStartupComplete) return null;
  // Resetting the boundary mounts a new container, which starts on Home.
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>
      <NavigationContainer onStateChange={blockTouches}>
        <RootStack />
      </NavigationContainer>
    </ErrorBoundary>
  );
}
