import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/contexts/SessionContext';
import type { ReportOverview } from '@/types/api';

export function useReportOverview(): UseQueryResult<ReportOverview> {
  const api = useApi();
  // The tab stays mounted, and would otherwise recalculate after every live event while it is out of sight.
  const subscribed = useIsFocused();
  return useQuery({
    queryKey: ['reports', 'overview'],
    queryFn: () => api.get('/reports/overview'),
    subscribed,
  });
}
