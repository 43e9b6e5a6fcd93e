import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from '@/contexts/SessionContext';
import type { ReportResult, RunReportRequest } from '@/types/api';

/** One page of a report. The previous result stays as placeholder data while another request loads. */
export function useReportResult(request: RunReportRequest, enabled = true): UseQueryResult<ReportResult> {
  const api = useApi();
  return useQuery({
    queryKey: ['reports', 'result', request],
    queryFn: () => api.post('/reports/run', { body: request }),
    placeholderData: (previousResult) => (enabled ? previousResult : undefined),
    subscribed: useIsFocused(),
    enabled,
  });
}
