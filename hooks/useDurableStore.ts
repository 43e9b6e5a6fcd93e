import { useAuthService } from '@/contexts/AuthContext';
import type { KeyValueStore } from '@/services/dependencies';

/** Storage for what cannot be fetched again, such as a draft. When storage is full, it evicts cached data. */
export function useDurableStore(): KeyValueStore {
  return useAuthService().durableStore;
}
