import { BYTES_PER_MEGABYTE } from '@/lib/format';

import type { SelectionLimits } from '../types';

export const MAX_IMAGE_BYTES = 50 * BYTES_PER_MEGABYTE;

export const BATCH_LIMITS: SelectionLimits = {
  maxImageCount: 25,
  maxTotalBytes: 250 * BYTES_PER_MEGABYTE,
};
