import { useState } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from './types';

// The URL at which the WebView loads a string of HTML.
const DOCUMENT_URL = 'about:blank';

export function HtmlView({ html, accessibilityLabel, onOpenLink }: HtmlViewProps) {
  // Both platforms can terminate a background app's web process, which leaves the view blank.
  const [terminationCount, setTerminationCount] = useState(0);
  const remountWebView = () => setTerminationCount(terminationCount + 1);

  function handleLoadRequest({ url }: { url: string }): boolean {
    if (url === DOCUMENT_URL) return true;
    onOpenLink(url);
    return false;
  }

  return (
    <WebView
      key={terminationCount}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}
