import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ErrorMessages } from '@/services/api/describeError';

import { FormDialog } from './FormDialog';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

interface TextPromptDialogProps {
  title: string;
  subtitle?: string;
  field: Omit<TextFieldProps, 'value' | 'error' | 'ref'>;
  schema: z.ZodType<string, string>;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  errorMessages?: ErrorMessages;
  /** The dialog closes when this resolves. If it rejects, the dialog shows the error and keeps the text. */
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one value, such as a note, a reason or an amount, and saves it. */
export function TextPromptDialog({ field, schema, onSubmit, ...dialogProps }: TextPromptDialogProps) {
  const form = useForm({ resolver: zodResolver(z.object({ text: schema })), defaultValues: { text: '' } });
  const submission = useMutation({ mutationFn: onSubmit, onSuccess: dialogProps.onClose });
  return (
    <FormDialog
      form={form}
      mutation={submission}
      onSubmit={({ text }) => submission.mutate(text)}
      {...dialogProps}
    >
      <FormTextField control={form.control} name="text" autoFocus {...field} />
    </FormDialog>
  );
}
