import { type ApiClient, createApiClient } from '@/services/api/apiClient';
import type { Transport } from '@/services/api/transport';
import type { Role } from '@/types/api';

import { createSession } from './access';
import { ABNORMAL_CLOSE_CODE, type EventSocket, openEventSocket } from './events';
import { captureResult } from './idempotency';
import { getUserWithRole } from './queries';
import { type ApiRequest, routeRequest } from './router';
import { routes } from './routes';
import { type ApiState, createState } from './state';

export interface InMemoryApi {
  transport: Transport;
  state: ApiState;
  /** While offline, every request of transport fails as on a lost network, and its sockets close. */
  setOnline: (isOnline: boolean) => void;
}

/** Instances that share state act as several devices of one organisation. */
export function createInMemoryApi(state: ApiState = createState()): InMemoryApi {
  let isOnline = true;
  let sockets: EventSocket[] = [];

  function sendRequest(request: ApiRequest): Response {
    if (!isOnline) {
      throw new TypeError('Network request failed');
    }
    const result = captureResult(() => routeRequest(routes, state, request));
    return 'error' in result
      ? createResponse(result.error.status, result.error.body)
      : createResponse(200, result.value);
  }

  function closeSocketsIfOffline(): void {
    if (!isOnline) {
      sockets.forEach((socket) => socket.closeWithCode(ABNORMAL_CLOSE_CODE));
      sockets = [];
    }
  }

  const transport: Transport = {
    fetch: async (request) => {
      const text = await request.text();
      const authorization = request.headers.get('Authorization') ?? undefined;
      return sendRequest({
        method: request.method,
        url: request.url,
        authorization,
        body: text && JSON.parse(text),
      });
    },
    uploadFile: async (upload) => {
      const response = sendRequest({
        method: 'post',
        url: upload.url,
        authorization: upload.headers.Authorization,
        upload,
      });
      upload.onProgress(1);
      return { status: response.status, body: await response.text() };
    },
    openSocket: (_url, listeners) => {
      const socket = openEventSocket(state, listeners);
      sockets.push(socket);
      closeSocketsIfOffline();
      return socket;
    },
    resolveResourceUri: (url) => state.photoUrisById.get(url.slice(url.lastIndexOf('/') + 1)),
  };

  function setOnline(nextIsOnline: boolean): void {
    isOnline = nextIsOnline;
    closeSocketsIfOffline();
  }

  return { transport, state, setOnline };
}

/** A client on another device that is always online, signed in as the first user with role. */
export function createInMemoryClient(state: ApiState, role: Role): ApiClient {
  const user = getUserWithRole(state, role);
  const { transport } = createInMemoryApi(state);
  return createApiClient({
    baseUrl: 'http://localhost',
    transport,
    getToken: () => createSession(user).token,
  });
}

function createResponse(status: number, body: unknown): Response {
  if (body === undefined) {
    return new Response(null, { status: 204 });
  }
  if (ArrayBuffer.isView(body)) {
    return new Response(body as Uint8Array<ArrayBuffer>, { status, headers: { 'Content-Type': 'text/csv' } });
  }
  return new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
}
