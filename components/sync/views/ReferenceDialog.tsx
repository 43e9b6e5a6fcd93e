import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { useSessionServices } from '@/contexts/SessionContext';
import { createNameSchema } from '@/lib/forms/textSchemas';
import type { FieldWrite } from '@/lib/writes/fieldWrite';
import type { QueueItem } from '@/services/write-queue/queueItem';

type AssetWrite = FieldWrite<'create_asset' | 'update_asset'>;

export interface ReferenceConflict {
  itemId: string;
  write: AssetWrite;
}

const formSchema = z.object({ reference: createNameSchema('Enter a reference.') });

export function findReferenceConflict({ id, write, error }: QueueItem): ReferenceConflict | undefined {
  const isAssetWrite = write.kind === 'create_asset' || write.kind === 'update_asset';
  return isAssetWrite && error?.code === 'reference_taken' ? { itemId: id, write } : undefined;
}

function replaceReference<Write extends AssetWrite>(write: Write, reference: string): Write {
  return { ...write, payload: { ...write.payload, reference } };
}

export function ReferenceDialog({ conflict, onClose }: { conflict: ReferenceConflict; onClose: () => void }) {
  const { queue } = useSessionServices();
  const takenReference = conflict.write.payload.reference ?? '';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reference: takenReference },
  });
  const retry = useMutation({
    mutationFn: (reference: string) =>
      queue.retryItem(conflict.itemId, replaceReference(conflict.write, reference)),
    onSuccess: onClose,
  });
  const submitForm = handleSubmit(({ reference }) => retry.mutate(reference));

  return (
    <ConfirmDialog
      title="Change reference"
      message={`Another asset already has the reference ${takenReference}. Give this one a different reference.`}
      confirmLabel="Save and retry"
      isLoading={retry.isPending}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="reference"
        label="Reference"
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorBanner error={retry.error} />
    </ConfirmDialog>
  );
}
