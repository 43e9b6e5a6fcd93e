import { useState } from 'react';

import { useMapStores } from '@/contexts/MapContext';
import { useLookups } from '@/hooks/useLookups';
import type { CameraTarget } from '@/map-page/messages';
import { createMapController, type MapController } from '@/services/map/mapController';

export const DEFAULT_ZOOM = 16;

/** Without initialTarget, the map opens where the Map screen last was, or at the organisation's default centre. */
export function useMapController(initialTarget?: CameraTarget): MapController {
  const { mapStore } = useMapStores();
  const { organisation } = useLookups();
  const [controller] = useState(() => {
    const camera = mapStore.getState().camera ?? { centre: organisation.default_centre, zoom: DEFAULT_ZOOM };
    return createMapController(initialTarget ?? { kind: 'centre', ...camera });
  });
  return controller;
}
