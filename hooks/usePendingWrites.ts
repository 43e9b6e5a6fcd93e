import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/SessionContext';
import type { PendingWrite } from '@/lib/writes/fieldWrite';

/** Oldest first, without rejected writes and those that they block. */
export function usePendingWrites(): PendingWrite[] {
  return useStore(useSessionServices().queue.store, (state) => state.pendingWrites);
}
