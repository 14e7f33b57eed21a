import { extent, nice, ticks } from 'd3-array';

/** A hint for d3, which then returns 2 to 4 intervals. */
const TICK_INTERVAL_COUNT = 2.5;
/** Keeps the ticks whole, and a nearly constant value from filling the chart with its noise. */
const MIN_AXIS_SPAN = 10;

interface ChartPoint {
  x: number;
  y: number;
  followsGap: boolean;
}

/** Returns round, ascending ticks that enclose `values`, which must not be negative. */
export function getAxisTicks(values: number[]): number[] {
  const [minValue = 0, maxValue = 0] = extent(values);
  const upperBound = Math.max(maxValue, MIN_AXIS_SPAN);
  const lowerBound = Math.min(minValue, upperBound - MIN_AXIS_SPAN);
  return ticks(...nice(lowerBound, upperBound, TICK_INTERVAL_COUNT), TICK_INTERVAL_COUNT);
}

/** Returns SVG path data with one subpath for each run of points between two gaps. */
export function createChartPaths(
  points: ChartPoint[],
  baselineY: number,
): { linePath: string; areaPath: string } {
  let linePath = '';
  let areaPath = '';
  for (const [index, point] of points.entries()) {
    const x = point.x.toFixed(1);
    const position = `${x} ${point.y.toFixed(1)}`;
    if (index === 0 || point.followsGap) {
      linePath += `M${position}`;
      areaPath += `M${x} ${baselineY}`;
    }
    // A run of one point becomes a line of length 0, which a round cap draws as a dot.
    linePath += `L${position}`;
    areaPath += `L${position}`;
    if (points[index + 1]?.followsGap ?? true) areaPath += `V${baselineY}Z`;
  }
  return { linePath, areaPath };
}
