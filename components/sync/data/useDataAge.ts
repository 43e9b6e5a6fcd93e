import { millisecondsInMinute } from 'date-fns/constants';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/SessionContext';
import { useNow } from '@/hooks/useNow';
import { formatDuration } from '@/lib/format/dates';

/** When the server was last reached: "just now" or "25 min ago". Undefined if it never was. */
export function useDataAge(): string | undefined {
  const lastOnlineAt = useStore(useSessionServices().connection.store, (state) => state.lastOnlineAt);
  const now = useNow();
  if (lastOnlineAt === undefined) {
    return undefined;
  }
  const ageMs = now.getTime() - lastOnlineAt;
  return ageMs < millisecondsInMinute ? 'just now' : `${formatDuration(ageMs)} ago`;
}
