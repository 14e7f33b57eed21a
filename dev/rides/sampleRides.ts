import { getStartOfDay } from '../../src/services/rides/calendarDays';
import {
  advanceCheckpoint,
  type Checkpoint,
  INITIAL_CHECKPOINT,
} from '../../src/services/rides/checkpoint';
import type { Ride } from '../../src/services/rides/ride';
import { decodeTelemetryFrame } from '../../src/services/scooter/telemetryFrame';
import type { Timestamp } from '../../src/types/scooter';
import { encodeFrame } from '../../test/fakeScooter/frameEncoder';
import {
  advanceState,
  applyChanges,
  type FakeScooterState,
} from '../../test/fakeScooter/scooterState';

const FRAME_INTERVAL_S = 2;
const ACCELERATION_DURATION_S = 30;
/** The newest sample ride starts at least this long ago, so that it is over. */
const MIN_AGE_MS = 30 * 60_000;

interface SampleTrip {
  daysAgo: number;
  startHour: number;
  /** The time from one stop to the next. */
  legDurationsS: number[];
  /** No frames arrive between these two offsets. */
  gapS?: [number, number];
}

const SAMPLE_TRIPS: SampleTrip[] = [
  { daysAgo: 9, startHour: 8.2, legDurationsS: [420, 380, 160, 470] },
  { daysAgo: 6, startHour: 11.1, legDurationsS: [900, 620, 1240, 480, 700] },
  { daysAgo: 4, startHour: 8.25, legDurationsS: [400, 390, 180, 460] },
  { daysAgo: 4, startHour: 17.9, legDurationsS: [520, 610] },
  { daysAgo: 3, startHour: 8.1, legDurationsS: [640, 720, 980], gapS: [0, 2340] },
  { daysAgo: 2, startHour: 8.35, legDurationsS: [380, 400, 170, 430], gapS: [520, 700] },
  { daysAgo: 1, startHour: 8.15, legDurationsS: [370, 390, 620] },
  { daysAgo: 1, startHour: 17.67, legDurationsS: [500, 200, 440, 480] },
  { daysAgo: 0, startHour: 8.2, legDurationsS: [350, 390, 170, 530] },
];

function getSpeedProfileKmh({ legDurationsS }: SampleTrip): number[] {
  const speedsKmh = legDurationsS.flatMap((durationS) =>
    Array.from({ length: durationS / FRAME_INTERVAL_S }, (_, index) => {
      const offsetS = index * FRAME_INTERVAL_S;
      const ramp = Math.min(offsetS, durationS - offsetS) / ACCELERATION_DURATION_S;
      return Math.min(1, ramp) * (18 + Math.sin(offsetS / 19) + 0.8 * Math.sin(offsetS / 47));
    }),
  );
  return [...speedsKmh, 0];
}

/** Replays ten days of commuting on `scooter` through the app's recorder and range estimator. */
export function createSampleRides(
  scooter: FakeScooterState,
  now: Timestamp,
): { checkpoint: Checkpoint; rides: Ride[] } {
  const rides: Ride[] = [];
  let checkpoint = INITIAL_CHECKPOINT;
  let state = scooter;

  for (const trip of SAMPLE_TRIPS) {
    const plannedStart = getStartOfDay(now, -trip.daysAgo) + Math.round(trip.startHour * 3_600_000);
    const startedAt = Math.min(plannedStart, now - MIN_AGE_MS);
    const speedsKmh = getSpeedProfileKmh(trip);
    state = applyChanges(state, { batteryPct: trip.startHour < 12 ? 90 : state.batteryPct });

    for (const [index, speedKmh] of speedsKmh.entries()) {
      const locked = index === speedsKmh.length - 1;
      state = advanceState(applyChanges(state, { speedKmh, locked }), FRAME_INTERVAL_S * 1000);
      const offsetS = index * FRAME_INTERVAL_S;
      const values = decodeTelemetryFrame(encodeFrame(state));
      if (!values || (trip.gapS && offsetS > trip.gapS[0] && offsetS < trip.gapS[1])) continue;

      const frame = { ...values, scooterId: scooter.id, ts: startedAt + offsetS * 1000 };
      const result = advanceCheckpoint(checkpoint, frame, { isRecordingEnabled: true });
      checkpoint = result.checkpoint;
      rides.push(...result.finishedRides);
    }
  }
  // The replay advanced a copy of the scooter, so its counter readings do not apply to the original.
  return { checkpoint: { ...INITIAL_CHECKPOINT, range: checkpoint.range }, rides };
}
