import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { ErrorMessages } from '@/services/api/describeError';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorBanner } from './ErrorBanner';

interface DeleteButtonProps {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  confirmLabel?: string;
  /** The confirmation stays open and explains a rejection. */
  onDelete: () => Promise<unknown>;
  errorMessages?: ErrorMessages;
}

/** A destructive action with its confirmation. */
export function DeleteButton({
  label,
  confirmTitle,
  confirmMessage,
  confirmLabel = 'Delete',
  onDelete,
  errorMessages,
}: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({ mutationFn: onDelete, onSuccess: () => setIsConfirming(false) });

  function openConfirmation(): void {
    mutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button label={label} icon={Trash} variant="dangerSoft" onPress={openConfirmation} />
      {isConfirming && (
        <ConfirmDialog
          title={confirmTitle}
          message={confirmMessage}
          confirmLabel={confirmLabel}
          isDestructive
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          <ErrorBanner error={mutation.error} messages={errorMessages} />
        </ConfirmDialog>
      )}
    </>
  );
}
