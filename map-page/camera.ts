import type { MapLibreMap } from 'maplibre-gl';

import type { Bounds } from '@/types/api';

import type { CameraTarget, MapPadding, Viewport } from './messages';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };
/** Keeps a marker and its ring clear of the edges, in points. */
const MARGIN = 28;
const MAX_FIT_ZOOM = 17;
const MOVE_DURATION_MS = 450;

function isUncovered(map: MapLibreMap, bounds: Bounds, padding: MapPadding): boolean {
  const topLeft = map.project([bounds.west, bounds.north]);
  const bottomRight = map.project([bounds.east, bounds.south]);
  const { clientWidth, clientHeight } = map.getContainer();
  return (
    topLeft.x >= padding.left &&
    topLeft.y >= padding.top &&
    bottomRight.x <= clientWidth - padding.right &&
    bottomRight.y <= clientHeight - padding.bottom
  );
}

export function moveCamera(map: MapLibreMap, target: CameraTarget, animate: boolean): void {
  const { top, right, bottom, left } = target.padding ?? NO_PADDING;
  const animation = { animate, duration: MOVE_DURATION_MS };

  if (target.kind === 'centre') {
    // An offset, unlike the padding option of easeTo, does not persist into later moves.
    const offset: [number, number] = [(left - right) / 2, (top - bottom) / 2];
    map.easeTo({ center: target.centre, zoom: target.zoom, offset, ...animation });
    return;
  }
  const padding = { top: top + MARGIN, right: right + MARGIN, bottom: bottom + MARGIN, left: left + MARGIN };
  if (target.kind === 'fit' || !isUncovered(map, target.bounds, padding)) {
    const { west, south, east, north } = target.bounds;
    const maxZoom = target.kind === 'fit' ? MAX_FIT_ZOOM : map.getZoom();
    map.fitBounds([west, south, east, north], { padding, maxZoom, linear: true, ...animation });
  }
}

export function getViewport(map: MapLibreMap): Viewport {
  const { lat, lng } = map.getCenter();
  const [[west, south], [east, north]] = map.getBounds().toArray();
  const { clientWidth, clientHeight } = map.getContainer();
  return {
    centre: { lat, lng },
    zoom: map.getZoom(),
    bounds: { west, south, east, north },
    size: { width: clientWidth, height: clientHeight },
  };
}
