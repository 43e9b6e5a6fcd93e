import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import type { ErrorMessages } from '@/services/api/describeError';

import { Button } from './Button';
import { ButtonBar } from './ButtonBar';
import { Dialog } from './Dialog';
import { ErrorBanner } from './ErrorBanner';
import { useDialogDiscardPrompt } from './useDialogDiscardPrompt';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  form: UseFormReturn<Values, unknown, Output>;
  /** The state of the request that saves the form. */
  mutation?: { isPending: boolean; error: unknown };
  errorMessages?: ErrorMessages;
  onSubmit: (output: Output) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around a short form. It asks before closing with unsaved edits. */
export function FormDialog<Values extends FieldValues, Output>({
  submitLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  form,
  mutation,
  errorMessages,
  onSubmit,
  onClose,
  children,
  ...titles
}: FormDialogProps<Values, Output>) {
  const { isDirty } = useFormState({ control: form.control });
  const { discardPrompt, requestClose } = useDialogDiscardPrompt(isDirty, onClose);

  return (
    <Dialog
      onClose={requestClose}
      footer={
        <>
          <ErrorBanner error={mutation?.error} messages={errorMessages} />
          <ButtonBar>
            <Button label={cancelLabel} variant="secondary" onPress={requestClose} />
            <Button
              label={submitLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={mutation?.isPending}
              onPress={form.handleSubmit((output) => onSubmit(output))}
            />
          </ButtonBar>
        </>
      }
      {...titles}
    >
      {children}
      {discardPrompt}
    </Dialog>
  );
}
