import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useApi } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { describeError } from '@/services/api/describeError';

/** Shares the assets with the given ids as a CSV file. */
export function useExportAssets(): UseMutationResult<void, Error, string[]> {
  const api = useApi();
  const { fileSharing } = useDependencies();
  const { showToast } = useToast();
  return useMutation({
    async mutationFn(assetIds) {
      const content = await api.post('/assets/export', { body: { asset_ids: assetIds } });
      await fileSharing.shareCsv('Selected assets.csv', content);
    },
    onError: (error) => showToast({ tone: 'danger', message: describeError(error) }),
  });
}
