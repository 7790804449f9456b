import { useMemo } from 'react';

import { getErrorMessage } from '@/lib/errors';

import type { Conversion } from '../conversions';

export function useConvertedText(text: string, { convertText }: Conversion) {
  return useMemo(() => {
    try {
      return { output: convertText(text), error: null };
    } catch (error) {
      return { output: '', error: getErrorMessage(error) };
    }
  }, [text, convertText]);
}
