import type { ReactNode } from 'react';

import { ScanDraftContext, ScanExportContext } from '../hooks/scanContexts';
import { useDraftState } from '../hooks/useDraftState';
import { useExportState } from '../hooks/useExportState';
import type { DraftPage } from '../types';

interface Props {
  storedPages: DraftPage[];
  children: ReactNode;
}

export function ScanStateProvider({ storedPages, children }: Props) {
  const draftState = useDraftState(storedPages);
  const exportState = useExportState(draftState.pages);
  return (
    <ScanDraftContext value={draftState}>
      <ScanExportContext value={exportState}>{children}</ScanExportContext>
    </ScanDraftContext>
  );
}
