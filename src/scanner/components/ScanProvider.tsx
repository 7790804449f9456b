import type { ReactNode } from 'react';

import { ScanStateProvider } from './ScanStateProvider';
import { useStoredDraft } from '../hooks/useStoredDraft';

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
