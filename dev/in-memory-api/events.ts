import type { Socket, SocketListeners } from '@/services/api/transport';
import type { EventTopic, LiveEvent } from '@/types/api';

import { findUserByToken } from './access';
import type { ApiState } from './state';

export const ABNORMAL_CLOSE_CODE = 1006;
const NORMAL_CLOSE_CODE = 1000;
const UNAUTHORISED_CLOSE_CODE = 4401;

export interface EventSocket extends Socket {
  closeWithCode: (code: number) => void;
}

export function publishEvent(state: ApiState, event: LiveEvent): void {
  state.eventListeners.forEach((listener) => listener(event));
}

export function publishTopics(state: ApiState, ...topics: EventTopic[]): void {
  publishEvent(state, { topics });
}

/** Like a WebSocket, it calls listeners only asynchronously. */
export function openEventSocket(state: ApiState, listeners: SocketListeners): EventSocket {
  let token: string | undefined;
  let isOpen = true;

  function closeWithCode(code: number): void {
    if (isOpen) {
      isOpen = false;
      state.eventListeners.delete(sendEvent);
      Promise.resolve().then(() => listeners.onClose(code));
    }
  }

  function sendEvent(event: LiveEvent): void {
    if (findUserByToken(state, token)?.active) {
      Promise.resolve().then(() => isOpen && listeners.onMessage(JSON.stringify(event)));
    } else {
      closeWithCode(UNAUTHORISED_CLOSE_CODE);
    }
  }

  Promise.resolve().then(() => isOpen && listeners.onOpen());
  return {
    send: (message) => {
      token = JSON.parse(message).token;
      state.eventListeners.add(sendEvent);
      sendEvent({ topics: [] });
    },
    close: () => closeWithCode(NORMAL_CLOSE_CODE),
    closeWithCode,
  };
}
