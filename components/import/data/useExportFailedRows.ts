import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useApi } from '@/contexts/SessionContext';

import { buildUpload, type ImportDraft } from './importRequests';

/** Shares the rows of a draft that cannot be imported, with their reasons, as a CSV file. */
export function useExportFailedRows(): UseMutationResult<void, Error, ImportDraft> {
  const api = useApi();
  const { fileSharing } = useDependencies();
  return useMutation({
    async mutationFn(draft) {
      const content = await api.upload('/imports/failed-rows', { ...buildUpload(draft), expectsCsv: true });
      await fileSharing.shareCsv('Failed rows.csv', content);
    },
  });
}
