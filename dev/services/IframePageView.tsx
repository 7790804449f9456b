import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import type { WebPageViewProps } from '@/services/types';

/** An iframe hides its address and its errors, so this reports what it can. */
export function IframePageView({
  ref,
  url,
  onNavigate,
  onProgress,
  onLoadError,
}: WebPageViewProps) {
  const [reloadCount, setReloadCount] = useState(0);
  const historyDepthRef = useRef(0);

  useImperativeHandle(ref, () => ({
    goBack() {
      // The load that follows adds one again.
      historyDepthRef.current -= 2;
      history.back();
    },
    reload() {
      historyDepthRef.current = 0;
      onProgress(0);
      setReloadCount(reloadCount + 1);
    },
  }));

  const reportLoadError = useEffectEvent(onLoadError);
  useEffect(() => {
    const controller = new AbortController();
    fetch(url, {
      method: 'HEAD',
      mode: 'no-cors',
      signal: controller.signal,
    }).catch(() => {
      if (!controller.signal.aborted)
        reportLoadError(`${new URL(url).host} could not be reached.`);
    });
    return () => controller.abort();
  }, [url, reloadCount]);

  function handleLoad() {
    historyDepthRef.current += 1;
    onProgress(1);
    onNavigate({ url, canGoBack: historyDepthRef.current > 1 });
  }

  return (
    <iframe
      key={reloadCount}
      title="Web page"
      src={url}
      sandbox="allow-scripts allow-forms"
      referrerPolicy="no-referrer"
      onLoad={handleLoad}
      style={{ flex: 1, background: 'white' }}
    />
  );
}
