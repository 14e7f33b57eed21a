/**
 * Each 100 m segment yields one battery level: the median of its readings. A least-squares line
 * through the levels of one ride gives the percentage points that the ride used. The range is the
 * smoothed battery level times the distance per point of all rides, recent riding weighted most.
 */
import { quantile } from 'd3-array';

import { addPoint, EMPTY_REGRESSION, getSlope, type LinearRegression } from './linearRegression';
import { hasRideTimeoutElapsed } from './ride';
import type { Timestamp } from '../../types/scooter';

const SEGMENT_LENGTH_M = 100;
const SMOOTHING_TIME_CONSTANT_MS = 60_000;
/** Riding loses half its weight with each quarter of a charge that is used after it. */
const HALF_LIFE_PCT = 25;
const MIN_LEARNING_DISTANCE_KM = 0.5;
const MIN_LEARNING_USED_PCT = 2;
/** Sag alone can lower the level by its full spread, so the used points must clearly exceed it. */
const MIN_USED_TO_SAG_RATIO = 1.5;
/** Learning pauses when the level has not fallen over the distance that normally uses this much. */
const MAX_PLATEAU_PCT = 4;
/** The plateau limit is at least this, also before the first estimate. */
const MIN_PLATEAU_LIMIT_KM = 2;
/** A larger step between two segments, beyond the usual sag, is a battery swap or a fault. */
const MAX_LEVEL_STEP_PCT = 10;
const MIN_KM_PER_PCT = 0.05;
const MAX_KM_PER_PCT = 2;

interface RangeReading {
  ts: Timestamp;
  batteryPct: number;
  /** The distance since the previous reading. */
  distanceM: number;
}

interface Consumption {
  distanceKm: number;
  usedPct: number;
}

interface Segment {
  distanceM: number;
  readingsPct: number[];
}

interface RideFit {
  /** Battery level in % over `distanceKm`. */
  regression: LinearRegression;
  distanceKm: number;
  weightedDistanceKm: number;
  lastLevelPct: number | null;
  lowestLevelPct: number | null;
  /** The `distanceKm` at which learning pauses unless the level falls below `lowestLevelPct`. */
  plateauEndKm: number;
}

export interface RangeState {
  /** `null` until there is enough data. */
  kmPerPct: number | null;
  smoothedBattery: { ts: Timestamp; levelPct: number } | null;
  /** The typical spread of the readings within one segment, caused by voltage sag. */
  sagPct: number;
  lastMovedAt: Timestamp;
  segment: Segment;
  currentRide: RideFit;
  earlierRides: Consumption;
}

export const INITIAL_RANGE_STATE: RangeState = {
  kmPerPct: null,
  smoothedBattery: null,
  sagPct: 0,
  lastMovedAt: 0,
  segment: { distanceM: 0, readingsPct: [] },
  currentRide: {
    regression: EMPTY_REGRESSION,
    distanceKm: 0,
    weightedDistanceKm: 0,
    lastLevelPct: null,
    lowestLevelPct: null,
    plateauEndKm: 0,
  },
  earlierRides: { distanceKm: 0, usedPct: 0 },
};

/** Returns `null` while the estimator is still learning. */
export function getRangeKm({ kmPerPct, smoothedBattery }: RangeState): number | null {
  return kmPerPct === null || smoothedBattery === null ? null : kmPerPct * smoothedBattery.levelPct;
}

export function updateRange(previous: RangeState, reading: RangeReading): RangeState {
  const state = { ...previous, smoothedBattery: smoothBattery(previous, reading) };
  if (reading.distanceM <= 0) return state;

  state.lastMovedAt = reading.ts;
  // The battery may have been charged during the pause, so the line must not span it.
  if (hasRideTimeoutElapsed(previous.lastMovedAt, reading.ts)) return restartFit(state);

  const segment = {
    distanceM: state.segment.distanceM + reading.distanceM,
    readingsPct: [...state.segment.readingsPct, reading.batteryPct],
  };
  if (segment.distanceM < SEGMENT_LENGTH_M) return { ...state, segment };
  return updateKmPerPct(addSegment({ ...state, segment: INITIAL_RANGE_STATE.segment }, segment));
}

