import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { useApi } from '@/contexts/SessionContext';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { applyListEdit, pickDifferences } from '@/lib/collections';
import { formatTicketNumber } from '@/lib/format/text';
import type { ErrorMessages } from '@/services/api/describeError';
import type {
  CableFault,
  CableFaultPatch,
  CableFaultStatus,
  CableFaultSummary,
  CreateCableFaultRequest,
} from '@/types/api';

const TOO_MANY_ASSETS_MESSAGE = 'A cable fault can hold up to 2,000 assets.';

export const cableFaultErrorMessages: ErrorMessages = {
  open_tickets: ({ ticket_numbers = [] }) =>
    `This cable fault cannot be closed yet. Complete or cancel ${ticket_numbers.map(formatTicketNumber).join(', ')} first.`,
  cable_fault_closed: 'This cable fault has been closed and can no longer be changed.',
  cable_fault_changed: 'Someone else has just changed this cable fault. Check it and try again.',
  asset_removed: 'One of the assets has been deleted. Take it off and try again.',
  validation_failed: 'Pick two or more assets, or a feeder pillar.',
  too_many_assets: TOO_MANY_ASSETS_MESSAGE,
  too_many_items: TOO_MANY_ASSETS_MESSAGE,
};

function buildDetailKey(id: string): string[] {
  return ['cable_faults', 'detail', id];
}

export function useCableFaultList(status: CableFaultStatus | undefined): PagedQuery<CableFaultSummary> {
  const api = useApi();
  return usePagedQuery(['cable_faults', 'list', status], (cursor) =>
    api.get('/cable-faults', { query: { status, cursor } }),
  );
}

export function useCableFault(id: string): UseQueryResult<CableFault> {
  const api = useApi();
  return useQuery({
    queryKey: buildDetailKey(id),
    queryFn: () => api.get('/cable-faults/{id}', { path: { id } }),
  });
}

function useCableFaultMutation<Body>(
  send: (body: Body) => Promise<CableFault>,
): UseMutationResult<CableFault, Error, Body> {
  const queryClient = useQueryClient();
  const invalidateTopics = useInvalidateTopics();
  return useMutation({
    mutationFn: send,
    onSuccess(cableFault) {
      queryClient.setQueryData(buildDetailKey(cableFault.id), cableFault);
      void invalidateTopics('cable_faults', 'faults', 'assets');
    },
  });
}

/** After a lost reply the server answers a retry with the first record, so later edits are sent as a patch. */
export function useCreateCableFault(): UseMutationResult<CableFault, Error, CreateCableFaultRequest> {
  const api = useApi();
  const firstRequestRef = useRef<CreateCableFaultRequest>(undefined);
  return useCableFaultMutation(async (body) => {
    const earlierRequest = firstRequestRef.current;
    const isRetry = earlierRequest && earlierRequest.device_created_id === body.device_created_id;
    firstRequestRef.current = isRetry ? earlierRequest : body;
    const edits = pickDifferences(firstRequestRef.current, body);
    const cableFault = await api.post('/cable-faults', { body });
    edits.asset_ids &&= applyListEdit(
      cableFault.asset_ids,
      firstRequestRef.current.asset_ids,
      edits.asset_ids,
    );
    return Object.keys(edits).length > 0
      ? api.patch('/cable-faults/{id}', { path: { id: cableFault.id }, body: edits })
      : cableFault;
  });
}

export function useUpdateCableFault(id: string): UseMutationResult<CableFault, Error, CableFaultPatch> {
  const api = useApi();
  return useCableFaultMutation((body) => api.patch('/cable-faults/{id}', { path: { id }, body }));
}
