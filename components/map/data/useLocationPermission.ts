import { useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { PermissionState } from '@/services/dependencies';

interface LocationPermission {
  permission: PermissionState;
  /** Prompts if the system still allows it. Resolves to whether access is granted. */
  requestAccess: () => Promise<boolean>;
}

/** Prompts on first use, and reads the permission again when the user returns from Settings. */
export function useLocationPermission(): LocationPermission {
  const { location } = useDependencies();
  const [permission, setPermission] = useState<PermissionState>('undetermined');

  useEffect(() => {
    void location
      .getPermission()
      .then((state) => (state === 'undetermined' ? location.requestPermission() : state))
      .then(setPermission);
  }, [location]);
  useOnForeground(() => location.getPermission().then(setPermission));

  return {
    permission,
    async requestAccess() {
      const state = permission === 'granted' ? permission : await location.requestPermission();
      setPermission(state);
      return state === 'granted';
    },
  };
}
