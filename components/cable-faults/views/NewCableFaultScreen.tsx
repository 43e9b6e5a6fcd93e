import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { ApiError } from '@/services/api/errors';
import type { CreateCableFaultRequest } from '@/types/api';

import { useCreateCableFault } from '../data/cableFaultQueries';
import { CableFaultForm } from './CableFaultForm';

export function NewCableFaultScreen() {
  const router = useRouter();
  const { createId } = useDependencies();
  const creation = useCreateCableFault();
  // A retry after a lost reply repeats the id. The server replays a refusal too, so one needs a new id.
  const [deviceCreatedId, setDeviceCreatedId] = useState(createId);

  function createCableFault(values: CreateCableFaultRequest, onSaved: () => void): void {
    creation.mutate(
      { ...values, device_created_id: deviceCreatedId },
      {
        onSuccess({ id }) {
          onSaved();
          router.replace(`/cable-fault/${id}`);
        },
        onError(error) {
          if (error instanceof ApiError) {
            setDeviceCreatedId(createId());
          }
        },
      },
    );
  }

  return <CableFaultForm isSaving={creation.isPending} error={creation.error} onSubmit={createCableFault} />;
}
