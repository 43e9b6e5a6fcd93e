import type { QueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { type ApiClient, createApiClient } from '@/services/api/apiClient';
import { ApiError, ConnectionError } from '@/services/api/errors';
import { type ConnectionMonitor, createConnectionMonitor } from '@/services/connection/connectionMonitor';
import type { Dependencies } from '@/services/dependencies';
import { createInvalidator, type Invalidator } from '@/services/live-events/invalidator';
import { createLiveEvents } from '@/services/live-events/liveEvents';
import { type OfflineCache, openOfflineCache } from '@/services/offline-cache/offlineCache';
import type { EventTopic, SyncKind } from '@/types/api';

import type { Author } from './author';
import { createQueryClient } from './queryClient';
import { openRecordStores, type RecordStores } from './recordStores';

const LAST_ONLINE_ENTRY_NAME = 'last-online-at';

const WRITE_TOPICS: EventTopic[] = ['assets', 'faults', 'tickets', 'cable_faults', 'claims'];
/** The lookups include the latest references and components. */
const LOOKUP_CHANGING_KINDS: SyncKind[] = ['create_asset', 'update_asset', 'complete_ticket'];

/** Everything that holds the signed-in user's data. Only the queue and its uploader outlive the sign-out. */
export interface SessionServices
  extends
    Pick<RecordStores, 'lookupsStore' | 'assetStore' | 'ticketStore'>,
    Pick<Author, 'queue' | 'uploader'> {
  api: ApiClient;
  connection: ConnectionMonitor;
  queryClient: QueryClient;
  cache: OfflineCache;
  invalidateTopics: Invalidator['invalidateTopics'];
  /** Probes the server and, if it answers, catches up with what changed in the meantime. */
  reconnect: () => Promise<void>;
  stop: () => void;
}

interface SessionServicesOptions {
  dependencies: Pick<Dependencies, 'transport' | 'connectivity' | 'keyValueStore'>;
  author: Author;
  renewSession: () => Promise<void>;
}

export async function startSessionServices(options: SessionServicesOptions): Promise<SessionServices> {
  const { dependencies, author, renewSession } = options;
  const { queue, uploader } = author;
  const { userId, serverAddress: baseUrl } = author.credentials;
  const getToken = () => author.credentials.token;

  const connection = createConnectionMonitor({ ...dependencies, baseUrl });
  const isOnline = () => connection.store.getState().isOnline;
  const api = createApiClient({
    baseUrl,
    transport: connection.transport,
    getToken,
    onSettled: handleRequestError,
  });
  const cache = await openOfflineCache(dependencies.keyValueStore, userId);
  cache.pinEntries(() => [LAST_ONLINE_ENTRY_NAME]);
  connection.store.setState({ lastOnlineAt: await cache.readEntry<number>(LAST_ONLINE_ENTRY_NAME) });

  const { serverAssets, serverTickets, overlay, ...stores } = await openRecordStores({
    api,
    cache,
    queue,
    userId,
  });
  const queryClient = createQueryClient(isOnline);
  const invalidator = createInvalidator(queryClient, serverAssets);
  const liveEvents = createLiveEvents({
    baseUrl,
    transport: dependencies.transport,
    getToken,
    onEvent: invalidator.applyEvent,
    onEventsMissed: () => isOnline() && invalidator.invalidateAll(),
    onClose: (isTokenRefused) => (isTokenRefused ? renewSession() : verifyConnection()),
  });

  function verifyConnection(): void {
    if (isOnline()) {
      void connection.probeServer();
    }
  }

  function handleRequestError(error: unknown): void {
    if (error instanceof ConnectionError) {
      verifyConnection();
    } else if (error instanceof ApiError && error.status === 401) {
      void renewSession();
    }
  }

  function resumeSync(): void {
    uploader.drainQueue();
    liveEvents.reconnect();
    void renewSession();
    void queryClient.refetchQueries({ type: 'active', predicate: (query) => query.state.status === 'error' });
  }

  uploader.setObserver({
    async cacheRecords({ assets, tickets }, batch) {
      await Promise.all([serverAssets.saveAssets(assets), serverTickets.saveTickets(tickets)]);
      const changesLookups = batch.some(({ kind }) => LOOKUP_CHANGING_KINDS.includes(kind));
      invalidator.scheduleRefetch(changesLookups ? [...WRITE_TOPICS, 'lookups'] : WRITE_TOPICS);
    },
    onError: handleRequestError,
  });
  const unsubscribeFromConnection = connection.store.subscribe((state, previousState) => {
    if (state.isOnline) {
      void cache.writeEntries({ [LAST_ONLINE_ENTRY_NAME]: state.lastOnlineAt });
    }
    if (state.isOnline && !previousState.isOnline) {
      resumeSync();
    }
  });
  const stopConnection = connection.start();
  const renewalTimer = setInterval(renewSession, millisecondsInDay);
  let isStopped = false;
  liveEvents.reconnect();

  return {
    ...stores,
    api,
    connection,
    queryClient,
    cache,
    queue,
    uploader,
    invalidateTopics: invalidator.invalidateTopics,
    async reconnect() {
      // A change from offline to online resumes through the subscription above.
      const wasOnline = isOnline();
      if ((await connection.probeServer()) && wasOnline && !isStopped) {
        resumeSync();
      }
    },
    stop() {
      isStopped = true;
      uploader.setObserver(undefined);
      unsubscribeFromConnection();
      stopConnection();
      clearInterval(renewalTimer);
      liveEvents.disconnect();
      invalidator.stop();
      overlay.stop();
      queryClient.clear();
    },
  };
}
