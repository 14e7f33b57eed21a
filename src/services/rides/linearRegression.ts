/** The running sums of a weighted least-squares line, updated with Welford's algorithm. */
export interface LinearRegression {
  weight: number;
  meanX: number;
  meanY: number;
  sumXX: number;
  sumXY: number;
}

export const EMPTY_REGRESSION: LinearRegression = {
  weight: 0,
  meanX: 0,
  meanY: 0,
  sumXX: 0,
  sumXY: 0,
};

/** Multiplies the weight of all earlier points by `decay`, then adds (x, y) with weight 1. */
export function addPoint(
  regression: LinearRegression,
  x: number,
  y: number,
  decay: number,
): LinearRegression {
  const weight = regression.weight * decay + 1;
  const deltaX = x - regression.meanX;
  const meanX = regression.meanX + deltaX / weight;
  const meanY = regression.meanY + (y - regression.meanY) / weight;
  return {
    weight,
    meanX,
    meanY,
    sumXX: regression.sumXX * decay + deltaX * (x - meanX),
    sumXY: regression.sumXY * decay + deltaX * (y - meanY),
  };
}

/** Returns 0 for fewer than two points. */
export function getSlope({ sumXX, sumXY }: LinearRegression): number {
  return sumXX > 0 ? sumXY / sumXX : 0;
}
