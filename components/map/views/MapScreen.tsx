import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAssetToggle } from '@/components/selection/data/useAssetToggle';
import { useLasso } from '@/components/selection/data/useLasso';
import { LassoOverlay } from '@/components/selection/views/LassoOverlay';
import { SelectionList } from '@/components/selection/views/SelectionList';
import { IconButton } from '@/components/ui/IconButton';
import { useMapState, useMapStores } from '@/contexts/MapContext';
import { calculateBounds } from '@/lib/geometry/bounds';

import { useAddAsset } from '../data/useAddAsset';
import { useHighlightedAssets } from '../data/useHighlightedAssets';
import { useMapController } from '../data/useMapController';
import { useMapLayout } from '../data/useMapLayout';
import { useMapOverlay } from '../data/useMapOverlay';
import { useUserLocation } from '../data/useUserLocation';
import { AssetPanel } from './AssetPanel';
import { MapButtons } from './MapButtons';
import { MapCamera } from './MapCamera';
import { MapCanvas } from './MapCanvas';
import { MapFilters } from './MapFilters';
import { MapNotices } from './MapNotices';
import { MapPanel } from './MapPanel';
import { MapSearch } from './MapSearch';
import { useAssetTap } from './useAssetTap';

export function MapScreen() {
  const isRestored = useMapState((state) => state.isRestored);
  return <View style={styles.screen}>{isRestored && <RestoredMap />}</View>;
}

function RestoredMap() {
  const { mapStore, selectionStore } = useMapStores();
  const { openAsset, clearHighlight, setCameraRequest } = mapStore.getState();
  const filter = useMapState((state) => state.filter);
  const openAssetId = useMapState((state) => state.openAssetId);
  const selection = useStore(selectionStore);
  const highlight = useHighlightedAssets();
  const [isSearching, setIsSearching] = useState(false);

  // A highlight hides the selection, which returns when the highlight is cleared.
  const showsSelection = selection.loops.length > 0 && !openAssetId && highlight.assets.length === 0;
  const hasPanel = showsSelection || openAssetId !== undefined;
  const insets = useSafeAreaInsets();
  const { isTablet, paddingWithPanel, paddingWithoutPanel } = useMapLayout();
  const padding = hasPanel ? paddingWithPanel : paddingWithoutPanel;

  const controller = useMapController();
  const overlay = useMapOverlay(highlight.assets);
  const userLocation = useUserLocation(controller, padding);
  const addAsset = useAddAsset(controller);
  const subjects = showsSelection ? selection.selectedAssets : highlight.assets;

  const toggleAsset = useAssetToggle(selection.toggleAsset);
  const { handleTap, chooser } = useAssetTap(
    showsSelection
      ? { onAssetTap: toggleAsset, selectedIds: selection.selectedIds }
      : { onAssetTap: (asset) => openAsset(asset.id, 'reveal'), onBackgroundTap: clearHighlight },
  );
  const lasso = useLasso({
    controller,
    filter,
    onSelect(loop, assets) {
      selection.addLoop(loop, assets);
      setCameraRequest({ kind: 'reveal', bounds: calculateBounds(loop) });
    },
  });

  function startDrawing(): void {
    clearHighlight();
    lasso.startDrawing();
  }

  const isDrawing = lasso.status !== 'off';
  const showsControls = !isDrawing && (isTablet || (!hasPanel && !isSearching));
  const showsPanel = !isDrawing && !isSearching;

  return (
    <>
      <MapCanvas controller={controller} overlay={overlay} bottomInset={insets.bottom} onTap={handleTap} />
      <MapCamera
        controller={controller}
        padding={padding}
        subjects={highlight.isLoaded ? subjects : undefined}
      />
      <MapNotices controller={controller} userLocation={userLocation} padding={padding} />
      {showsControls && <MapFilters />}
      {showsControls && (
        <MapButtons onSelectArea={startDrawing} bottomInset={insets.bottom}>
          {addAsset && (
            <IconButton icon={MapPinPlus} label="Add asset" variant="floating" onPress={addAsset} />
          )}
          <IconButton
            icon={LocateFixed}
            label="Show my position"
            variant="floating"
            color={userLocation.isLocating ? 'primary' : 'default'}
            aria-busy={userLocation.isLocating}
            onPress={userLocation.locateUser}
          />
        </MapButtons>
      )}
      {showsPanel && openAssetId && <AssetPanel assetId={openAssetId} onClose={clearHighlight} />}
      {showsPanel && showsSelection && (
        <MapPanel contentKind="list" isSidePanel={isTablet} onClose={selection.clearSelection}>
          <SelectionList onAddArea={startDrawing} />
        </MapPanel>
      )}
      {!isDrawing && <MapSearch isOpen={isSearching} onOpenChange={setIsSearching} />}
      {isDrawing && <LassoOverlay lasso={lasso} topInset={insets.top} bottomInset={insets.bottom} />}
      {chooser}
    </>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
