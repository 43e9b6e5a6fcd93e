import { measureDistanceMetres, unprojectScreenPoint } from './mercator';

test('the middle of the screen is north of the mean latitude of a wide view', () => {
  const bounds = { west: 0, south: 0, east: 10, north: 60 };
  expect(unprojectScreenPoint({ x: 100, y: 400 }, bounds, { width: 400, height: 800 })).toEqual({
    lat: expect.closeTo(35.26439, 4),
    lng: expect.closeTo(2.5, 9),
  });
});

test('a hundredth of a degree of longitude at 60° north is 557 m', () => {
  expect(Math.round(measureDistanceMetres({ lat: 60, lng: 25 }, { lat: 60, lng: 25.01 }))).toBe(557);
});
