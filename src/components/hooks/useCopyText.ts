import { setStringAsync } from 'expo-clipboard';

import { useToast } from './useToast';

/** Returns a function that resolves to whether the clipboard took the text. */
export function useCopyText(): (text: string) => Promise<boolean> {
  const showToast = useToast();
  return async function copyText(text) {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(
      isCopied
        ? 'Copied'
        : 'Could not copy. The text may be too long for the clipboard.',
    );
    return isCopied;
  };
}
