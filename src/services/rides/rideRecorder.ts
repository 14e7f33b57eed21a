import {
  type ActiveRide,
  extendRide,
  isGap,
  type RideFrame,
  startRide,
  toStoredRide,
} from './activeRide';
import { getStartOfDay } from './calendarDays';
import type { DistanceStep } from './distanceCounter';
import { hasRideTimeoutElapsed, MIN_RIDE_DISTANCE_M, type Ride } from './ride';
import type { Telemetry } from '../../types/scooter';

export interface RecorderState {
  previousFrame: RideFrame;
  activeRide: ActiveRide | null;
}

/** Splits telemetry into rides. It compares the frames' timestamps and uses no timer. */
export function recordFrame(
  state: RecorderState | null,
  frame: Telemetry,
  step: DistanceStep,
): { recorder: RecorderState; finishedRides: Ride[] } {
  if (hasRideTimeoutElapsed(step.since, frame.ts)) {
    const result = recordFrame(state, frame, { since: frame.ts, distanceM: 0 });
    const entries = createDistanceOnlyEntries(frame, step);
    return { ...result, finishedRides: [...result.finishedRides, ...entries] };
  }

  const previousFrame = state?.previousFrame ?? frame;
  const endedRides: ActiveRide[] = [];
  let activeRide = state?.activeRide ?? null;

  // Movement during a short disconnect can have begun right after the last frame before it.
  const standstillEnd = step.distanceM > 0 ? step.since : frame.ts;
  if (activeRide && hasRideTimeoutElapsed(activeRide.lastMovedAt, standstillEnd)) {
    endedRides.push(activeRide);
    activeRide = null;
  }

  if (activeRide) {
    activeRide = extendRide(activeRide, previousFrame, frame, step);
  } else if (frame.speedKmh > 0 || step.distanceM > 0) {
    // The frame before the first movement has the battery level without voltage sag.
    const startsEarlier = step.distanceM > 0 || !isGap(previousFrame.ts, frame.ts);
    const firstFrame = startsEarlier ? previousFrame : frame;
    activeRide = extendRide(startRide(firstFrame), firstFrame, frame, step);
  }

  if (activeRide && frame.locked) {
    endedRides.push(activeRide);
    activeRide = null;
  }

  const { ts, speedKmh, batteryPct, voltageV, currentA } = frame;
  return {
    recorder: { previousFrame: { ts, speedKmh, batteryPct, voltageV, currentA }, activeRide },
    finishedRides: endedRides.flatMap((ride) => toStoredRide(ride) ?? []),
  };
}

/** If the gap spans midnight, the daily trip counter tells which part was ridden today. */
function createDistanceOnlyEntries(frame: Telemetry, { since, distanceM }: DistanceStep): Ride[] {
  const midnight = getStartOfDay(frame.ts);
  const todayM = since >= midnight ? distanceM : getTodayShareM(frame, distanceM);
  const todayStart = since > midnight && since < frame.ts ? since : midnight;
  return [
    { startedAt: since, endedAt: midnight - 1, distanceM: distanceM - todayM },
    { startedAt: todayStart, endedAt: frame.ts, distanceM: todayM },
  ]
    .filter((entry) => entry.distanceM >= MIN_RIDE_DISTANCE_M)
    .map((entry) => ({ ...entry, measurements: null, samples: [] }));
}

/** A share that is too short for an entry of its own is added to the other share. */
function getTodayShareM(frame: Telemetry, distanceM: number): number {
  const tripM = Math.round(frame.tripKm * 1000);
  if (tripM < MIN_RIDE_DISTANCE_M) return 0;
  return distanceM - tripM < MIN_RIDE_DISTANCE_M ? distanceM : tripM;
}
