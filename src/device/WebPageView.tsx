import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';

import type { WebPageViewProps } from '@/services/types';

export function WebPageView({
  ref,
  url,
  shouldLoadUrl,
  onNavigate,
  onProgress,
  onLoadError,
}: WebPageViewProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    reload: () => webViewRef.current?.reload(),
  }));

  const reportCrash = () => onLoadError('The page stopped working.');

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      // The library passes any URL outside this list to another app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => {
        // iOS also asks about inline frames, which are not navigations.
        const isInlineFrame =
          request.isTopFrame === false && request.url.startsWith('about:');
        return isInlineFrame || shouldLoadUrl(request.url);
      }}
      // A second window, a link preview or a data detector bypasses that check.
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      incognito
      thirdPartyCookiesEnabled={false}
      mediaCapturePermissionGrantType="deny"
      // On Android, the patched library shows this in place of any download.
      lackPermissionToDownloadMessage="Files can’t be downloaded here"
      onNavigationStateChange={(state) =>
        onNavigate({ url: state.url, canGoBack: state.canGoBack })
      }
      onLoadProgress={(event) => onProgress(event.nativeEvent.progress)}
      onError={(event) => {
        // Suppresses the library's own error view.
        event.preventDefault();
        onLoadError(event.nativeEvent.description);
      }}
      onRenderProcessGone={reportCrash}
      onContentProcessDidTerminate={reportCrash}
    />
  );
}
