import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '@/services/api/apiClient';
import { ApiError, ConnectionError } from '@/services/api/errors';
import { type ConnectionMonitor, createConnectionMonitor } from '@/services/connection/connectionMonitor';
import type { Dependencies } from '@/services/dependencies';
import { type OfflineCache, openOfflineCache } from '@/services/offline-cache/offlineCache';
import type { EventTopic } from '@/types/api';

import { type LookupsStore, openLookupsStore } from './lookupsStore';
import { createQueryClient } from './queryClient';

export type SessionDependencies = Pick<
  Dependencies,
  'apiBaseUrl' | 'transport' | 'connectivity' | 'keyValueStore' | 'secureStore' | 'fileStore' | 'createId'
>;

/** Everything that holds one signed-in user's data. None of it outlives the sign-out. */
export interface SessionServices {
  api: ApiClient;
  connection: ConnectionMonitor;
  queryClient: QueryClient;
  cache: OfflineCache;
  lookupsStore: LookupsStore;
  invalidateTopics: (...topics: EventTopic[]) => Promise<void>;
  stop: () => void;
}

interface SessionServicesOptions {
  dependencies: SessionDependencies;
  userId: string;
  serverAddress: string;
  getToken: () => string | undefined;
  renewSession: () => Promise<void>;
}

export async function startSessionServices(options: SessionServicesOptions): Promise<SessionServices> {
  const { dependencies, userId, serverAddress: baseUrl, getToken, renewSession } = options;
  const connection = createConnectionMonitor({ ...dependencies, baseUrl });

  function handleRequestError(error: Error | undefined): void {
    if (error instanceof ConnectionError && connection.store.getState().isOnline) {
      void connection.probeServer();
    } else if (error instanceof ApiError && (error.status === 401 || error.status === 403)) {
      void renewSession();
    }
  }

  const api = createApiClient({
    baseUrl,
    transport: connection.transport,
    getToken,
    onSettled: handleRequestError,
  });
  const queryClient = createQueryClient(() => connection.store.getState().isOnline);
  const cache = await openOfflineCache(dependencies.keyValueStore, userId);
  const lookupsStore = await openLookupsStore(api, cache);
  const stopConnection = connection.start();

  return {
    api,
    connection,
    queryClient,
    cache,
    lookupsStore,
    invalidateTopics: (...topics) =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => [...topics, 'reports'].some((topic) => topic === queryKey[0]),
      }),
    stop() {
      stopConnection();
      queryClient.clear();
    },
  };
}
