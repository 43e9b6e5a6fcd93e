import type { QueryClient } from '@tanstack/react-query';

import { createRetryingTask } from '@/lib/async/retryingTask';
import type { ServerAssets } from '@/services/asset-store/serverAssets';
import type { EventTopic, LiveEvent } from '@/types/api';

/** Turns "this changed" into refetches. The first element of a query key is the topic that outdates it. */
export interface Invalidator {
  /** Resolves once the mounted queries have refetched. */
  invalidateTopics: (...topics: EventTopic[]) => Promise<void>;
  invalidateAll: () => void;
  applyEvent: (event: LiveEvent) => void;
  /** Refetches queries only, for changes whose assets are already in the asset store. */
  scheduleRefetch: (topics: EventTopic[]) => void;
  stop: () => void;
}

export function createInvalidator(queryClient: QueryClient, serverAssets: ServerAssets): Invalidator {
  const outdatedTopics = new Set<EventTopic>();
  const outdatedAssetIds = new Set<string>();

  function refetchQueries(topics: EventTopic[]): Promise<void> {
    const keys = new Set<unknown>([...topics, 'reports']);
    return queryClient.invalidateQueries({ predicate: ({ queryKey }) => keys.has(queryKey[0]) });
  }

  // Events that arrive during a refetch share the next one, so a burst costs two requests.
  const queryTask = createRetryingTask(() => refetchQueries(takeAll(outdatedTopics)));
  const assetTask = createRetryingTask(() =>
    serverAssets.fetchAssets(takeAll(outdatedAssetIds)).catch(() => invalidateTopics('assets')),
  );

  function invalidateTopics(...topics: EventTopic[]): Promise<void> {
    if (topics.includes('assets')) {
      serverAssets.invalidateArea();
    }
    return refetchQueries(topics);
  }

  function scheduleRefetch(topics: EventTopic[]): void {
    topics.forEach((topic) => outdatedTopics.add(topic));
    queryTask.trigger();
  }

  function invalidateAssets({ asset_ids = [], bounds }: LiveEvent): void {
    if (asset_ids.length === 0) {
      serverAssets.invalidateArea(bounds);
    } else if (!bounds || serverAssets.isAreaLoaded(bounds) || asset_ids.some(serverAssets.isAssetLoaded)) {
      asset_ids.forEach((id) => outdatedAssetIds.add(id));
      assetTask.trigger();
    }
  }

  return {
    invalidateTopics,
    invalidateAll() {
      serverAssets.invalidateArea();
      void queryClient.invalidateQueries();
    },
    applyEvent(event) {
      if (event.topics.includes('assets')) {
        invalidateAssets(event);
      }
      scheduleRefetch(event.topics);
    },
    scheduleRefetch,
    stop() {
      queryTask.stop();
      assetTask.stop();
    },
  };
}

function takeAll<Value>(values: Set<Value>): Value[] {
  const takenValues = [...values];
  values.clear();
  return takenValues;
}
