import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '@/contexts/SessionContext';
import type { ReportDefinition, ReportFieldList } from '@/types/api';

export function useReportFields({ subject, type_id }: ReportDefinition): UseQueryResult<ReportFieldList> {
  const api = useApi();
  return useQuery({
    queryKey: ['lookups', 'report-fields', subject, type_id],
    queryFn: () => api.get('/reports/fields', { query: { subject, type_id } }),
  });
}
