import { selectInPolygon } from './polygon';

const toPositions = (...coordinates: [number, number][]) => coordinates.map(([lng, lat]) => ({ lng, lat }));
const square = toPositions([0, 0], [4, 0], [4, 4], [0, 4]);

test('selects the positions inside a loop whose end is joined to its start', () => {
  expect(selectInPolygon(toPositions([1, 1], [5, 1], [-1, 2]), square)).toEqual([{ lng: 1, lat: 1 }]);
});

test('selects the same positions when the loop is drawn clockwise', () => {
  expect(selectInPolygon(toPositions([1, 1], [5, 1]), [...square].reverse())).toEqual([{ lng: 1, lat: 1 }]);
});

test('leaves out the notch of a concave loop', () => {
  const loop = toPositions([0, 0], [6, 0], [6, 4], [4, 4], [4, 1], [2, 1], [2, 4], [0, 4]);
  expect(selectInPolygon(toPositions([1, 3], [3, 3], [5, 3]), loop)).toEqual(toPositions([1, 3], [5, 3]));
});

test('selects the inside of a loop that is drawn twice', () => {
  expect(selectInPolygon(toPositions([2, 2]), [...square, ...square])).toEqual([{ lng: 2, lat: 2 }]);
});

test('selects both halves of a figure of eight', () => {
  const loop = toPositions([0, 0], [4, 4], [4, 0], [0, 4]);
  expect(selectInPolygon(toPositions([0.5, 2], [2, 3.5], [3.5, 2]), loop)).toEqual(
    toPositions([0.5, 2], [3.5, 2]),
  );
});

test('counts a vertex at the latitude of a position once', () => {
  const diamond = toPositions([2, 0], [4, 2], [2, 4], [1, 2], [0, 1]);
  expect(selectInPolygon(toPositions([0.5, 2], [2, 2]), diamond)).toEqual([{ lng: 2, lat: 2 }]);
});

test('selects nothing with a loop of no height', () => {
  expect(selectInPolygon(toPositions([1, 0]), toPositions([0, 0], [2, 0], [4, 0]))).toEqual([]);
});
