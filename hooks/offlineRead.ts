import { ConnectionError } from '@/services/api/errors';

/** A read that works offline and shows pending writes. It is loading while it has neither data nor error. */
export interface OfflineRead<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A failed connection is no error while there is cached data to show. */
export function buildOfflineRead<Data>(
  data: Data | undefined,
  { error, refetch }: Omit<OfflineRead<unknown>, 'data'>,
): OfflineRead<Data> {
  return { data, error: data !== undefined && error instanceof ConnectionError ? null : error, refetch };
}
