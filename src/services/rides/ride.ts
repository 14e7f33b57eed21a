import type { Timestamp } from '../../types/scooter';

/** A ride ends after this long without movement or without data. */
export const RIDE_TIMEOUT_MS = 5 * 60_000;
export const MIN_RIDE_DISTANCE_M = 100;

export interface RideSample {
  /** Time since `startedAt`. */
  offsetMs: number;
  speedKmh: number;
  batteryPct: number;
  /** True if telemetry is missing between the previous sample and this one. */
  followsGap: boolean;
}

export interface RideMeasurements {
  topSpeedKmh: number;
  startBatteryPct: number;
  endBatteryPct: number;
  /** Energy drawn minus energy regenerated, over `measuredDistanceM`. */
  energyWh: number;
  /** The part of the distance during which telemetry arrived. */
  measuredDistanceM: number;
}

export interface RideSummary {
  /** Identifies the ride among those of its scooter. */
  startedAt: Timestamp;
  endedAt: Timestamp;
  distanceM: number;
  /** `null` in a distance-only entry, which was ridden between `startedAt` and `endedAt`. */
  measurements: RideMeasurements | null;
}

export interface Ride extends RideSummary {
  samples: RideSample[];
}

/** Also true when the phone's clock was set back by that much. */
export function hasRideTimeoutElapsed(since: Timestamp, now: Timestamp): boolean {
  return Math.abs(now - since) >= RIDE_TIMEOUT_MS;
}

export function getDurationMs(ride: RideSummary): number {
  return ride.endedAt - ride.startedAt;
}

export function getAverageSpeedKmh(ride: RideSummary): number {
  const durationMs = getDurationMs(ride);
  return durationMs > 0 ? (ride.distanceM / durationMs) * 3600 : 0;
}

export function getBatteryUsedPct(measurements: RideMeasurements): number {
  return Math.max(0, measurements.startBatteryPct - measurements.endBatteryPct);
}

export function getEnergyWhPerKm(measurements: RideMeasurements): number {
  return (measurements.energyWh / measurements.measuredDistanceM) * 1000;
}
