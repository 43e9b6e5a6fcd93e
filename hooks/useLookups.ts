import { useSyncExternalStore } from 'react';

import { useSessionServices } from '@/contexts/SessionContext';
import type { AssetType, FaultCode, Lookups } from '@/types/api';

export interface IndexedLookups extends Lookups {
  getAssetType: (id: string) => AssetType | undefined;
  getFaultCode: (id: string) => FaultCode | undefined;
  getFaultLabel: (faultCodeId: string) => string;
  getUserName: (id: string) => string;
}

// Every row of a list calls useLookups, so all callers share one index.
const indexes = new WeakMap<Lookups, IndexedLookups>();

function indexLookups(lookups: Lookups): IndexedLookups {
  const assetTypes = new Map(lookups.asset_types.map((assetType) => [assetType.id, assetType]));
  const faultCodes = new Map(lookups.fault_codes.map((faultCode) => [faultCode.id, faultCode]));
  const userNames = new Map(lookups.users.map((user) => [user.id, user.display_name]));
  const indexedLookups: IndexedLookups = {
    ...lookups,
    getAssetType: (id) => assetTypes.get(id),
    getFaultCode: (id) => faultCodes.get(id),
    getFaultLabel: (faultCodeId) => faultCodes.get(faultCodeId)?.label ?? 'Fault',
    getUserName: (id) => userNames.get(id) ?? 'Unknown user',
  };
  indexes.set(lookups, indexedLookups);
  return indexedLookups;
}

export function useLookups(): IndexedLookups {
  const { lookupsStore } = useSessionServices();
  const lookups = useSyncExternalStore(lookupsStore.subscribe, lookupsStore.getLookups);
  if (!lookups) {
    throw new Error('useLookups was called inside renderFallback of SessionProvider');
  }
  return indexes.get(lookups) ?? indexLookups(lookups);
}
