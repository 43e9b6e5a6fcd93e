import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApi } from '@/contexts/SessionContext';

import { PROGRESS_INTERVAL_MS } from './importRequests';

/** The number of rows that the running import has processed. It never falls, although the server reports 0 at the end. */
export function useProcessedRowCount(): number {
  const api = useApi();
  const [highestCount, setHighestCount] = useState(0);
  const { data } = useQuery({
    queryKey: ['imports', 'progress'],
    queryFn: () => api.get('/imports/progress'),
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
  });
  if (data && data.processed_row_count > highestCount) {
    setHighestCount(data.processed_row_count);
  }
  return highestCount;
}
