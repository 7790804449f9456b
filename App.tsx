import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components';
import { createQueryClient } from '@/lib/queryClient';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ServicesContext, type Services } from '@/services';
import { TaskProvider } from '@/tasks';

const FILL_STYLE = { flex: 1 };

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
            {/* Edge-to-edge Android does not resize for the keyboard either. */}
            <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
              <ToastProvider>
                <TaskProvider>
                  <AppNavigation />
                </TaskProvider>
              </ToastProvider>
            </KeyboardAvoidingView>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
