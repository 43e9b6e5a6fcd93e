import { calculateRetryDelayMs } from '@/lib/async/backoff';
import type { Socket, Transport } from '@/services/api/transport';
import type { LiveEvent } from '@/types/api';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

export interface LiveEvents {
  /** Replaces the socket, which can be dead without having closed after a network change or a suspension. */
  reconnect: () => void;
  disconnect: () => void;
}

interface LiveEventsOptions {
  baseUrl: string;
  transport: Transport;
  getToken: () => string | undefined;
  onEvent: (event: LiveEvent) => void;
  /**
   * Called when events may have been missed: at each subscription, and at each attempt that fails before one.
   * The latter turns into polling behind a proxy that blocks WebSockets.
   */
  onEventsMissed: () => void;
  onClose: (isTokenRefused: boolean) => void;
}

export function createLiveEvents(options: LiveEventsOptions): LiveEvents {
  const { baseUrl, transport, getToken, onEvent, onEventsMissed, onClose } = options;
  let currentSocket: Socket | undefined;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function disconnect(): void {
    const socket = currentSocket;
    currentSocket = undefined;
    clearTimeout(retryTimer);
    socket?.close();
  }

  function reconnect(): void {
    disconnect();
    let isSubscribed = false;
    const socket: Socket = transport.openSocket(`${baseUrl.replace(/^http/i, 'ws')}/events`, {
      onOpen: () => socket.send(JSON.stringify({ token: getToken() })),
      onMessage(message) {
        if (socket !== currentSocket) {
          return;
        }
        if (isSubscribed) {
          return onEvent(JSON.parse(message));
        }
        isSubscribed = true;
        failureCount = 0;
        onEventsMissed();
      },
      onClose(code) {
        if (socket !== currentSocket) {
          return;
        }
        currentSocket = undefined;
        retryTimer = setTimeout(reconnect, calculateRetryDelayMs(++failureCount));
        onClose(code === TOKEN_REFUSED_CLOSE_CODE);
        if (!isSubscribed) {
          onEventsMissed();
        }
      },
    });
    currentSocket = socket;
  }

  return { reconnect, disconnect };
}
