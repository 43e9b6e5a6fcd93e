import { useState } from 'react';

import { PendingScreen } from '@/components/ui/PendingScreen';
import { useGoBack } from '@/hooks/useGoBack';
import { applyListEdit, pickDifferences } from '@/lib/collections';
import type { CableFault, CableFaultPatch, CreateCableFaultRequest } from '@/types/api';

import { useCableFault, useUpdateCableFault } from '../data/cableFaultQueries';
import { CableFaultForm } from './CableFaultForm';

export function EditCableFaultScreen({ cableFaultId }: { cableFaultId: string }) {
  const cableFaultQuery = useCableFault(cableFaultId);
  return cableFaultQuery.data ? (
    <CableFaultEditor cableFault={cableFaultQuery.data} />
  ) : (
    <PendingScreen title="Edit cable fault" hasBackButton query={cableFaultQuery} />
  );
}

function CableFaultEditor({ cableFault }: { cableFault: CableFault }) {
  const goBack = useGoBack();
  const update = useUpdateCableFault(cableFault.id);
  // Sending only what the user changed keeps an edit that arrives while the form is open.
  const [initialCableFault] = useState(cableFault);

  function buildPatch(values: CreateCableFaultRequest): CableFaultPatch {
    const { asset_ids: editedIds, ...patch } = pickDifferences(initialCableFault, values);
    return editedIds
      ? { ...patch, asset_ids: applyListEdit(cableFault.asset_ids, initialCableFault.asset_ids, editedIds) }
      : patch;
  }

  return (
    <CableFaultForm
      cableFault={initialCableFault}
      isSaving={update.isPending}
      error={update.error}
      onSubmit={(values, onSaved) =>
        update.mutate(buildPatch(values), {
          onSuccess() {
            onSaved();
            goBack();
          },
        })
      }
    />
  );
}
