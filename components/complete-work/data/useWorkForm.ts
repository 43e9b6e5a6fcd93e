import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useLookups } from '@/hooks/useLookups';
import type { WorkDraft } from '@/lib/work/workDraft';
import { createWorkDraftSchema, type WorkAsset } from '@/lib/work/workSchema';

import type { WorkDraftStorage } from './useWorkDraftStorage';

/** The Complete work form, which stores its values on the device after every change. */
export function useWorkForm(
  initialDraft: WorkDraft,
  assets: WorkAsset[],
  storage: WorkDraftStorage,
): { form: UseFormReturn<WorkDraft>; hasSaveFailed: boolean } {
  const { asset_types } = useLookups();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const form = useForm<WorkDraft>({
    defaultValues: initialDraft,
    resolver: (draft, context, options) =>
      zodResolver(createWorkDraftSchema(draft, assets, asset_types))(draft, context, options),
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          storage.saveDraft(values).then(
            () => setHasSaveFailed(false),
            () => setHasSaveFailed(true),
          ),
      }),
    [subscribe, storage],
  );

  return { form, hasSaveFailed };
}
