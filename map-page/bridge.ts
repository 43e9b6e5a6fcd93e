import type { HostMessage, PageMessage } from './messages';

declare global {
  interface Window {
    /** Injected by the host before the page's script runs. */
    ReactNativeWebView: { postMessage: (message: string) => void };
  }
}

export function sendToHost(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function addHostListener(listener: (message: HostMessage) => void): void {
  // iOS dispatches on window and Android on document; the capture phase receives both.
  window.addEventListener('message', (event) => listener(JSON.parse(event.data)), true);
}
