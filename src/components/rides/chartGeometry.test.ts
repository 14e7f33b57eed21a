import { cross, range } from 'd3-array';

import { createChartPaths, getAxisTicks } from './chartGeometry';

test.each([
  { values: [0, 19.8], expected: [0, 10, 20] },
  { values: [0, 24.6], expected: [0, 10, 20, 30] },
  { values: [78, 90], expected: [75, 80, 85, 90] },
  { values: [100, 100], expected: [90, 95, 100] },
  { values: [0, 0], expected: [0, 5, 10] },
])('returns round ticks for $values', ({ values, expected }) => {
  expect(getAxisTicks(values)).toEqual(expected);
});

test('encloses every pair of percentages with 2 to 5 ticks from 0 to 100', () => {
  const invalidPairs = cross(range(101), range(101)).filter((values) => {
    const ticks = getAxisTicks(values);
    const isEnclosed = ticks[0] <= Math.min(...values) && ticks.at(-1) >= Math.max(...values);
    const isBounded = ticks[0] >= 0 && ticks.at(-1) <= 100;
    return !isEnclosed || !isBounded || ticks.length < 2 || ticks.length > 5;
  });

  expect(invalidPairs).toEqual([]);
});

test('breaks the line and the area at a gap', () => {
  const points = [
    { x: 0, y: 1, followsGap: false },
    { x: 1, y: 2, followsGap: false },
    { x: 5, y: 3, followsGap: true },
  ];

  expect(createChartPaths(points, 9)).toEqual({
    linePath: 'M0.0 1.0L0.0 1.0L1.0 2.0M5.0 3.0L5.0 3.0',
    areaPath: 'M0.0 9L0.0 1.0L1.0 2.0V9ZM5.0 9L5.0 3.0V9Z',
  });
});
