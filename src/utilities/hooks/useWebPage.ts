import { useState } from 'react';

import { useToast } from '@/components';
import { getErrorMessage } from '@/lib/errors';
import { useServices, type WebPageNavigation } from '@/services';

import { isWebUrl, parseWebAddress } from '../domain/webAddress';

const INITIAL_PAGE = {
  /** The URL that the view starts from. Null before the first address. */
  requestedUrl: null as string | null,
  /** Incremented by each request, so that the same URL loads again. */
  requestCount: 0,
  addressText: '',
  addressError: null as string | null,
  loadError: null as string | null,
  progress: 1,
  canGoBack: false,
};

export function useWebPage() {
  const { operatingSystem } = useServices();
  const showToast = useToast();
  const [page, setPage] = useState(INITIAL_PAGE);
  const updatePage = (changes: Partial<typeof page>) =>
    setPage((current) => ({ ...current, ...changes }));

  async function loadUrl(url: string) {
    // When the network state is unknown, the load itself reports a failure.
    const isOnline = await operatingSystem.isOnline().catch(() => true);
    setPage({
      ...INITIAL_PAGE,
      requestedUrl: url,
      requestCount: page.requestCount + 1,
      addressText: url,
      loadError: isOnline ? null : 'This device has no internet connection.',
      progress: isOnline ? 0 : 1,
    });
  }

  function openAddress() {
    try {
      loadUrl(parseWebAddress(page.addressText));
    } catch (error) {
      updatePage({ addressError: getErrorMessage(error) });
    }
  }

  const viewCallbacks = {
    shouldLoadUrl(url: string): boolean {
      // Pages create about:, blob: and data: frames without any tap.
      if (!isWebUrl(url) && !/^(about|blob|data):/.test(url))
        showToast('Only http and https links open here');
      return isWebUrl(url);
    },
    onNavigate: ({ url, canGoBack }: WebPageNavigation) =>
      updatePage(
        isWebUrl(url) ? { addressText: url, canGoBack } : { canGoBack },
      ),
    onProgress: (progress: number) => updatePage({ progress }),
    onLoadError: (loadError: string) =>
      updatePage({ loadError, progress: 1, canGoBack: false }),
  };

  return {
    page,
    viewCallbacks,
    openAddress,
    setAddressText: (addressText: string) =>
      updatePage({ addressText, addressError: null }),
  };
}
