import { createStore, type StoreApi } from 'zustand/vanilla';

import { calculateRetryDelayMs } from '@/lib/async/backoff';
import { createApiClient } from '@/services/api/apiClient';
import type { Transport } from '@/services/api/transport';
import type { Connectivity } from '@/services/dependencies';

const PROBE_TIMEOUT_MS = 5_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;

export interface ConnectionState {
  isOnline: boolean;
  /** When the server last answered a probe, in milliseconds since the epoch. */
  lastOnlineAt?: number;
}

/**
 * The device is online while GET /health succeeds. The operating system's network state only prompts a
 * probe, because it says nothing about a captive portal or a slow or failing server.
 */
export interface ConnectionMonitor {
  store: StoreApi<ConnectionState>;
  /** While offline, this fails a request after one probe instead of waiting for the request's own timeout. */
  transport: Transport;
  /** Resolves to whether the server answered. Concurrent calls share one request. */
  probeServer: () => Promise<boolean>;
  /** Probes now and periodically. Returns the function that stops it. */
  start: () => () => void;
}

interface ConnectionMonitorOptions {
  baseUrl: string;
  transport: Transport;
  connectivity: Connectivity;
}

export function createConnectionMonitor(options: ConnectionMonitorOptions): ConnectionMonitor {
  const { baseUrl, transport, connectivity } = options;
  const api = createApiClient({ baseUrl, transport, getToken: () => undefined });
  const store = createStore<ConnectionState>(() => ({ isOnline: true }));
  let isStarted = false;
  let failureCount = 0;
  let activeProbe: Promise<boolean> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function recordProbeResult(isOnline: boolean): boolean {
    activeProbe = undefined;
    failureCount = isOnline ? 0 : failureCount + 1;
    clearTimeout(timer);
    if (isStarted) {
      const delayMs = isOnline ? ONLINE_PROBE_INTERVAL_MS : calculateRetryDelayMs(failureCount);
      timer = setTimeout(probeServer, delayMs);
    }
    store.setState(isOnline ? { isOnline, lastOnlineAt: Date.now() } : { isOnline });
    return isOnline;
  }

  function probeServer(): Promise<boolean> {
    activeProbe ??= api.get('/health', { timeoutMs: PROBE_TIMEOUT_MS }).then(
      () => recordProbeResult(true),
      () => recordProbeResult(false),
    );
    return activeProbe;
  }

  async function fetchWhenOnline(request: Request): Promise<Response> {
    if (!store.getState().isOnline && !(await probeServer())) {
      throw new Error(`GET /health failed, so ${request.method} ${request.url} was not sent`);
    }
    return transport.fetch(request);
  }

  function start(): () => void {
    isStarted = true;
    // A probe that is already in flight describes the previous network.
    const unsubscribe = connectivity.subscribe(() => activeProbe?.then(probeServer) ?? probeServer());
    return () => {
      isStarted = false;
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return { store, transport: { ...transport, fetch: fetchWhenOnline }, probeServer, start };
}
