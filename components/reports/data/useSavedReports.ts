import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/contexts/SessionContext';
import type { SavedReport, SaveReportRequest } from '@/types/api';

const queryKey = ['reports', 'saved'];

export function useSavedReports(): UseQueryResult<SavedReport[]> {
  const api = useApi();
  return useQuery({ queryKey, queryFn: async () => (await api.get('/reports/definitions')).items });
}

/** Replaces the report with id, or creates one. */
export function useSaveReport(
  id: string | undefined,
): UseMutationResult<SavedReport, Error, SaveReportRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      id
        ? api.put('/reports/definitions/{id}', { path: { id }, body })
        : api.post('/reports/definitions', { body }),
    // The next screen finds the report in the list, even if no mounted screen shows that list.
    onSuccess: () => queryClient.invalidateQueries({ queryKey, refetchType: 'all' }),
  });
}

export function useDeleteReport(id: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete('/reports/definitions/{id}', { path: { id } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
