import { useRouter } from 'expo-router';

import { useDeviceCreatedId } from '@/hooks/useDeviceCreatedId';
import type { CreateCableFaultRequest } from '@/types/api';

import { useCreateCableFault } from '../data/cableFaultQueries';
import { CableFaultForm } from './CableFaultForm';

export function NewCableFaultScreen() {
  const router = useRouter();
  const creation = useCreateCableFault();
  const { deviceCreatedId, renewIdAfterRefusal } = useDeviceCreatedId();

  function createCableFault(values: CreateCableFaultRequest, onSaved: () => void): void {
    creation.mutate(
      { ...values, device_created_id: deviceCreatedId },
      {
        onSuccess({ id }) {
          onSaved();
          router.replace(`/cable-fault/${id}`);
        },
        onError: renewIdAfterRefusal,
      },
    );
  }

  return <CableFaultForm isSaving={creation.isPending} error={creation.error} onSubmit={createCableFault} />;
}
