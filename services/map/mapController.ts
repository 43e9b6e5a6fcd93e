import { createStore, type StoreApi } from 'zustand';

import { containsPosition } from '@/lib/geometry/bounds';
import { calculateViewBounds, type Size } from '@/lib/geometry/mercator';
import type {
  CameraTarget,
  CellMarker,
  HostMessage,
  MapOverlay,
  Marker,
  MeasuredPosition,
  PageOptions,
  Viewport,
} from '@/map-page/messages';
import type { Bounds } from '@/types/api';

type SendMessage = (message: HostMessage) => void;

interface ViewportState {
  /** Undefined until a page has reported what it shows. */
  viewport: Viewport | undefined;
  /** Calculated before that, so that assets load while the page starts. */
  predictedViewport: Viewport | undefined;
  hasVisibleMarkers: boolean;
}

/**
 * Holds everything that one map shows. It sends a connected page only what changes, and a new page all of it,
 * so the page can be replaced at any time.
 */
export interface MapController {
  store: StoreApi<ViewportState>;
  connectPage: (sendMessage: SendMessage, options: PageOptions) => void;
  disconnectPage: () => void;
  predictViewport: (size: Size) => void;
  recordViewport: (viewport: Viewport) => void;
  moveCamera: (target: CameraTarget) => void;
  setMarkers: (markers: Marker[]) => void;
  updateMarkers: (upserted: Marker[], removedIds: string[]) => void;
  setCells: (cells: CellMarker[]) => void;
  setOverlay: (overlay: MapOverlay) => void;
  setUserPosition: (position: MeasuredPosition) => void;
}

function isSameMarker(marker: Marker, other: Marker | undefined): boolean {
  return other !== undefined && marker.every((value, index) => value === other[index]);
}

export function createMapController(initialTarget: CameraTarget): MapController {
  const store = createStore<ViewportState>(() => ({
    viewport: undefined,
    predictedViewport: undefined,
    hasVisibleMarkers: false,
  }));
  const markersById = new Map<string, Marker>();
  let cells: CellMarker[] = [];
  let overlay: MapOverlay = {};
  let userPosition: MeasuredPosition | undefined;
  let latestTarget = initialTarget;
  let sendToPage: SendMessage | undefined;

  function hasMarkerIn(bounds: Bounds): boolean {
    for (const [, lng, lat] of markersById.values()) {
      if (containsPosition(bounds, { lat, lng })) {
        return true;
      }
    }
    return false;
  }

  function publishState(viewport = store.getState().viewport): void {
    store.setState({
      viewport,
      hasVisibleMarkers: cells.length > 0 || (!!viewport && hasMarkerIn(viewport.bounds)),
    });
  }

  function updateMarkers(candidates: Marker[], candidateRemovedIds: string[]): void {
    const removedIds = candidateRemovedIds.filter((assetId) => markersById.delete(assetId));
    const upserted = candidates.filter((marker) => !isSameMarker(marker, markersById.get(marker[0])));
    upserted.forEach((marker) => markersById.set(marker[0], marker));
    if (upserted.length > 0 || removedIds.length > 0) {
      sendToPage?.({ type: 'updateMarkers', upserted, removedIds });
      publishState();
    }
  }

  return {
    store,
    updateMarkers,

    connectPage(sendMessage, options) {
      sendToPage = sendMessage;
      sendMessage({ type: 'initialise', options, target: latestTarget });
      sendMessage({ type: 'updateMarkers', upserted: [...markersById.values()], removedIds: [] });
      sendMessage({ type: 'setCells', cells });
      sendMessage({ type: 'setOverlay', overlay });
      sendMessage({ type: 'setUserPosition', position: userPosition });
    },

    disconnectPage() {
      sendToPage = undefined;
    },

    predictViewport(size) {
      if (latestTarget.kind === 'centre' && !store.getState().viewport) {
        const { centre, zoom } = latestTarget;
        const bounds = calculateViewBounds(centre, zoom, size);
        store.setState({ predictedViewport: { centre, zoom, size, bounds } });
      }
    },

    recordViewport(viewport) {
      latestTarget = { kind: 'centre', centre: viewport.centre, zoom: viewport.zoom };
      publishState(viewport);
    },

    moveCamera(target) {
      // "reveal" is relative to a camera, so it cannot be the first target of a page.
      if (target.kind !== 'reveal') {
        latestTarget = target;
      }
      sendToPage?.({ type: 'moveCamera', target });
    },

    setMarkers(markers) {
      const assetIds = new Set(markers.map((marker) => marker[0]));
      updateMarkers(
        markers,
        [...markersById.keys()].filter((assetId) => !assetIds.has(assetId)),
      );
    },

    setCells(nextCells) {
      cells = nextCells;
      sendToPage?.({ type: 'setCells', cells });
      publishState();
    },

    setOverlay(nextOverlay) {
      overlay = nextOverlay;
      sendToPage?.({ type: 'setOverlay', overlay });
    },

    setUserPosition(position) {
      userPosition = position;
      sendToPage?.({ type: 'setUserPosition', position });
    },
  };
}
