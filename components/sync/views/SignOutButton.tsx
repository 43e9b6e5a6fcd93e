import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useAuth } from '@/contexts/AuthContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQueueCounts } from '@/hooks/useWriteQueue';
import { formatCount } from '@/lib/format/numbers';

/** Asks first when work is unsent, or when the user could not sign in again for lack of a connection. */
export function SignOutButton() {
  const signOut = useMutation({ mutationFn: useAuth().signOut });
  const isOnline = useIsOnline();
  const { pendingCount, rejectedCount } = useQueueCounts();
  const [isConfirming, setIsConfirming] = useState(false);

  const unsentCount = pendingCount + rejectedCount;
  const warnings = [
    pendingCount > 0 &&
      'Your work stays on this device and is sent in your name when the app next has a connection.',
    rejectedCount > 0 && 'Anything that was not accepted will be waiting in Sync when you sign in again.',
    !isOnline && 'You will need a connection to sign in again.',
  ].filter(Boolean);

  return (
    <>
      <ErrorBanner error={signOut.error} />
      <Button
        label="Sign out"
        variant="dangerSoft"
        icon={LogOut}
        isLoading={signOut.isPending}
        onPress={warnings.length > 0 ? () => setIsConfirming(true) : signOut.mutate}
      />
      {isConfirming && (
        <ConfirmDialog
          title={
            unsentCount > 0 ? `Sign out with ${formatCount(unsentCount, 'item')} not sent?` : 'Sign out?'
          }
          message={warnings.join(' ')}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            signOut.mutate();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
