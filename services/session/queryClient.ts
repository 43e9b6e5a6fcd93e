import { QueryClient } from '@tanstack/react-query';

import { ConnectionError } from '@/services/api/errors';

/** Live events invalidate queries, so age alone rarely has to. */
const STALE_TIME_MS = 60_000;
const RETRY_DELAY_MS = 500;

/** networkMode "always" makes a query fail with ConnectionError while offline instead of pausing. */
export function createQueryClient(isOnline: () => boolean): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: false,
        retry: (failureCount, error) => failureCount === 0 && error instanceof ConnectionError && isOnline(),
        retryDelay: RETRY_DELAY_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
