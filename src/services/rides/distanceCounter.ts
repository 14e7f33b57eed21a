import type { Telemetry, Timestamp } from '../../types/scooter';

const ODOMETER_RESOLUTION_M = 100;
export const MAX_PLAUSIBLE_SPEED_KMH = 120;
/** `ts` is the time of arrival, which can be later than the time of measurement. */
const MAX_FRAME_DELAY_MS = 1000;

interface CounterReading {
  ts: Timestamp;
  tripM: number;
  totalM: number;
}

export interface CounterState {
  accepted: CounterReading;
  /** A reading that contradicts `accepted`. The next reading confirms or refutes it. */
  unconfirmed: CounterReading | null;
}

/** The distance that the scooter covered between `since` and the latest frame. */
export interface DistanceStep {
  since: Timestamp;
  distanceM: number;
}

/**
 * Measures distance with the trip counter, which counts metres, and checks it against the
 * odometer, which counts 100 m but never resets. `step` is `null` for an unconfirmed reading.
 */
export function updateCounters(
  state: CounterState | null,
  frame: Telemetry,
): { counters: CounterState; step: DistanceStep | null } {
  const reading = {
    ts: frame.ts,
    tripM: Math.round(frame.tripKm * 1000),
    totalM: Math.round(frame.totalKm * 1000),
  };
  const accepted = state?.accepted ?? reading;
  const distanceM = state === null ? 0 : measureDistanceM(state, reading);
  if (distanceM === null) {
    return {
      counters: { accepted, unconfirmed: reading },
      step: null,
    };
  }
  return {
    counters: { accepted: reading, unconfirmed: null },
    step: { since: accepted.ts, distanceM },
  };
}

/** Returns `null` if `reading` continues neither of the readings in the state. */
function measureDistanceM(
  { accepted, unconfirmed }: CounterState,
  reading: CounterReading,
): number | null {
  if (isContinuation(accepted, reading)) return reading.tripM - accepted.tripM;
  if (unconfirmed === null || !isContinuation(unconfirmed, reading)) return null;
  return measureAcrossDiscontinuityM(accepted, unconfirmed) + reading.tripM - unconfirmed.tripM;
}

function measureAcrossDiscontinuityM(from: CounterReading, to: CounterReading): number {
  const tripDeltaM = to.tripM - from.tripM;
  const totalDeltaM = to.totalM - from.totalM;
  // Both counters agree, so the timestamps were wrong: frames arrived late or the clock was set.
  if (tripDeltaM >= 0 && matchesOdometer(tripDeltaM, from, to)) return tripDeltaM;

  // After a reset, the trip counter is the more exact source if it covers the whole distance.
  const candidatesM = matchesOdometer(to.tripM, from, to)
    ? [to.tripM, totalDeltaM]
    : [totalDeltaM, tripDeltaM];
  return candidatesM.find((distanceM) => isPlausible(distanceM, from, to)) ?? 0;
}

function isContinuation(from: CounterReading, to: CounterReading): boolean {
  const tripDeltaM = to.tripM - from.tripM;
  return isPlausible(tripDeltaM, from, to) && matchesOdometer(tripDeltaM, from, to);
}

function matchesOdometer(distanceM: number, from: CounterReading, to: CounterReading): boolean {
  return Math.abs(to.totalM - from.totalM - distanceM) <= ODOMETER_RESOLUTION_M;
}

function isPlausible(distanceM: number, from: CounterReading, to: CounterReading): boolean {
  const elapsedMs = Math.max(0, to.ts - from.ts) + MAX_FRAME_DELAY_MS;
  return distanceM >= 0 && distanceM <= (MAX_PLAUSIBLE_SPEED_KMH * elapsedMs) / 3600;
}
