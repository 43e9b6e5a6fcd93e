import type { Feature } from 'geojson';
import type { MapLibreMap } from 'maplibre-gl';

import type { MapOverlay, Marker } from './messages';
import { createPointFeature, getGeoJsonSource, setFeatures } from './sources';
import { sourceIds } from './style/constants';
import { IS_DIMMED_STATE } from './style/markerLayers';

/** Leaves MapLibre's worker free to draw a changed marker before it rebuilds the cluster index. */
const RECLUSTER_DELAY_MS = 400;
/** A larger change is a batch, which is not worth drawing twice. */
const MAX_FOREGROUND_CHANGE_COUNT = 50;

export interface MarkerRenderer {
  updateMarkers: (upserted: Marker[], removedIds: string[]) => void;
  setOverlay: (overlay: MapOverlay) => void;
}

function createMarkerFeature([assetId, lng, lat, status, icon, reference]: Marker): Feature {
  return createPointFeature(lng, lat, { assetId, status, icon, reference });
}

function createFocusedFeature(marker: Marker): Feature {
  const feature = createMarkerFeature(marker);
  return { ...feature, properties: { ...feature.properties, isFocused: true } };
}

/**
 * Draws markers from the clustered source. A changed marker is hidden there and drawn from the foreground
 * source until the clustered one has caught up, so it recolours at once however many markers there are.
 */
export function createMarkerRenderer(map: MapLibreMap): MarkerRenderer {
  const assetSource = getGeoJsonSource(map, sourceIds.assets);
  const knownIds = new Set<string>();
  const changedMarkers = new Map<string, Marker>();
  let overlay: MapOverlay = {};
  let reclusterTimer: number | undefined;

  function drawForeground(): void {
    const featuresById = new Map<string, Feature>();
    for (const marker of [...changedMarkers.values(), ...(overlay.selectedMarkers ?? [])]) {
      featuresById.set(marker[0], createMarkerFeature(marker));
    }
    for (const marker of overlay.focusedMarkers ?? []) {
      featuresById.set(marker[0], createFocusedFeature(changedMarkers.get(marker[0]) ?? marker));
    }
    setFeatures(map, sourceIds.foreground, [...featuresById.values()]);
  }

  function moveToForeground(markers: Marker[]): void {
    for (const marker of markers) {
      changedMarkers.set(marker[0], marker);
      map.setFeatureState({ source: sourceIds.assets, id: marker[0] }, { isOutdated: true });
    }
    drawForeground();
  }

  function removeFromForeground(assetIds: string[]): void {
    const removedIds = assetIds.filter((assetId) => changedMarkers.delete(assetId));
    for (const id of removedIds) {
      map.removeFeatureState({ source: sourceIds.assets, id });
    }
    if (removedIds.length > 0) {
      drawForeground();
    }
  }

  async function reclusterChangedMarkers(): Promise<void> {
    const markers = [...changedMarkers.values()];
    await assetSource.updateData({ add: markers.map(createMarkerFeature) });
    await map.once('idle');
    const settledMarkers = markers.filter((marker) => changedMarkers.get(marker[0]) === marker);
    removeFromForeground(settledMarkers.map(([assetId]) => assetId));
  }

  return {
    updateMarkers(upserted, removedIds) {
      if (upserted.length === 0 && removedIds.length === 0) {
        return;
      }
      const upsertedIds = upserted.map(([assetId]) => assetId);
      const isSmallChange =
        removedIds.length === 0 &&
        upserted.length <= MAX_FOREGROUND_CHANGE_COUNT &&
        upsertedIds.every((assetId) => knownIds.has(assetId));
      if (isSmallChange) {
        moveToForeground(upserted);
        window.clearTimeout(reclusterTimer);
        reclusterTimer = window.setTimeout(reclusterChangedMarkers, RECLUSTER_DELAY_MS);
        return;
      }
      removedIds.forEach((assetId) => knownIds.delete(assetId));
      upsertedIds.forEach((assetId) => knownIds.add(assetId));
      removeFromForeground([...removedIds, ...upsertedIds]);
      void assetSource.updateData({ remove: removedIds, add: upserted.map(createMarkerFeature) });
    },

    setOverlay(nextOverlay) {
      const wasDimmed = overlay.selectedMarkers !== undefined;
      const isDimmed = nextOverlay.selectedMarkers !== undefined;
      // Setting the same value would still draw a frame.
      if (isDimmed !== wasDimmed) {
        map.setGlobalStateProperty(IS_DIMMED_STATE, isDimmed);
      }
      overlay = nextOverlay;
      drawForeground();
    },
  };
}
