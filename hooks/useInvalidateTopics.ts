import { useSessionServices } from '@/contexts/SessionContext';
import type { EventTopic } from '@/types/api';

/** The returned function outdates the data of topics and resolves once the mounted queries have refetched. */
export function useInvalidateTopics(): (...topics: EventTopic[]) => Promise<void> {
  return useSessionServices().invalidateTopics;
}
