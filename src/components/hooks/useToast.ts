import { createContext, useContext } from 'react';

export const ToastContext = createContext<((message: string) => void) | null>(
  null,
);

/** Returns the function that shows a short message above the current screen. */
export function useToast(): (message: string) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}
