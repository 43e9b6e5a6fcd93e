import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useApi } from '@/contexts/SessionContext';

/** A photo on the server or, with fileName, one that is still in the device's file store. */
export interface PhotoReference {
  id: string;
  fileName?: string;
}

export function usePhotoSource({ id, fileName }: PhotoReference): ImageSource | undefined {
  const api = useApi();
  const { fileStore } = useDependencies();
  const { data: localSource } = useQuery({
    queryKey: ['photo-file', fileName],
    queryFn: fileName ? async () => ({ uri: await fileStore.getFileUri(fileName) }) : skipToken,
  });
  const serverSource = useMemo(() => api.getResource(`/photos/${id}`), [api, id]);
  return fileName ? localSource : serverSource;
}
