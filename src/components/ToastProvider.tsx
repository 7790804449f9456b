import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';
import { ToastContext } from './hooks/useToast';

const TOAST_DURATION_MS = 3500;

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          className="absolute inset-x-0 items-center px-14 pt-3"
          style={{ top: insets.top, pointerEvents: 'none' }}
        >
          <View
            role="alert"
            className="max-w-full rounded-lg bg-content px-4 py-2.5"
          >
            <AppText variant="emphasis" tone="inverse" numberOfLines={4}>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
