import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import type { BulkUpdate } from '@/lib/bulk/bulkForm';
import { hasErrorCode } from '@/services/api/errors';
import type { BulkBatch, BulkPreview } from '@/types/api';

import { useApplyBulkUpdate, usePreviewBulkUpdate } from './useBulkBatches';

export type BulkStep =
  | { name: 'form' }
  | { name: 'preview'; update: BulkUpdate; preview: BulkPreview }
  | { name: 'result'; batch: BulkBatch };

export interface BulkSteps {
  step: BulkStep;
  error: Error | null;
  isPending: boolean;
  showForm: () => void;
  showPreview: (update: BulkUpdate) => void;
  applyUpdate: (update: BulkUpdate, preview: BulkPreview) => void;
  /** Replaces the batch of the result step if it has the same id. */
  refreshResult: (batch: BulkBatch) => void;
}

export function useBulkSteps(): BulkSteps {
  const { haptics } = useDependencies();
  const [step, setStep] = useState<BulkStep>({ name: 'form' });
  const previewMutation = usePreviewBulkUpdate();
  const applyMutation = useApplyBulkUpdate();

  function showForm(): void {
    previewMutation.reset();
    applyMutation.reset();
    setStep({ name: 'form' });
  }

  function showPreview(update: BulkUpdate): void {
    previewMutation.mutate(update.request, {
      onSuccess: (preview) => setStep({ name: 'preview', update, preview }),
    });
  }

  function showResult(batch: BulkBatch): void {
    haptics.signalSuccess();
    setStep({ name: 'result', batch });
  }

  function applyUpdate(update: BulkUpdate, { preview_token }: BulkPreview): void {
    applyMutation.mutate(
      { ...update.request, preview_token },
      {
        onSuccess: showResult,
        onError: (error) => {
          if (hasErrorCode(error, 'preview_outdated')) {
            showPreview(update);
          }
        },
      },
    );
  }

  return {
    step,
    error: previewMutation.error ?? applyMutation.error,
    isPending: previewMutation.isPending || applyMutation.isPending,
    showForm,
    showPreview,
    applyUpdate,
    refreshResult: (batch) =>
      setStep((current) =>
        current.name === 'result' && current.batch.id === batch.id ? { name: 'result', batch } : current,
      ),
  };
}
