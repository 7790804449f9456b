import type { ScanFilter } from '@/imaging/types';

export const FILTER_LABELS: Record<ScanFilter, string> = {
  original: 'Original',
  grayscale: 'Grayscale',
  contrast: 'High contrast',
};
