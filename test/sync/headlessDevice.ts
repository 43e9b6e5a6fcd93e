import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FieldWrite } from '@/lib/writes/fieldWrite';
import type { Transport } from '@/services/api/transport';
import { type AuthService, createAuthService } from '@/services/session/authService';
import type { PhotoInput } from '@/services/write-queue/queueItem';
import { findWriteSubject } from '@/services/write-queue/writeSubject';
import { createMemoryFileStore, createMemoryKeyValueStore } from '@/test/memoryStores';

const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;
const ABNORMAL_CLOSE_CODE = 1006;

const PHOTO_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** Wraps each request of the device. operation is a method and a path, such as "POST /sync". */
export type Interceptor = (operation: string, send: () => Promise<Response>) => Promise<Response>;

export type HeadlessDevice = Awaited<ReturnType<typeof startHeadlessDevice>>;

const runningServices = new Set<AuthService>();

afterEach(async () => {
  await Promise.all([...runningServices].map((authService) => authService.stop()));
  runningServices.clear();
});

export async function waitUntil(isDone: () => unknown): Promise<void> {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`condition is still false after ${WAIT_TIMEOUT_MS} ms: ${isDone}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}

export function createServerErrorResponse(): Response {
  return Response.json({ code: 'unavailable', message: 'injected failure' }, { status: 503 });
}

/** Makes every method of target reject once isKilled returns true. */
function rejectWhenKilled<Target extends object>(target: Target, isKilled: () => boolean): Target {
  const entries = Object.entries(target).map(([name, method]) => [
    name,
    (...args: unknown[]) => (isKilled() ? Promise.reject(new Error('process was killed')) : method(...args)),
  ]);
  return Object.fromEntries(entries);
}

/** Runs the app's real services without screens, over storage that survives restart. */
export async function startHeadlessDevice(baseUrl: string, serverTransport: Transport) {
  const keyValueStore = createMemoryKeyValueStore();
  const secureStore = createMemoryKeyValueStore();
  const fileStore = createMemoryFileStore();
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const operations: string[] = [];
  let interceptor: Interceptor = (_operation, send) => send();
  let isConnected = true;
  let closeSocket = () => {};
  let launchCount = 0;
  let auth: AuthService;

  async function sendRequest(method: string, url: string, send: () => Promise<Response>) {
    if (!isConnected) {
      throwNetworkError();
    }
    const operation = `${method} ${new URL(url).pathname}`;
    operations.push(operation);
    return interceptor(operation, send);
  }

  const transport: Transport = {
    fetch: (request) => sendRequest(request.method, request.url, () => serverTransport.fetch(request)),
    async uploadFile(upload) {
      const response = await sendRequest('POST', upload.url, async () => {
        const { status, body } = await serverTransport.uploadFile(upload);
        return new Response(body, { status });
      });
      return { status: response.status, body: await response.text() };
    },
    openSocket(url, listeners) {
      if (!isConnected) {
        queueMicrotask(() => listeners.onClose(ABNORMAL_CLOSE_CODE));
        return { send() {}, close() {} };
      }
      const socket = serverTransport.openSocket(url, listeners);
      closeSocket = () => socket.close();
      return socket;
    },
  };

  async function launchApp() {
    const launchNumber = ++launchCount;
    const isKilled = () => launchNumber !== launchCount;
    await auth?.stop();
    auth = createAuthService({
      apiBaseUrl: baseUrl,
      transport,
      connectivity: {
        subscribe(listener) {
          connectivityListeners.add(listener);
          listener(isConnected);
          return () => connectivityListeners.delete(listener);
        },
      },
      keyValueStore: rejectWhenKilled(keyValueStore, isKilled),
      secureStore: rejectWhenKilled(secureStore, isKilled),
      fileStore: rejectWhenKilled(fileStore, isKilled),
      createId: randomUUID,
    });
    runningServices.add(auth);
    await auth.start();
  }

  const getServices = () => auth.store.getState().services!;
  const listQueueKeys = () => [...keyValueStore.values.keys()].filter((key) => key.startsWith('queue:'));

  function enqueueWrite(write: FieldWrite, photos?: PhotoInput[]) {
    const { queue, assetStore, ticketStore } = getServices();
    return queue.enqueueWrite(write, photos, findWriteSubject(write, assetStore, ticketStore));
  }

  await launchApp();
  return {
    keyValueStore,
    secureStore,
    fileStore,
    /** Every request that left the device. */
    operations,
    getAuth: () => auth,
    getServices,
    getSessionState: () => auth.store.getState(),
    listQueueItems: () => getServices().queue.store.getState().items,
    listQueueKeys,
    /** Kills the app, which can then store nothing more, and launches it again. */
    restart: launchApp,
    setInterceptor: (newInterceptor: Interceptor) => void (interceptor = newInterceptor),
    setConnected(newIsConnected: boolean) {
      isConnected = newIsConnected;
      if (!isConnected) {
        closeSocket();
      }
      connectivityListeners.forEach((listener) => listener(isConnected));
    },
    enqueueWrite,
    /** Enqueues write and resolves to the server's result. */
    sendWrite: async (write: FieldWrite) => (await enqueueWrite(write)).result,
    async savePhotos(workRecordId: string, photoCount: number): Promise<PhotoInput[]> {
      const photos = Array.from({ length: photoCount }, () => randomUUID()).map((id) => ({
        id,
        workRecordId,
        fileName: `${id}.jpg`,
      }));
      await Promise.all(photos.map((photo) => fileStore.saveFile(photo.fileName, PHOTO_URI)));
      return photos;
    },
    waitUntilDrained: () => waitUntil(() => listQueueKeys().length === 0),
  };
}
