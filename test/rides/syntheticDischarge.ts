import { createRandomGenerator } from '../firmware/random';

const SPEED_M_PER_S = 5.5;
const PAUSE_BETWEEN_RIDES_MS = 3_600_000;
const TERRAIN_CORRELATION_S = 150;
const THROTTLE_CORRELATION_S = 6;

/** `elapsedMs` and `distanceM` count from the start of the recording. */
export interface RecordingRow {
  elapsedMs: number;
  batteryPct: number;
  distanceM: number;
}

export interface DischargeOptions {
  /** The mean distance from 100 % to 0 %. */
  fullRangeKm: number;
  /** How far the reported percentage lies below the true one at mean load. */
  sagPct: number;
  rowIntervalMs: number;
  seed: number;
}

/** Rides of random length and style from 95 % to 15 %, with random hills and throttle changes. */
export function simulateDischarge(options: DischargeOptions): RecordingRow[] {
  const { fullRangeKm, sagPct, rowIntervalMs, seed } = options;
  const getRandom = createRandomGenerator(seed);
  const getNormalRandom = (): number => 2 * (getRandom() + getRandom() + getRandom() - 1.5);

  function createCorrelatedNoise(correlationS: number, deviation: number): () => number {
    const retention = Math.exp(-rowIntervalMs / 1000 / correlationS);
    let value = 0;
    return () => {
      value = retention * value + Math.sqrt(1 - retention ** 2) * deviation * getNormalRandom();
      return value;
    };
  }

  const getTerrainLoad = createCorrelatedNoise(TERRAIN_CORRELATION_S, 0.4);
  const getThrottleLoad = createCorrelatedNoise(THROTTLE_CORRELATION_S, 0.6);
  const stepM = (SPEED_M_PER_S * rowIntervalMs) / 1000;
  const rows: RecordingRow[] = [];
  let [elapsedMs, distanceM, chargePct] = [0, 0, 95];

  while (chargePct > 15) {
    const rideEndM = distanceM + fullRangeKm * 1000 * (0.1 + 0.25 * getRandom());
    const styleFactor = 1 + 0.1 * getNormalRandom();
    while (distanceM < rideEndM && chargePct > 15) {
      const load = styleFactor * (1 + getTerrainLoad() + getThrottleLoad());
      chargePct -= (load * stepM) / (fullRangeKm * 10);
      distanceM += stepM;
      elapsedMs += rowIntervalMs;
      const batteryPct = Math.min(100, Math.max(0, Math.round(chargePct - sagPct * load)));
      rows.push({ elapsedMs, batteryPct, distanceM: Math.round(distanceM) });
    }
    elapsedMs += PAUSE_BETWEEN_RIDES_MS;
  }
  return rows;
}
