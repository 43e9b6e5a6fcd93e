import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { claimStatusLabels } from '@/constants/labels';
import { useApi } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { formatCount } from '@/lib/format/numbers';
import type { Claim, ClaimStatus, ClaimSummary, DecideClaimsRequest } from '@/types/api';

export interface ClaimFilter {
  status?: ClaimStatus;
  supplier?: string;
}

export function useClaimList(filter: ClaimFilter): PagedQuery<Claim> {
  const api = useApi();
  return usePagedQuery(['claims', 'list', filter], (cursor) =>
    api.get('/claims', { query: { ...filter, cursor } }),
  );
}

export function useClaimSummary(supplier: string | undefined): ClaimSummary | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['claims', 'summary', supplier],
    queryFn: () => api.get('/claims/summary', { query: { supplier } }),
    placeholderData: keepPreviousData,
  }).data;
}

export function useClaim(id: string): UseQueryResult<Claim> {
  const api = useApi();
  return useQuery({
    queryKey: ['claims', 'detail', id],
    queryFn: () => api.get('/claims/{id}', { path: { id } }),
  });
}

export function useDecideClaims(): (decision: DecideClaimsRequest) => Promise<void> {
  const api = useApi();
  const invalidateTopics = useInvalidateTopics();
  const { showToast } = useToast();
  return async (decision) => {
    await api.post('/claims/decide', { body: decision });
    showToast({
      message: `${formatCount(decision.claim_ids.length, 'claim')} ${claimStatusLabels[decision.status].toLowerCase()}`,
    });
    await invalidateTopics('claims');
  };
}
