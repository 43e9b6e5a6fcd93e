import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { ApiError } from '@/services/api/errors';

interface DeviceCreatedId {
  /** A double tap, or a retry after a lost reply, sends the same id and so creates nothing twice. */
  deviceCreatedId: string;
  /** The server stores a refusal under its id, so a corrected request needs a new one. */
  renewIdAfterRefusal: (error: unknown) => void;
}

/** The device_created_id of a form that sends its request directly, not through the write queue. */
export function useDeviceCreatedId(): DeviceCreatedId {
  const { createId } = useDependencies();
  const [deviceCreatedId, setDeviceCreatedId] = useState(createId);
  return {
    deviceCreatedId,
    renewIdAfterRefusal(error) {
      if (error instanceof ApiError) {
        setDeviceCreatedId(createId());
      }
    },
  };
}
