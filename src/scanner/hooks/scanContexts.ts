import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';

import type { useDraftState } from './useDraftState';
import type { useExportState } from './useExportState';

export const ScanDraftContext = createContext<ReturnType<
  typeof useDraftState
> | null>(null);

export const ScanExportContext = createContext<ReturnType<
  typeof useExportState
> | null>(null);

export function useScanDraft() {
  return useRequiredContext(ScanDraftContext, 'ScanProvider');
}

export function useScanExport() {
  return useRequiredContext(ScanExportContext, 'ScanProvider');
}
