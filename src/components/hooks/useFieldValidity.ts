import { createContext, useContext, useEffect } from 'react';

/** Registers an invalid field and returns the function that unregisters it. */
export const InvalidFieldRegistryContext = createContext<
  (() => () => void) | null
>(null);

export const HasInvalidFieldContext = createContext(false);

export function useFieldValidity(isValid: boolean): void {
  const registerInvalidField = useContext(InvalidFieldRegistryContext);
  useEffect(() => {
    if (!isValid) return registerInvalidField?.();
  }, [isValid, registerInvalidField]);
}

export function useHasInvalidField(): boolean {
  return useContext(HasInvalidFieldContext);
}
