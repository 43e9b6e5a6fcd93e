import { PendingScreen } from '@/components/ui/PendingScreen';
import { useGoBack } from '@/hooks/useGoBack';

import { useCableFault, useUpdateCableFault } from '../data/cableFaultQueries';
import { CableFaultForm } from './CableFaultForm';

export function EditCableFaultScreen({ cableFaultId }: { cableFaultId: string }) {
  const goBack = useGoBack();
  const cableFaultQuery = useCableFault(cableFaultId);
  const update = useUpdateCableFault(cableFaultId);
  if (!cableFaultQuery.data) {
    return <PendingScreen title="Edit cable fault" hasBackButton query={cableFaultQuery} />;
  }
  return (
    <CableFaultForm
      cableFault={cableFaultQuery.data}
      isSaving={update.isPending}
      error={update.error}
      onSubmit={(values, onSaved) =>
        update.mutate(values, {
          onSuccess() {
            onSaved();
            goBack();
          },
        })
      }
    />
  );
}
