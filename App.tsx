import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  KeyboardSafeArea,
  TapGuardProvider,
  ToastProvider,
} from '@/components';
import { createQueryClient } from '@/lib/queryClient';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ServicesContext, type Services } from '@/services';
import { TaskProvider } from '@/tasks';

interface Props {
  services: Services;
}

export function App({ services }: Props) {
  const [queryClient] = useState(() => createQueryClient(services.appFiles));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="dark" />
            <KeyboardSafeArea>
              <ToastProvider>
                <TaskProvider>
                  <TapGuardProvider>
                    <AppNavigation />
                  </TapGuardProvider>
                </TaskProvider>
              </ToastProvider>
            </KeyboardSafeArea>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
