import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';

import { TapGuardContext } from './hooks/useTapGuard';

const DOUBLE_TAP_TIMEOUT_MS = 300;

export function TapGuardProvider({ children }: PropsWithChildren) {
  // A count, so that another request restarts the timer.
  const [requestCount, setRequestCount] = useState(0);
  const blockTouches = useCallback(
    () => setRequestCount((count) => count + 1),
    [],
  );

  useEffect(() => {
    if (requestCount === 0) return;
    const timer = setTimeout(() => setRequestCount(0), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [requestCount]);

  return (
    <TapGuardContext value={blockTouches}>
      {children}
      {requestCount > 0 && (
        <View aria-hidden collapsable={false} className="absolute inset-0" />
      )}
    </TapGuardContext>
  );
}
