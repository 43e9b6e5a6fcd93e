import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useApi } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import type { ErrorMessages } from '@/services/api/describeError';
import { ApiError } from '@/services/api/errors';

const MAX_ARCHIVE_SIZE_BYTES = 500 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 30 * 60_000;

export const archiveErrorMessages: ErrorMessages = {
  invalid_tile_archive:
    'That is not a complete map file. Choose the .pmtiles file that was built for Lampwright.',
  unsupported_tile_type:
    'That map file holds a kind of tile that Lampwright cannot draw. Ask for one built for Lampwright.',
  too_large: 'That map is larger than 500 MB. Ask for one that covers a smaller area.',
};

/** Lets the user pick a tile archive and uploads it. fraction is defined while the file is being sent. */
export function useUploadTileArchive(): {
  upload: UseMutationResult<void, Error, void>;
  fraction: number | undefined;
} {
  const api = useApi();
  const { pickDocument } = useDependencies();
  const invalidateTopics = useInvalidateTopics();
  const { showToast } = useToast();
  const [fraction, setFraction] = useState<number>();

  const upload = useMutation({
    async mutationFn() {
      const file = await pickDocument();
      if (!file) {
        return;
      }
      // The server would refuse it in the same way, but a refusal in mid-upload can arrive as a broken connection.
      if ((file.sizeBytes ?? 0) > MAX_ARCHIVE_SIZE_BYTES) {
        const message = `file has ${file.sizeBytes} bytes, maximum is ${MAX_ARCHIVE_SIZE_BYTES}`;
        throw new ApiError(413, { code: 'too_large', message });
      }
      setFraction(0);
      await api.upload('/tile-archive', { file, onProgress: setFraction, timeoutMs: UPLOAD_TIMEOUT_MS });
      await invalidateTopics('lookups');
      showToast({ message: 'Map uploaded. Each device will download it.' });
    },
    onSettled: () => setFraction(undefined),
  });
  return { upload, fraction };
}

export function useDeleteTileArchive(): () => Promise<void> {
  const api = useApi();
  const invalidateTopics = useInvalidateTopics();
  const { showToast } = useToast();
  return async () => {
    await api.delete('/tile-archive');
    await invalidateTopics('lookups');
    showToast({ message: 'Map removed' });
  };
}
