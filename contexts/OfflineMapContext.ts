import createContextHook from '@nkzw/create-context-hook';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useLookups } from '@/hooks/useLookups';
import { createOfflineMapStore } from '@/stores/offlineMapStore';

import { useDependencies } from './DependenciesContext';
import { useApi } from './SessionContext';

/** Downloads the organisation's map when it changes, and again after a reconnect if that was interrupted. */
export const [OfflineMapProvider, useOfflineMapStore] = createContextHook(() => {
  const { archives } = useDependencies().map;
  const api = useApi();
  const isOnline = useIsOnline();
  const { organisation, tile_archive: tileArchive } = useLookups();
  const [store] = useState(() => createOfflineMapStore({ archives, api, organisationId: organisation.id }));
  const archiveId = tileArchive?.id;

  const syncArchive = useEffectEvent(() => void store.getState().syncArchive(tileArchive));
  useEffect(() => syncArchive(), [archiveId, isOnline]);
  useEffect(() => store.getState().abortDownload, [store, archiveId]);

  return store;
});
