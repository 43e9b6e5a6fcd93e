import { type MapLibreMap, Marker as MapElement } from 'maplibre-gl';

import type { Colors } from '@/constants/design/colors';

import type { Marker } from './messages';
import { DETAIL_ZOOM } from './style/constants';
import { drawFocusRing, drawMarker } from './style/markerImages';

/**
 * A few markers as elements above the canvas. Changing them needs neither a WebGL frame nor MapLibre's worker,
 * which may be busy with clusters or streets.
 */
export interface Foreground {
  setMarkers: (markers: Marker[], focusedIds: string[]) => void;
  listMarkers: () => Marker[];
}

export function createForeground(map: MapLibreMap, colors: Colors): Foreground {
  let markers: Marker[] = [];
  let focusedIds: string[] = [];
  let mapElements: MapElement[] = [];
  let isDetailed = map.getZoom() >= DETAIL_ZOOM;

  function addElement([, lng, lat, status]: Marker, svg: string): MapElement {
    const element = document.createElement('div');
    element.className = 'foreground-marker';
    element.dataset.status = status;
    element.innerHTML = svg;
    return new MapElement({ element, subpixelPositioning: true }).setLngLat({ lat, lng }).addTo(map);
  }

  function drawElements(): void {
    const isFocused = ([assetId]: Marker) => focusedIds.includes(assetId);
    mapElements.forEach((mapElement) => mapElement.remove());
    mapElements = [
      ...markers.filter(isFocused).map((marker) => addElement(marker, drawFocusRing(isDetailed, colors))),
      ...markers.map((marker) =>
        addElement(marker, drawMarker(marker, { isDetailed, isFocused: isFocused(marker) }, colors)),
      ),
    ];
  }

  map.on('zoom', () => {
    const wasDetailed = isDetailed;
    isDetailed = map.getZoom() >= DETAIL_ZOOM;
    if (isDetailed !== wasDetailed) {
      drawElements();
    }
  });

  return {
    setMarkers(nextMarkers, nextFocusedIds) {
      markers = nextMarkers;
      focusedIds = nextFocusedIds;
      drawElements();
    },
    listMarkers: () => markers,
  };
}
