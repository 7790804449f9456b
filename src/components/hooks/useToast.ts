import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns the function that shows a short message above the current screen. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
