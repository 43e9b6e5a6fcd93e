import Focus from 'lucide-react-native/icons/focus';
import ListFilter from 'lucide-react-native/icons/list-filter';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/constants/design/tokens';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useMapState } from '@/contexts/MapContext';
import { useLookups } from '@/hooks/useLookups';
import { formatCount } from '@/lib/format/numbers';
import { containsPosition } from '@/lib/geometry/bounds';
import { hasStatusFilter, NO_FILTER } from '@/lib/selection/assetFilter';
import type { MapPadding } from '@/map-page/messages';
import type { MapController } from '@/services/map/mapController';

import { useAddAsset } from '../data/useAddAsset';
import { DEFAULT_ZOOM } from '../data/useMapController';
import type { UserLocation } from '../data/useUserLocation';
import { AssetMarkers } from './AssetMarkers';
import { DownloadNotice } from './DownloadNotice';
import { EmptyMapCard } from './EmptyMapCard';
import { MapNotice } from './MapNotice';
import { StreetMapNotice } from './StreetMapNotice';

interface MapNoticesProps {
  controller: MapController;
  userLocation: UserLocation;
  padding: MapPadding;
}

/** The Map screen's markers, and its messages stacked at the top of the uncovered area. */
export function MapNotices({ controller, userLocation, padding }: MapNoticesProps) {
  const { openSettings } = useDependencies();
  const filter = useMapState((state) => state.filter);
  const highlightCount = useMapState((state) => (state.openAssetId ? 0 : state.highlightedAssetIds.length));
  const clearHighlight = useMapState((state) => state.clearHighlight);

  return (
    <View style={[styles.stack, { top: padding.top, left: padding.left }]}>
      {userLocation.showsDeniedNotice && (
        <MapNotice
          icon={LocateOff}
          tone="warning"
          message="Allow location access to see where you are."
          action={{ label: 'Open Settings', onPress: openSettings }}
          onDismiss={userLocation.dismissDeniedNotice}
        />
      )}
      <DownloadNotice />
      <StreetMapNotice />
      {highlightCount > 0 && (
        <MapNotice
          icon={Focus}
          tone="primary"
          message={`${formatCount(highlightCount, 'asset')} highlighted`}
          action={{ label: 'Clear', onPress: clearHighlight }}
        />
      )}
      <AssetMarkers
        controller={controller}
        filter={filter}
        emptyNotice={<EmptyViewNotice controller={controller} />}
      />
    </View>
  );
}

function EmptyViewNotice({ controller }: { controller: MapController }) {
  const { has_assets: hasAssets, organisation } = useLookups();
  const isFiltered = useMapState(({ filter }) => hasStatusFilter(filter) || filter.typeIds.length > 0);
  const updateFilter = useMapState((state) => state.updateFilter);
  const addAsset = useAddAsset(controller);
  const centre = organisation.default_centre;
  const isCentreInView = useStore(
    controller.store,
    ({ viewport }) => !!viewport && containsPosition(viewport.bounds, centre),
  );
  const returnToCentre = () => controller.moveCamera({ kind: 'centre', centre, zoom: DEFAULT_ZOOM });

  if (!hasAssets) {
    return <EmptyMapCard onAddAsset={addAsset} />;
  }
  if (isFiltered) {
    const action = { label: 'Clear filters', onPress: () => updateFilter(NO_FILTER) };
    return <MapNotice icon={ListFilter} message="Nothing here matches the filters." action={action} />;
  }
  const action = isCentreInView ? undefined : { label: 'Back to your area', onPress: returnToCentre };
  return <MapNotice icon={MapPinOff} message="No assets in view." action={action} />;
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    right: 0,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
});
