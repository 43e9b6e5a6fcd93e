import type { ReactNode } from 'react';

import type { ErrorMessages } from '@/services/api/describeError';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface LoadableQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: LoadableQuery<Data>;
  errorMessages?: ErrorMessages;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even when it is stale, or else its error or a skeleton. */
export function QueryContent<Data>({ query, errorMessages, children }: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} messages={errorMessages} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
}
