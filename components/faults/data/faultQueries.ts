import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/contexts/SessionContext';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { FaultCounts, FaultDetail, operations } from '@/types/api';

export type FaultFilter = NonNullable<operations['listFaults']['parameters']['query']>;

export function useFaultList(filter: FaultFilter): PagedQuery<FaultDetail> {
  const api = useApi();
  return usePagedQuery(['faults', 'list', filter], (cursor) =>
    api.get('/faults', { query: { ...filter, cursor } }),
  );
}

export function useFaultCounts(): FaultCounts | undefined {
  const api = useApi();
  return useQuery({ queryKey: ['faults', 'counts'], queryFn: () => api.get('/faults/counts') }).data;
}
