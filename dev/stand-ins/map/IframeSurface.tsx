import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { PageMessage } from '@/map-page/messages';
import type { MapSurfaceProps } from '@/services/map/mapDependencies';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };</script>';

/** Stands in for react-native-webview. Browser tests read data-viewport to find a position on the screen. */
export function IframeSurface({ html, onMessage, ref }: MapSurfaceProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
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

  // Playwright reads every attribute of an element that it locates, which is slow for a srcdoc of 2.5 MB.
  useEffect(() => {
    const page = new Blob([html.replace('<body>', `<body>${BRIDGE_SCRIPT}`)], { type: 'text/html' });
    const url = URL.createObjectURL(page);
    iframeRef.current?.contentWindow?.location.replace(url);
    return () => URL.revokeObjectURL(url);
  }, [html]);

  return (
    <iframe
      ref={iframeRef}
      title="Map"
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
