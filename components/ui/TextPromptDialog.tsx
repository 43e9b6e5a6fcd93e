import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ErrorMessages } from '@/services/api/describeError';

import { Button } from './Button';
import { ButtonBar } from './ButtonBar';
import { Dialog } from './Dialog';
import { ErrorBanner } from './ErrorBanner';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

interface TextPromptDialogProps {
  title: string;
  subtitle?: string;
  field: Omit<TextFieldProps, 'value' | 'error' | 'ref'>;
  schema: z.ZodType<string, string>;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  errorMessages?: ErrorMessages;
  /** The dialog closes when this resolves. If it rejects, the dialog shows the error and keeps the text. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

const MAX_TEXT_LENGTH = 4000;

/** Asks for one value, such as a note, a reason or an amount, and saves it. */
export function TextPromptDialog({
  title,
  subtitle,
  field,
  schema,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  errorMessages,
  onSubmit,
  onClose,
}: TextPromptDialogProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: '' },
  });
  const submission = useMutation({ mutationFn: onSubmit, onSuccess: onClose });

  return (
    <Dialog
      title={title}
      subtitle={subtitle}
      ignoresBackdropPress={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonBar>
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={submission.isPending}
            onPress={handleSubmit(({ text }) => submission.mutate(text))}
          />
        </ButtonBar>
      }
    >
      <FormTextField control={control} name="text" autoFocus maxLength={MAX_TEXT_LENGTH} {...field} />
      <ErrorBanner error={submission.error} messages={errorMessages} />
    </Dialog>
  );
}