function smoothBattery(
  { smoothedBattery: previous }: RangeState,
  { ts, batteryPct }: RangeReading,
): RangeState['smoothedBattery'] {
  if (previous === null) return { ts, levelPct: batteryPct };
  const gain = Math.min(1, Math.abs(ts - previous.ts) / SMOOTHING_TIME_CONSTANT_MS);
  return { ts, levelPct: previous.levelPct + gain * (batteryPct - previous.levelPct) };
}

function restartFit(state: RangeState): RangeState {
  const { segment, currentRide } = INITIAL_RANGE_STATE;
  return { ...state, segment, currentRide, earlierRides: getTotalConsumption(state) };
}

function addSegment(state: RangeState, segment: Segment): RangeState {
  const getQuantile = (p: number): number => quantile(segment.readingsPct, p) ?? 0;
  const levelPct = getQuantile(0.5);
  const stepPct = Math.abs(levelPct - (state.currentRide.lastLevelPct ?? levelPct));
  if (stepPct > MAX_LEVEL_STEP_PCT + state.sagPct) return restartFit(state);

  // A full battery reads 100 for a while, which hides the consumption of that distance.
  if (levelPct === 100) return state;

  const ride = { ...updatePlateau(state, levelPct), lastLevelPct: levelPct };
  if (ride.distanceKm >= ride.plateauEndKm) return { ...state, currentRide: ride };

  const lengthKm = segment.distanceM / 1000;
  const distanceKm = ride.distanceKm + lengthKm;
  const decay = state.kmPerPct === null ? 1 : 0.5 ** (lengthKm / state.kmPerPct / HALF_LIFE_PCT);
  // Twice the interquartile range approximates the full spread and ignores single outliers.
  const spreadPct = 2 * (getQuantile(0.75) - getQuantile(0.25));
  const regression = addPoint(ride.regression, distanceKm, levelPct, decay);
  return {
    ...state,
    sagPct: state.sagPct + (spreadPct - state.sagPct) / regression.weight,
    currentRide: {
      ...ride,
      regression,
      distanceKm,
      weightedDistanceKm: ride.weightedDistanceKm * decay + lengthKm,
    },
    earlierRides: {
      distanceKm: state.earlierRides.distanceKm * decay,
      usedPct: state.earlierRides.usedPct * decay,
    },
  };
}

function updatePlateau({ currentRide: ride, kmPerPct }: RangeState, levelPct: number): RideFit {
  if (ride.lowestLevelPct !== null && levelPct >= ride.lowestLevelPct) return ride;
  const limitKm = Math.max(MIN_PLATEAU_LIMIT_KM, (kmPerPct ?? 0) * MAX_PLATEAU_PCT);
  return { ...ride, lowestLevelPct: levelPct, plateauEndKm: ride.distanceKm + limitKm };
}

function getTotalConsumption({ currentRide, earlierRides }: RangeState): Consumption {
  const pctPerKm = Math.max(0, -getSlope(currentRide.regression));
  return {
    distanceKm: earlierRides.distanceKm + currentRide.weightedDistanceKm,
    usedPct: earlierRides.usedPct + currentRide.weightedDistanceKm * pctPerKm,
  };
}

function updateKmPerPct(state: RangeState): RangeState {
  const { distanceKm, usedPct } = getTotalConsumption(state);
  const hasEnoughData =
    distanceKm >= MIN_LEARNING_DISTANCE_KM &&
    usedPct >= Math.max(MIN_LEARNING_USED_PCT, MIN_USED_TO_SAG_RATIO * state.sagPct);
  if (!hasEnoughData) return state;
  const kmPerPct = Math.min(MAX_KM_PER_PCT, Math.max(MIN_KM_PER_PCT, distanceKm / usedPct));
  return { ...state, kmPerPct };
}
