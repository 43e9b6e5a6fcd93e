import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';
import type { PageMessage } from '@/map-page/messages';
import type { MapSurfaceProps } from '@/services/map/mapDependencies';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };</script>';

/** Stands in for react-native-webview. Browser tests read data-viewport to find a position on the screen. */
export function IframeSurface({ html, onMessage, ref }: MapSurfaceProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const srcDoc = useMemo(() => html.replace('<body>', `<body>${BRIDGE_SCRIPT}`), [html]);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message) }),
    [],
  );

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<string>) => {
    const iframe = iframeRef.current;
    if (!iframe || source !== iframe.contentWindow) {
      return;
    }
    const message: PageMessage = JSON.parse(data);
    if (message.type === 'viewportChanged') {
      iframe.dataset.viewport = JSON.stringify(message.viewport);
    }
    onMessage(data);
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={iframeRef}
      title="Map"
      srcDoc={srcDoc}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
