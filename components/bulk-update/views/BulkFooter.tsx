import Check from 'lucide-react-native/icons/check';

import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useGoBack } from '@/hooks/useGoBack';
import { emptyFieldInput } from '@/lib/bulk/bulkForm';
import { formatCount } from '@/lib/format/numbers';

import type { BulkForm } from '../data/useBulkForm';
import type { BulkSteps } from '../data/useBulkSteps';
import { bulkErrorMessages } from './bulkErrorMessages';
import { countChangedAssets } from './BulkPreviewDetails';

interface BulkFooterProps {
  form: BulkForm['form'];
  steps: BulkSteps;
}

export function BulkFooter({ form, steps }: BulkFooterProps) {
  const goBack = useGoBack();
  const { step, error, isPending, showForm, showPreview, applyUpdate } = steps;
  const changedCount = step.name === 'preview' ? countChangedAssets(step.preview) : 0;

  /** Keeps the filter, because the next update is often of the same assets. */
  function startAnotherUpdate(): void {
    form.reset({ ...form.getValues(), fieldKey: '', isClearing: false, newValue: emptyFieldInput });
    showForm();
  }

  return (
    <>
      <ErrorBanner error={error} messages={bulkErrorMessages} />
      {step.name === 'form' && (
        <Button label="Preview changes" isLoading={isPending} onPress={form.handleSubmit(showPreview)} />
      )}
      {step.name === 'preview' &&
        (changedCount > 0 ? (
          <Button
            label={`Confirm and update ${formatCount(changedCount, 'asset')}`}
            icon={Check}
            isLoading={isPending}
            onPress={() => applyUpdate(step.update, step.preview)}
          />
        ) : (
          <Button label="Change the update" variant="secondary" onPress={showForm} />
        ))}
      {step.name === 'result' && (
        <ButtonBar>
          <Button label="Update another field" variant="secondary" onPress={startAnotherUpdate} />
          <Button label="Done" onPress={goBack} />
        </ButtonBar>
      )}
    </>
  );
}
