import { useRouter } from 'expo-router';

import { useToast } from '@/contexts/ToastContext';
import { STORAGE_FAILURE_MESSAGE } from '@/hooks/useWriteQueue';

interface WriteFailureToasts {
  showStorageFailure: () => void;
  /** Links to the Sync screen, which gives the server's reason. */
  showRejection: (message: string) => void;
}

export function useWriteFailureToasts(): WriteFailureToasts {
  const router = useRouter();
  const { showToast } = useToast();
  return {
    showStorageFailure: () => showToast({ tone: 'danger', message: STORAGE_FAILURE_MESSAGE }),
    showRejection: (message) =>
      showToast({
        tone: 'danger',
        message,
        actions: [{ label: 'See why', onPress: () => router.navigate('/sync') }],
      }),
  };
}
