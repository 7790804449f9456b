import { useCallback, useState, type PropsWithChildren } from 'react';

import {
  HasInvalidFieldContext,
  InvalidFieldRegistryContext,
} from './hooks/useFieldValidity';

/** Connects the fields inside it to its `submitsForm` buttons. */
export function FormScope({ children }: PropsWithChildren) {
  const [invalidFieldCount, setInvalidFieldCount] = useState(0);
  const registerInvalidField = useCallback(() => {
    setInvalidFieldCount((count) => count + 1);
    return () => setInvalidFieldCount((count) => count - 1);
  }, []);
  return (
    <InvalidFieldRegistryContext value={registerInvalidField}>
      <HasInvalidFieldContext value={invalidFieldCount > 0}>
        {children}
      </HasInvalidFieldContext>
    </InvalidFieldRegistryContext>
  );
}
