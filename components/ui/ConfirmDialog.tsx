import type { ReactNode } from 'react';

import { Button } from './Button';
import { ButtonBar } from './ButtonBar';
import { CoveringDialog } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Inputs, or an ErrorBanner. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps) {
  return (
    <CoveringDialog
      title={title}
      onClose={onCancel}
      ignoresBackdropPress
      footer={
        <ButtonBar>
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </ButtonBar>
      }
    >
      {!!message && <Text color="secondary">{message}</Text>}
      {children}
    </CoveringDialog>
  );
}
