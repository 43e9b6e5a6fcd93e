import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { MapSurfaceProps } from './mapDependencies';

/** Gives the page an origin, without which it cannot start a worker. Nothing is requested from it. */
const BASE_URL = 'https://localhost/';

export function WebViewSurface({ html, onMessage, onTerminate, ref }: MapSurfaceProps) {
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      ref={webViewRef}
      source={source}
      // WebView opens a URL outside originWhitelist in the browser without asking the handler below.
      originWhitelist={['*']}
      // iOS also asks before it loads the page itself.
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL || url === 'about:blank'}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      automaticallyAdjustContentInsets={false}
      bounces={false}
      overScrollMode="never"
      scrollEnabled={false}
      setBuiltInZoomControls={false}
      style={styles.webView}
    />
  );
}

// The default white would flash in the dark scheme while the page loads.
const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
