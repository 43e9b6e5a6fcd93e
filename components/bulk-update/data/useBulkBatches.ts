import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/contexts/SessionContext';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import type { ApplyBulkUpdateRequest, BulkBatch, BulkPreview, BulkUpdateRequest } from '@/types/api';

/** A batch of 5,000 assets can wait behind other writes for longer than the default timeout. */
const BATCH_TIMEOUT_MS = 60_000;

export function useBulkBatches(): PagedQuery<BulkBatch> {
  const api = useApi();
  return usePagedQuery(['bulk_batches', 'list'], (cursor) => api.get('/bulk', { query: { cursor } }));
}

export function usePreviewBulkUpdate(): UseMutationResult<BulkPreview, Error, BulkUpdateRequest> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.post('/bulk/preview', { body }) });
}

export function useApplyBulkUpdate(): UseMutationResult<BulkBatch, Error, ApplyBulkUpdateRequest> {
  const api = useApi();
  return useBatchMutation((body) => api.post('/bulk/apply', { body, timeoutMs: BATCH_TIMEOUT_MS }));
}

export function useUndoBulkBatch(): UseMutationResult<BulkBatch, Error, string> {
  const api = useApi();
  return useBatchMutation((id) => api.post('/bulk/{id}/undo', { path: { id }, timeoutMs: BATCH_TIMEOUT_MS }));
}

function useBatchMutation<Input>(
  mutationFn: (input: Input) => Promise<BulkBatch>,
): UseMutationResult<BulkBatch, Error, Input> {
  const invalidateTopics = useInvalidateTopics();
  // A request whose reply was lost may have been applied, so a failure refreshes the data too.
  return useMutation({ mutationFn, onSettled: () => void invalidateTopics('assets', 'bulk_batches') });
}
