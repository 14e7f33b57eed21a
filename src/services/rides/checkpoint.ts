import { type CounterState, updateCounters } from './distanceCounter';
import { INITIAL_RANGE_STATE, type RangeState, updateRange } from './rangeEstimator';
import type { Ride } from './ride';
import { type RecorderState, recordFrame } from './rideRecorder';
import type { Telemetry } from '../../types/scooter';

/**
 * Everything that is needed to continue tracking a scooter after a restart. It is stored as JSON,
 * so a change to its shape needs a migration.
 */
export interface Checkpoint {
  range: RangeState;
  counters: CounterState | null;
  recorder: RecorderState | null;
}

export const INITIAL_CHECKPOINT: Checkpoint = {
  range: INITIAL_RANGE_STATE,
  counters: null,
  recorder: null,
};

export function advanceCheckpoint(
  previous: Checkpoint,
  frame: Telemetry,
  { isRecordingEnabled }: { isRecordingEnabled: boolean },
): { checkpoint: Checkpoint; finishedRides: Ride[] } {
  const { counters, step } = updateCounters(previous.counters, frame);
  const { ts, batteryPct } = frame;
  const range = updateRange(previous.range, { ts, batteryPct, distanceM: step?.distanceM ?? 0 });
  const { recorder, finishedRides } =
    step && isRecordingEnabled
      ? recordFrame(previous.recorder, frame, step)
      : { recorder: previous.recorder, finishedRides: [] };
  return { checkpoint: { range, counters, recorder }, finishedRides };
}
