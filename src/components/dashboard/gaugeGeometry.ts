// All lengths are in the units of the gauge's view box.

export const GAUGE_WIDTH = 330;
export const GAUGE_HEIGHT = 252;
export const GAUGE_CENTER = GAUGE_WIDTH / 2;
export const ARC_RADIUS = 157;
export const ARC_WIDTH = 15;

const SWEEP_RADIANS = (240 / 180) * Math.PI;

export const ARC_LENGTH = ARC_RADIUS * SWEEP_RADIANS;

/** `fraction` runs from 0 at the start of the arc to 1 at its end. */
export function getGaugePoint(fraction: number, radius: number): { x: number; y: number } {
  const angleFromTop = (fraction - 0.5) * SWEEP_RADIANS;
  return {
    x: GAUGE_CENTER + radius * Math.sin(angleFromTop),
    y: GAUGE_CENTER - radius * Math.cos(angleFromTop),
  };
}

const arcStart = getGaugePoint(0, ARC_RADIUS);
const arcEnd = getGaugePoint(1, ARC_RADIUS);

export const ARC_PATH = `M${arcStart.x} ${arcStart.y} A${ARC_RADIUS} ${ARC_RADIUS} 0 1 1 ${arcEnd.x} ${arcEnd.y}`;

export interface GaugeScale {
  maxValue: number;
  labelStep: number;
}

/** The smallest scale with round labels that includes `maxSpeed`, in the rider's unit. */
export function getGaugeScale(maxSpeed: number): GaugeScale {
  const labelStep = 5 * Math.ceil(maxSpeed / 35);
  return { maxValue: Math.ceil(maxSpeed / labelStep) * labelStep, labelStep };
}
