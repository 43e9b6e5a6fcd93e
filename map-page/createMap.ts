import { MapLibreMap } from 'maplibre-gl';

import { type Colors, colorsByScheme } from '@/constants/design/colors';

import { sendToHost } from './bridge';
import { getViewport, moveCamera } from './camera';
import type { CameraTarget, PageOptions } from './messages';
import { buildStyle } from './style/buildStyle';
import { MAX_ZOOM } from './style/constants';
import { provideMarkerImages } from './style/markerImages';

/** Slightly inside the positions that the API accepts. */
const WORLD_BOUNDS: [number, number, number, number] = [-179.999, -84.999, 179.999, 84.999];

function setCssColors(colors: Colors): void {
  const { style } = document.documentElement;
  style.setProperty('--land', colors.map.land);
  style.setProperty('--loop-fill', colors.primary.fill);
  style.setProperty('--loop-stroke', colors.primary.text);
}

function reportViewport(map: MapLibreMap): void {
  const viewport = getViewport(map);
  // The map of an inactive screen has no size.
  if (viewport.size.width > 0 && viewport.size.height > 0) {
    sendToHost({ type: 'viewportChanged', viewport });
  }
}

/** Sets aria-busy until the map has drawn everything and stopped moving. */
export function markBusy(map: MapLibreMap): void {
  map.getContainer().setAttribute('aria-busy', 'true');
}

/** Resolves once the map accepts data. Rejects when WebGL is unavailable. */
export async function createMap(
  { scheme, isMovable }: PageOptions,
  target: CameraTarget,
): Promise<MapLibreMap> {
  const colors = colorsByScheme[scheme];
  setCssColors(colors);

  // The map stays north-up and flat, which lets the app convert a loop to positions from the bounds alone.
  const map = new MapLibreMap({
    container: 'map',
    style: buildStyle(colors),
    attributionControl: false,
    fadeDuration: 0,
    maxBounds: WORLD_BOUNDS,
    maxPitch: 0,
    maxZoom: MAX_ZOOM,
    renderWorldCopies: false,
    boxZoom: false,
    dragRotate: false,
    touchPitch: false,
    doubleClickZoom: isMovable,
    dragPan: isMovable,
    keyboard: isMovable,
    scrollZoom: isMovable,
    touchZoomRotate: isMovable,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  provideMarkerImages(map, colors);

  moveCamera(map, target, false);
  reportViewport(map);
  map.on('movestart', () => markBusy(map));
  map.on('moveend', () => reportViewport(map));
  map.on('idle', () => map.getContainer().setAttribute('aria-busy', 'false'));

  await map.once('style.load');
  return map;
}
