import type { HostMessage, Marker } from '@/map-page/messages';

import { createMapController, type MapController } from './mapController';

const centre = { lat: 60, lng: 25 };
const bounds = { west: 24.9, south: 59.9, east: 25.1, north: 60.1 };
const viewport = { centre, zoom: 12, bounds, size: { width: 400, height: 800 } };
const firstMarker: Marker = ['a', 25, 60, 'ok', 'column', 'C-1'];
const secondMarker: Marker = ['b', 26, 60, 'ok', 'column', 'C-2'];

const createController = () => createMapController({ kind: 'centre', centre, zoom: 16 });

function connectPage(controller: MapController) {
  const messages: HostMessage[] = [];
  controller.connectPage((message) => messages.push(message), { scheme: 'light', isMovable: true });
  return messages;
}

test('sends a connected page only the markers that differ', () => {
  const controller = createController();
  controller.setMarkers([firstMarker, secondMarker, ['c', 25, 60, 'ok', 'column', 'C-3']]);
  const messages = connectPage(controller);
  messages.length = 0;

  controller.setMarkers([[...firstMarker], ['b', 26, 60, 'faulty', 'column', 'C-2']]);

  expect(messages).toEqual([
    { type: 'updateMarkers', upserted: [['b', 26, 60, 'faulty', 'column', 'C-2']], removedIds: ['c'] },
  ]);
});

test('opens a replacement page at the last reported camera', () => {
  const controller = createController();
  controller.recordViewport(viewport);
  expect(connectPage(controller)[0]).toMatchObject({ target: { kind: 'centre', centre, zoom: 12 } });
});

test('opens the first page at a target that was requested before it was ready', () => {
  const controller = createController();
  controller.moveCamera({ kind: 'fit', bounds });
  expect(connectPage(controller)[0]).toMatchObject({ target: { kind: 'fit', bounds } });
});

test('a marker outside the viewport is not visible', () => {
  const controller = createController();
  controller.recordViewport(viewport);
  controller.setMarkers([secondMarker]);
  expect(controller.store.getState().hasVisibleMarkers).toBe(false);
});

test('predicts the bounds of the first view from the size of the map', () => {
  const controller = createController();
  controller.predictViewport({ width: 512, height: 512 });
  const { west, east } = controller.store.getState().predictedViewport!.bounds;
  expect([west, east]).toEqual([expect.closeTo(24.997253, 6), expect.closeTo(25.002747, 6)]);
});
