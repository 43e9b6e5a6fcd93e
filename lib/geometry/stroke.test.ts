import { convertStrokeToLoop } from './stroke';

const toPoints = (...coordinates: [number, number][]) => coordinates.map(([x, y]) => ({ x, y }));

test.each([
  ['no points', toPoints()],
  ['two points', toPoints([0, 0], [100, 100])],
  ['one repeated point', toPoints([5, 5], [5, 5], [5, 5])],
  ['an unsteady line', toPoints([0, 0], [50, 53], [100, 97], [200, 200])],
])('a stroke of %s is no loop', (_name, stroke) => {
  expect(convertStrokeToLoop(stroke)).toBeUndefined();
});

test('drops the points that lie on a straight edge', () => {
  const stroke = toPoints([0, 0], [50, 0], [100, 0], [100, 100]);
  expect(convertStrokeToLoop(stroke)).toEqual(toPoints([0, 0], [100, 0], [100, 100]));
});

test('accepts a figure of eight, whose signed area is zero', () => {
  expect(convertStrokeToLoop(toPoints([0, 0], [100, 100], [100, 0], [0, 100]))).toHaveLength(4);
});

test('simplifies a long stroke to at most 2,000 vertices', () => {
  const stroke = Array.from({ length: 5000 }, (_, index) => {
    const radius = 300 + (index % 2) * 3;
    return { x: radius * Math.cos(index / 200), y: radius * Math.sin(index / 200) };
  });
  expect(convertStrokeToLoop(stroke)!.length).toBeLessThanOrEqual(2000);
});
