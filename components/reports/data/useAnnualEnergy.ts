import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi, usePermission } from '@/contexts/SessionContext';

/** The kWh that the assets use in a year. It stays undefined for a role that cannot run reports. */
export function useAnnualEnergy(assetIds: string[]): UseQueryResult<number> {
  const api = useApi();
  const canRunReports = usePermission('run_reports');
  return useQuery({
    queryKey: ['reports', 'annual-energy', assetIds],
    queryFn: () =>
      api.post('/reports/run', { body: { predefined_key: 'energy_by_type', asset_ids: assetIds, limit: 1 } }),
    select: (result) => Number(result.totals.total_kwh),
    enabled: canRunReports && assetIds.length > 0,
  });
}
