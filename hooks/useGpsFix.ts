import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/DependenciesContext';
import type { LocationFix } from '@/services/dependencies';

export interface GpsFix {
  /** The result of the latest request. */
  fix: LocationFix | undefined;
  /** Takes a new fix and passes it to the hook's onFix. */
  requestFix: () => void;
  /** Ignores a fix that is still on its way, and clears fix and failure. */
  cancelFix: () => void;
  isLocating: boolean;
  failure: 'denied' | 'unavailable' | undefined;
}

export function useGpsFix(onFix?: (fix: LocationFix) => void): GpsFix {
  const { location } = useDependencies();
  const mutation = useMutation({
    mutationFn: async () =>
      (await location.requestPermission()) === 'granted' ? location.getCurrentFix() : null,
  });
  const isDenied = mutation.data === null;

  return {
    fix: mutation.data ?? undefined,
    requestFix: () => mutation.mutate(undefined, { onSuccess: (fix) => fix && onFix?.(fix) }),
    cancelFix: mutation.reset,
    isLocating: mutation.isPending,
    failure: isDenied ? 'denied' : mutation.isError ? 'unavailable' : undefined,
  };
}
