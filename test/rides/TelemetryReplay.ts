import { toStoredRide } from '../../src/services/rides/activeRide';
import { advanceCheckpoint, INITIAL_CHECKPOINT } from '../../src/services/rides/checkpoint';
import { getRangeKm } from '../../src/services/rides/rangeEstimator';
import type { Ride } from '../../src/services/rides/ride';
import type { Telemetry } from '../../src/types/scooter';

const FRAME_INTERVAL_MS = 1000;
const SPEED_KMH = 18;
const METRES_PER_FRAME = 5;

export const MINUTE_MS = 60_000;
export const REPLAY_START = new Date(2027, 0, 6, 8).getTime();

/** Feeds one frame per second to the recorder and the range estimator, without any timer. */
export class TelemetryReplay {
  ts = REPLAY_START;
  tripM = 2000;
  totalM = 842_730;
  chargePct = 90;
  checkpoint = INITIAL_CHECKPOINT;
  readonly finishedRides: Ride[] = [];

  constructor(initialValues: { ts?: number; chargePct?: number } = {}) {
    Object.assign(this, initialValues);
    this.sendFrame();
  }

  get activeRide() {
    return toStoredRide(this.checkpoint.recorder?.activeRide ?? null);
  }

  get rangeKm() {
    return getRangeKm(this.checkpoint.range);
  }

  sendFrame(overrides: Partial<Telemetry> = {}) {
    const frame = createFrame({
      ts: this.ts,
      batteryPct: Math.round(this.chargePct),
      tripKm: this.tripM / 1000,
      totalKm: Math.floor(this.totalM / 100) / 10,
      ...overrides,
    });
    const result = advanceCheckpoint(this.checkpoint, frame, { isRecordingEnabled: true });
    this.checkpoint = result.checkpoint;
    this.finishedRides.push(...result.finishedRides);
  }

  /** Rides at 18 km/h and 300 W. `sagPct` lowers the reported percentage, not the charge. */
  rideDistance(
    distanceM: number,
    {
      pctPerKm = 2,
      sagPct = 0,
      ...overrides
    }: Partial<Telemetry & { pctPerKm: number; sagPct: number }> = {},
  ) {
    for (let riddenM = 0; riddenM < distanceM; riddenM += METRES_PER_FRAME) {
      this.skipFrames(FRAME_INTERVAL_MS, METRES_PER_FRAME);
      this.chargePct -= (pctPerKm * METRES_PER_FRAME) / 1000;
      const batteryPct = Math.round(this.chargePct - sagPct);
      this.sendFrame({ speedKmh: SPEED_KMH, currentA: 6, batteryPct, ...overrides });
    }
  }

  standStill(durationMs: number, overrides: Partial<Telemetry> = {}) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      this.skipFrames(FRAME_INTERVAL_MS);
      this.sendFrame(overrides);
    }
  }

  /** Advances the clock and the scooter's counters, as during a disconnect. */
  skipFrames(durationMs: number, distanceM = 0) {
    this.ts += durationMs;
    this.tripM += distanceM;
    this.totalM += distanceM;
  }

  lockScooter() {
    this.sendFrame({ locked: true });
  }
}

export function createFrame(overrides: Partial<Telemetry>): Telemetry {
  return {
    scooterId: 'scooter',
    ts: REPLAY_START,
    batteryPct: 90,
    speedKmh: 0,
    voltageV: 50,
    boardTempC: 40,
    tripKm: 0,
    totalKm: 0,
    currentA: 0,
    powerW: 0,
    locked: false,
    zeroStart: false,
    ...overrides,
  };
}
