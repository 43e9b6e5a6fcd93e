import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/SessionContext';

/** False while the server is unreachable, slow or failing, whatever the device's network state. */
export function useIsOnline(): boolean {
  return useStore(useSessionServices().connection.store, (state) => state.isOnline);
}
