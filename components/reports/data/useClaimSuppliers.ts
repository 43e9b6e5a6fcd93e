import { MAX_PAGE_SIZE } from '@/lib/reports/document';

import { useReportResult } from './useReportResult';

/** The suppliers that have a claim, starting with the one that has the most. */
export function useClaimSuppliers(): string[] {
  const { data } = useReportResult({
    definition: { subject: 'claims', group_by: 'supplier' },
    limit: MAX_PAGE_SIZE,
  });
  return (data?.rows ?? [])
    .map((row) => row.values.supplier)
    .filter((supplier) => typeof supplier === 'string');
}
