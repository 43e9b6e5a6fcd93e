import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/contexts/DependenciesContext';
import type { PermissionState, PhotoSource } from '@/services/dependencies';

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

  useEffect(() => {
    async function readPermissions(): Promise<void> {
      const camera = await photoPicker.getPermission('camera');
      const gallery = await photoPicker.getPermission('gallery');
      setPermissions({ camera, gallery });
    }
    void readPermissions();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && readPermissions(),
    );
    return () => subscription.remove();
  }, [photoPicker]);

  async function requestPermission(source: PhotoSource): Promise<boolean> {
    const permission = await photoPicker.requestPermission(source);
    setPermissions((current) => ({ ...current, [source]: permission }));
    return permission === 'granted';
  }

  return { permissions, requestPermission };
}
