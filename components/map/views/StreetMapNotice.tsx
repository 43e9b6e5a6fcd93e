import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { usePermission } from '@/contexts/SessionContext';
import { useLookups } from '@/hooks/useLookups';
import { containsPosition } from '@/lib/geometry/bounds';
import { readBundledBounds } from '@/services/map/readBundledBounds';

import { MapNotice } from './MapNotice';

/** Tells an administrator why the assets are on a plain background. */
export function StreetMapNotice() {
  const router = useRouter();
  const { archives } = useDependencies().map;
  const { organisation, has_assets: hasAssets, tile_archive: tileArchive } = useLookups();
  const [isDismissed, setIsDismissed] = useState(false);
  const isRelevant = usePermission('manage_settings') && hasAssets && !tileArchive && !isDismissed;
  const { data: bundledBounds } = useQuery({
    queryKey: ['bundled-map-bounds'],
    queryFn: () => readBundledBounds(archives),
    staleTime: 'static',
    enabled: isRelevant,
  });

  if (!isRelevant || !bundledBounds || containsPosition(bundledBounds, organisation.default_centre)) {
    return null;
  }
  return (
    <MapNotice
      icon={MapIcon}
      message="Your area has no street map yet."
      action={{ label: 'Add one', onPress: () => router.push('/settings/offline-map') }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
