import { replaceEqualDeep } from '@tanstack/react-query';

import { createEmitter } from '@/lib/async/emitter';
import type { ApiClient } from '@/services/api/apiClient';
import type { OfflineCache } from '@/services/offline-cache/offlineCache';
import type { Lookups } from '@/types/api';

const CACHE_ENTRY_NAME = 'lookups';

export interface LookupsStore {
  /** Undefined until the first refresh after sign-in. */
  getLookups: () => Lookups | undefined;
  refreshLookups: () => Promise<Lookups>;
  subscribe: (listener: () => void) => () => void;
}

export async function openLookupsStore(api: ApiClient, cache: OfflineCache): Promise<LookupsStore> {
  const changes = createEmitter();
  let lookups = await cache.readEntry<Lookups>(CACHE_ENTRY_NAME);
  let requestCount = 0;
  let appliedRequestNumber = 0;
  cache.pinEntries(() => [CACHE_ENTRY_NAME]);

  async function refreshLookups(): Promise<Lookups> {
    const requestNumber = ++requestCount;
    const response = await api.get('/lookups');
    // Lookups carry no version, so the order of the requests decides which response is newer.
    if (requestNumber > appliedRequestNumber) {
      appliedRequestNumber = requestNumber;
      lookups = replaceEqualDeep(lookups, response);
      void cache.writeEntries({ [CACHE_ENTRY_NAME]: lookups });
      changes.emit();
    }
    return response;
  }

  return { getLookups: () => lookups, refreshLookups, subscribe: changes.subscribe };
}
