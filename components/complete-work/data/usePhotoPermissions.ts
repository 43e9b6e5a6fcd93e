import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { PermissionState, PhotoPicker, PhotoSource } from '@/services/dependencies';

export interface PhotoPermissions {
  permissions: Record<PhotoSource, PermissionState>;
  /** Resolves to whether source may be used. */
  requestPermission: (source: PhotoSource) => Promise<boolean>;
}

/** Reads the permissions again when the app returns to the foreground, as it does from Settings. */
export function usePhotoPermissions(): PhotoPermissions {
  const { photoPicker } = useDependencies();
  const [permissions, setPermissions] = useState<PhotoPermissions['permissions']>({
    camera: 'undetermined',
    gallery: 'undetermined',
  });

  useEffect(() => void readPermissions(photoPicker).then(setPermissions), [photoPicker]);
  useOnForeground(() => readPermissions(photoPicker).then(setPermissions));

  async function requestPermission(source: PhotoSource): Promise<boolean> {
    const permission = await photoPicker.requestPermission(source);
    setPermissions((current) => ({ ...current, [source]: permission }));
    return permission === 'granted';
  }

  return { permissions, requestPermission };
}

async function readPermissions(photoPicker: PhotoPicker): Promise<PhotoPermissions['permissions']> {
  return {
    camera: await photoPicker.getPermission('camera'),
    gallery: await photoPicker.getPermission('gallery'),
  };
}
