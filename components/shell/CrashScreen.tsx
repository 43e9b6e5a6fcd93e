import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { FullScreenMessage } from './FullScreenMessage';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <FullScreenMessage>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        message="Work that is waiting to sync is still saved on this device."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </FullScreenMessage>
  );
}
