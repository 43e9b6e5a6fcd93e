import type { MapOverlay, Marker } from '@/map-page/messages';

/** More rings than this overlap and hide the street. */
const MAX_RING_COUNT = 8;

/** Makes markers stand out: rings around a few, and everything else dimmed around more than one. */
export function buildHighlightOverlay(markers: Marker[]): MapOverlay {
  return {
    focusedMarkers: markers.length <= MAX_RING_COUNT ? markers : undefined,
    selectedMarkers: markers.length > 1 ? markers : undefined,
  };
}
