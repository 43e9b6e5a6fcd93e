import { useState } from 'react';

import { PendingScreen } from '@/components/ui/PendingScreen';
import { useGoBack } from '@/hooks/useGoBack';
import { pickDifferences } from '@/lib/collections';
import type { CableFault } from '@/types/api';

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

  return (
    <CableFaultForm
      cableFault={cableFault}
      isSaving={update.isPending}
      error={update.error}
      onSubmit={(values, onSaved) =>
        update.mutate(pickDifferences(initialCableFault, values), {
          onSuccess() {
            onSaved();
            goBack();
          },
        })
      }
    />
  );
}
