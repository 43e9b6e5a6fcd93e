import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAuth } from '@/contexts/AuthContext';
import { useTheme } from '@/contexts/ThemeContext';
import { describeError } from '@/services/api/describeError';

import { FullScreenMessage } from './FullScreenMessage';

/** Shown after sign-in until the organisation's lookups are on the device. */
export function SessionFallback({ error, retry }: { error: unknown; retry: () => void }) {
  const { colors } = useTheme();
  const { signOut } = useAuth();
  return (
    <FullScreenMessage>
      {error ? (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Your organisation could not be loaded"
          message={describeError(error)}
        >
          <Button label="Sign out" variant="secondary" onPress={signOut} />
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      ) : (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.primary.text} />
      )}
    </FullScreenMessage>
  );
}
