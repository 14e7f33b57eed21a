import { type DistanceStep, MAX_PLAUSIBLE_SPEED_KMH } from './distanceCounter';
import { MIN_RIDE_DISTANCE_M, type Ride, type RideMeasurements } from './ride';
import { addSample, EMPTY_SAMPLE_BUFFER, getSamples, type SampleBuffer } from './sampleBuffer';
import type { Telemetry, Timestamp } from '../../types/scooter';

/** A longer interval between two frames is a gap in the measurements. */
const MAX_FRAME_INTERVAL_MS = 5000;
const MS_PER_HOUR = 3_600_000;

export type RideFrame = Pick<Telemetry, 'ts' | 'speedKmh' | 'batteryPct' | 'voltageV' | 'currentA'>;

export interface ActiveRide {
  startedAt: Timestamp;
  lastMovedAt: Timestamp;
  distanceM: number;
  measurements: RideMeasurements;
  /** Energy since `lastMovedAt`. It counts only if the ride continues. */
  standstillEnergyWh: number;
  sampleBuffer: SampleBuffer;
}

export function startRide({ ts, speedKmh, batteryPct }: RideFrame): ActiveRide {
  return {
    startedAt: ts,
    lastMovedAt: ts,
    distanceM: 0,
    measurements: {
      topSpeedKmh: 0,
      startBatteryPct: batteryPct,
      endBatteryPct: batteryPct,
      energyWh: 0,
      measuredDistanceM: 0,
    },
    standstillEnergyWh: 0,
    sampleBuffer: addSample(EMPTY_SAMPLE_BUFFER, {
      offsetMs: 0,
      speedKmh: getPlausibleSpeedKmh(speedKmh),
      batteryPct,
      followsGap: false,
    }),
  };
}

export function extendRide(
  ride: ActiveRide,
  previousFrame: RideFrame,
  frame: RideFrame,
  step: DistanceStep,
): ActiveRide {
  const followsGap = isGap(previousFrame.ts, frame.ts);
  const speedKmh = getPlausibleSpeedKmh(frame.speedKmh);
  const energyWh = ride.standstillEnergyWh + (followsGap ? 0 : getEnergyWh(previousFrame, frame));
  const sampleBuffer = addSample(ride.sampleBuffer, {
    offsetMs: frame.ts - ride.startedAt,
    speedKmh,
    batteryPct: frame.batteryPct,
    followsGap,
  });
  const hasMoved =
    frame.speedKmh > 0 || step.distanceM > 0 || (previousFrame.speedKmh > 0 && !followsGap);
  if (!hasMoved) return { ...ride, sampleBuffer, standstillEnergyWh: energyWh };

  const { measurements } = ride;
  const measuredStepM = followsGap ? 0 : step.distanceM;
  return {
    startedAt: ride.startedAt,
    lastMovedAt: Math.max(ride.lastMovedAt, frame.ts),
    distanceM: ride.distanceM + step.distanceM,
    measurements: {
      topSpeedKmh: Math.max(measurements.topSpeedKmh, speedKmh),
      startBatteryPct: measurements.startBatteryPct,
      endBatteryPct: frame.batteryPct,
      energyWh: measurements.energyWh + energyWh,
      measuredDistanceM: measurements.measuredDistanceM + measuredStepM,
    },
    standstillEnergyWh: 0,
    sampleBuffer,
  };
}

/** Returns the ride up to its last movement, or `null` if it is too short to keep. */
export function toStoredRide(ride: ActiveRide | null): Ride | null {
  if (ride === null || ride.distanceM < MIN_RIDE_DISTANCE_M) return null;
  const { startedAt, lastMovedAt: endedAt, distanceM, measurements } = ride;
  if (measurements.measuredDistanceM === 0) {
    return { startedAt, endedAt, distanceM, measurements: null, samples: [] };
  }
  const samples = getSamples(ride.sampleBuffer, endedAt - startedAt);
  return { startedAt, endedAt, distanceM, measurements, samples };
}

export function isGap(from: Timestamp, to: Timestamp): boolean {
  return Math.abs(to - from) > MAX_FRAME_INTERVAL_MS;
}

function getPlausibleSpeedKmh(speedKmh: number): number {
  return speedKmh <= MAX_PLAUSIBLE_SPEED_KMH ? speedKmh : 0;
}

/** Integrates `voltageV × currentA`, because `powerW` is unsigned and omits regeneration. */
function getEnergyWh(from: RideFrame, to: RideFrame): number {
  const meanPowerW = (from.voltageV * from.currentA + to.voltageV * to.currentA) / 2;
  return (meanPowerW * Math.max(0, to.ts - from.ts)) / MS_PER_HOUR;
}
