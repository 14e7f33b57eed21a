import { getVoltageV } from '../../test/fakeScooter/battery';
import type { FakeScooterState, StateChanges } from '../../test/fakeScooter/scooterState';

/** A city route that repeats: a straight, a corner, a straight, traffic, and a red light. */
const ROUTE_SEGMENTS = [
  { endS: 14, speedLimitFraction: 1 },
  { endS: 19, speedLimitFraction: 0.5 },
  { endS: 36, speedLimitFraction: 0.95 },
  { endS: 46, speedLimitFraction: 0.7 },
];
const ROUTE_DURATION_S = 53;
const SPEED_VARIATION_FRACTION = 0.05;

const MAX_ACCELERATION_KMH_PER_S = 3.5;
const MAX_DECELERATION_KMH_PER_S = 7;
const KMH_PER_MPS = 3.6;
const TOTAL_MASS_KG = 95;
const ROLLING_RESISTANCE_N = 32;
const DRAG_N_PER_MPS_SQUARED = 0.7;
const REGENERATION_EFFICIENCY = 0.35;

const IDLE_TEMP_C = 30;
const TEMP_RISE_C_PER_W = 0.06;
const THERMAL_TIME_CONSTANT_S = 90;

export function getRouteSpeedKmh(elapsedS: number, speedLimitKmh: number): number {
  const segment = ROUTE_SEGMENTS.find(({ endS }) => elapsedS % ROUTE_DURATION_S < endS);
  const variation = 1 - SPEED_VARIATION_FRACTION * (1 + Math.sin(elapsedS));
  return speedLimitKmh * (segment?.speedLimitFraction ?? 0) * variation;
}

/** Moves the speed towards `targetSpeedKmh`, and derives current and temperature from the load. */
export function getRideStep(
  state: FakeScooterState,
  targetSpeedKmh: number,
  durationS: number,
): StateChanges {
  const speedKmh = Math.min(
    state.speedKmh + MAX_ACCELERATION_KMH_PER_S * durationS,
    Math.max(state.speedKmh - MAX_DECELERATION_KMH_PER_S * durationS, targetSpeedKmh),
  );
  const speedMps = speedKmh / KMH_PER_MPS;
  const inertiaN = (TOTAL_MASS_KG * (speedKmh - state.speedKmh)) / KMH_PER_MPS / durationS;
  const resistanceN = ROLLING_RESISTANCE_N + DRAG_N_PER_MPS_SQUARED * speedMps ** 2;
  const wheelPowerW = (inertiaN + resistanceN) * speedMps;
  const batteryPowerW = wheelPowerW < 0 ? wheelPowerW * REGENERATION_EFFICIENCY : wheelPowerW;
  const steadyTempC = IDLE_TEMP_C + TEMP_RISE_C_PER_W * Math.abs(batteryPowerW);

  return {
    speedKmh,
    currentA: batteryPowerW / getVoltageV(state.batteryType, state.batteryPct),
    boardTempC:
      state.boardTempC + ((steadyTempC - state.boardTempC) * durationS) / THERMAL_TIME_CONSTANT_S,
  };
}
