import type { ReactNode } from 'react';

import { useStoredDraft } from '../hooks/useStoredDraft';
import { ScanStateProvider } from './ScanStateProvider';

interface Props {
  children(hasStoredPages: boolean): ReactNode;
}

export function ScanProvider({ children }: Props) {
  const storedPages = useStoredDraft();
  if (!storedPages) return null;
  return (
    <ScanStateProvider storedPages={storedPages}>
      {children(storedPages.length > 0)}
    </ScanStateProvider>
  );
}
