import { act, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Camera } from '@/map-page/messages';
import type { Position } from '@/types/api';

import { buildViewport, mountedPages, type TestMapPage } from './createTestMap';
import { projectToScreen } from './screenGeometry';

/** The map that was mounted last. */
export function getMapPage(): TestMapPage {
  const page = mountedPages.at(-1);
  if (!page?.viewport) {
    throw new Error('no map page is mounted');
  }
  return page;
}

export function listMarkerReferences() {
  return [...getMapPage().markers.values()].map((marker) => marker[5]).sort();
}

function getMarker(reference: string) {
  const marker = [...getMapPage().markers.values()].find((candidate) => candidate[5] === reference);
  if (!marker) {
    throw new Error(`no marker has the reference ${reference}`);
  }
  return marker;
}

export function getMarkerStatus(reference: string) {
  return getMarker(reference)[3];
}

/** Taps position, and so every marker that is exactly there. */
export async function tapMap({ lat, lng }: Position) {
  const page = await waitFor(getMapPage);
  const markers = [...page.markers.values()].filter((marker) => marker[1] === lng && marker[2] === lat);
  const tap = { position: { lat, lng }, assetIds: markers.map(([assetId]) => assetId) };
  await act(async () => page.sendToHost({ type: 'tapped', tap }));
}

export async function tapMarker(reference: string) {
  const [, lng, lat] = await waitFor(() => getMarker(reference));
  await tapMap({ lat, lng });
}

export async function panMap(camera: Camera) {
  const page = await waitFor(getMapPage);
  const viewport = buildViewport(camera);
  page.viewport = viewport;
  await act(async () => page.sendToHost({ type: 'viewportChanged', viewport }));
}

/** Draws a stroke through positions. The map must be in drawing mode. */
export async function drawStroke(positions: Position[]) {
  const points = positions.map((position) => projectToScreen(position, getMapPage().viewport!));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('lasso'), [
      { state: State.BEGAN, ...points[0] },
      ...points.map((point) => ({ state: State.ACTIVE, ...point })),
      { state: State.END, ...points.at(-1) },
    ]),
  );
}
