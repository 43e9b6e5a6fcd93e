import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';

import { useIsOnline } from '@/hooks/useIsOnline';
import { describeError, type ErrorMessages } from '@/services/api/describeError';
import { ConnectionError, hasErrorCode } from '@/services/api/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  messages?: ErrorMessages;
}

/** Takes the place of content that could not be loaded. */
export function ErrorState({ error, onRetry, messages }: ErrorStateProps) {
  const isOnline = useIsOnline();
  const retryButton = <Button label="Try again" variant="secondary" onPress={onRetry} />;
  if (error instanceof ConnectionError && !isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title="This needs a connection"
        message="It is not saved on this device. It will load when you are back online."
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return <EmptyState icon={SearchX} title="Not found" message={describeError(error, messages)} />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title="This could not be loaded"
      message={
        error instanceof ConnectionError
          ? 'The server had a problem. Try again in a moment.'
          : describeError(error, messages)
      }
    >
      {retryButton}
    </EmptyState>
  );
}
