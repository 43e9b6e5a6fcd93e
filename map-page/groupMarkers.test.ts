import type { AssetStatus } from '@/types/api';

import { chooseCellZoom, groupMarkers } from './groupMarkers';
import type { Marker } from './messages';

const createMarker = (lng: number, status: AssetStatus = 'ok'): Marker => [
  `id-${lng}`,
  lng,
  60,
  status,
  'pin',
  'C-1',
];

test('markers in one cell become its counts at their mean position', () => {
  const markers = [
    createMarker(1),
    createMarker(2, 'faulty'),
    createMarker(3, 'faulty'),
    createMarker(6, 'in_work'),
  ];
  expect(groupMarkers(markers, 4)).toEqual({ singleMarkers: [], cells: [[3, 60, 4, 2, 1]] });
});

test('a marker that is alone in its cell stays a marker', () => {
  const markers = [createMarker(1), createMarker(2), createMarker(50)];
  expect(groupMarkers(markers, 4).singleMarkers).toEqual([createMarker(50)]);
});

test.each([
  [5001, 13.9, 17],
  [5000, 13.9, undefined],
  [5001, 14, undefined],
])('%i markers at zoom %d have the cell zoom %s', (markerCount, mapZoom, expectedCellZoom) => {
  expect(chooseCellZoom(markerCount, mapZoom)).toBe(expectedCellZoom);
});
