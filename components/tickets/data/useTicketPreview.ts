import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/contexts/SessionContext';
import type { CreateTicketsRequest, TicketPreview } from '@/types/api';

export function useTicketPreview(
  request: CreateTicketsRequest,
  isEnabled: boolean,
): UseQueryResult<TicketPreview> {
  const api = useApi();
  return useQuery({
    queryKey: ['tickets', 'preview', request],
    queryFn: () => api.post('/tickets/preview', { body: request }),
    placeholderData: keepPreviousData,
    // Due times count from now, so an earlier preview is never reused.
    gcTime: 0,
    enabled: isEnabled,
  });
}
