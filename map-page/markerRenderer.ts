import type { Feature } from 'geojson';
import type { GeoJSONSource, MapLibreMap } from 'maplibre-gl';

import type { Foreground } from './foreground';
import { chooseCellZoom, groupMarkers } from './groupMarkers';
import type { MapOverlay, Marker } from './messages';
import { createCellFeature, createPointFeature, type SetFeatures } from './sources';
import { sourceIds } from './style/constants';
import { IS_DIMMED_STATE } from './style/markerLayers';

/** Changes in quick succession rebuild the cluster index once. */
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

function createAssetFeatures(markers: Marker[], cellZoom: number | undefined): Feature[] {
  if (cellZoom === undefined) {
    return markers.map(createMarkerFeature);
  }
  const { singleMarkers, cells } = groupMarkers(markers, cellZoom);
  return [...singleMarkers.map(createMarkerFeature), ...cells.map(createCellFeature)];
}

/** Every marker but an OK one is a disc of the largest size. */
function coversMarker([, lng, lat, status]: Marker, previousMarker: Marker | undefined): boolean {
  return status !== 'ok' && lng === previousMarker?.[1] && lat === previousMarker[2];
}

/**
 * Draws markers from the clustered source. A changed marker is drawn in the foreground until that source has
 * caught up, so it recolours at once however many markers there are.
 */
export function createMarkerRenderer(
  map: MapLibreMap,
  setFeatures: SetFeatures,
  foreground: Foreground,
): MarkerRenderer {
  const markersById = new Map<string, Marker>();
  const changedMarkers = new Map<string, Marker>();
  let overlay: MapOverlay = {};
  let reclusterTimer: number | undefined;
  /** Defined while the source holds grouped markers. */
  let cellZoom: number | undefined;

  async function updateAssetSource(upserted: Marker[], removedIds: string[]): Promise<void> {
    const wasGrouped = cellZoom !== undefined;
    cellZoom = chooseCellZoom(markersById.size, map.getZoom());
    const source = map.getSource<GeoJSONSource>(sourceIds.assets);
    if (source && !wasGrouped && cellZoom === undefined) {
      await source.updateData({ remove: removedIds, add: upserted.map(createMarkerFeature) });
    } else {
      setFeatures(sourceIds.assets, createAssetFeatures([...markersById.values()], cellZoom));
    }
  }

  function drawForeground(): void {
    const focusedMarkers = new Map(overlay.focusedMarkers?.map((marker) => [marker[0], marker]));
    const markers = new Map([...focusedMarkers, ...changedMarkers]);
    foreground.setMarkers([...markers.values()], [...focusedMarkers.keys()]);
  }

  function moveToForeground(markers: Marker[]): void {
    for (const marker of markers) {
      const [id] = marker;
      if (!coversMarker(marker, markersById.get(id))) {
        map.setFeatureState({ source: sourceIds.assets, id }, { isOutdated: true });
      }
      markersById.set(id, marker);
      changedMarkers.set(id, marker);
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
    await updateAssetSource(markers, []);
    await map.once('idle');
    const settledMarkers = markers.filter((marker) => changedMarkers.get(marker[0]) === marker);
    removeFromForeground(settledMarkers.map(([assetId]) => assetId));
  }

  function regroupMarkers(): void {
    if (cellZoom !== undefined && cellZoom !== chooseCellZoom(markersById.size, map.getZoom())) {
      void updateAssetSource([], []);
    }
  }

  // The delay lets the app first remove the markers that have left the view.
  map.on('zoomend', () => window.setTimeout(regroupMarkers, RECLUSTER_DELAY_MS));

  return {
    updateMarkers(upserted, removedIds) {
      if (upserted.length === 0 && removedIds.length === 0) {
        return;
      }
      const upsertedIds = upserted.map(([assetId]) => assetId);
      const isSmallChange =
        removedIds.length === 0 &&
        upserted.length <= MAX_FOREGROUND_CHANGE_COUNT &&
        upsertedIds.every((assetId) => markersById.has(assetId));
      if (isSmallChange) {
        moveToForeground(upserted);
        window.clearTimeout(reclusterTimer);
        reclusterTimer = window.setTimeout(reclusterChangedMarkers, RECLUSTER_DELAY_MS);
        return;
      }
      removedIds.forEach((assetId) => markersById.delete(assetId));
      upserted.forEach((marker) => markersById.set(marker[0], marker));
      removeFromForeground([...removedIds, ...upsertedIds]);
      void updateAssetSource(upserted, removedIds);
    },

    setOverlay(nextOverlay) {
      const wasDimmed = overlay.selectedMarkers !== undefined;
      const isDimmed = nextOverlay.selectedMarkers !== undefined;
      // Setting the same value would still draw a frame.
      if (isDimmed !== wasDimmed) {
        map.setGlobalStateProperty(IS_DIMMED_STATE, isDimmed);
      }
      overlay = nextOverlay;
      setFeatures(sourceIds.selection, overlay.selectedMarkers?.map(createMarkerFeature) ?? []);
      drawForeground();
    },
  };
}
