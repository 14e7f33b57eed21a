import { type BatteryType, getRemainingPct, getVoltageV } from './battery';
import type { ModelCode } from '../../src/types/scooter';

/** JSON-serialisable. A setting that the scooter does not support is `null`. */
export interface FakeScooterState {
  id: string;
  /** The four hex digits in the advertised name. */
  serial: string;
  modelCode: ModelCode;
  code: string;
  firmwareVersion: string;
  batteryType: BatteryType;
  maxSpeedRange: { min: number; max: number };
  isPoweredOn: boolean;
  rssi: number;
  /** Fractional; a frame carries the rounded value. */
  batteryPct: number;
  speedKmh: number;
  powerW: number;
  currentA: number;
  boardTempC: number;
  tripM: number;
  /** The local date that `tripM` belongs to, from `Date.prototype.toDateString`. */
  tripDate: string;
  totalM: number;
  locked: boolean;
  maxSpeedKmh: number;
  throttleLevel: number | null;
  brakeLevel: number | null;
  indicatorSound: boolean | null;
  zeroStart: boolean | null;
}

export type StateChanges = Partial<FakeScooterState>;

const MS_PER_HOUR = 3_600_000;

const BATTERY_TYPE_BY_MODEL: Record<ModelCode, BatteryType> = {
  standard: 'Li-ion 36 V 10 Ah',
  premiumA: 'Li-ion 48 V 15 Ah',
  premiumAPlus: 'Li-ion 48 V 20 Ah',
  premiumB: 'Li-ion 52 V 18 Ah',
};

export function createState(overrides: StateChanges): FakeScooterState {
  const { modelCode = 'premiumA', serial = '7F21' } = overrides;
  const isPremium = modelCode !== 'standard';
  const defaults: FakeScooterState = {
    id: `C4:DE:E2:10:${serial.slice(0, 2)}:${serial.slice(2)}`,
    serial,
    modelCode,
    code: '888888',
    firmwareVersion: '2.3.0',
    batteryType: BATTERY_TYPE_BY_MODEL[modelCode],
    maxSpeedRange: { min: 5, max: 25 },
    isPoweredOn: true,
    rssi: -55,
    batteryPct: 78,
    speedKmh: 0,
    powerW: 0,
    currentA: 0,
    boardTempC: 41.5,
    tripM: 6_400,
    tripDate: new Date().toDateString(),
    totalM: 842_700,
    locked: false,
    maxSpeedKmh: 20,
    throttleLevel: isPremium ? 3 : null,
    brakeLevel: isPremium ? 2 : null,
    indicatorSound: isPremium ? true : null,
    zeroStart: isPremium ? false : null,
  };
  return applyChanges(defaults, overrides);
}

/** Rolling resistance plus air drag on level ground: about 300 W at 20 km/h. */
function getCruisePowerW(speedKmh: number): number {
  return 9 * speedKmh + 0.015 * speedKmh ** 3;
}

/** Derives `powerW` and `currentA` from each other, or from `speedKmh`, unless `changes` has them. */
export function applyChanges(state: FakeScooterState, changes: StateChanges): FakeScooterState {
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  const next: FakeScooterState = { ...state, ...Object.fromEntries(definedChanges) };
  const { speedKmh, powerW, currentA } = changes;
  if (speedKmh === undefined && powerW === undefined && currentA === undefined) return next;

  const voltageV = getVoltageV(next.batteryType, next.batteryPct);
  next.powerW =
    powerW ??
    (currentA === undefined ? getCruisePowerW(next.speedKmh) : Math.max(0, currentA * voltageV));
  next.currentA = currentA ?? next.powerW / voltageV;
  return next;
}

/** Advances trip, odometer and charge by `elapsedMs` at constant speed and current. */
export function advanceState(state: FakeScooterState, elapsedMs: number): FakeScooterState {
  const elapsedHours = state.isPoweredOn ? elapsedMs / MS_PER_HOUR : 0;
  const distanceM = state.speedKmh * elapsedHours * 1000;
  const tripDate = new Date().toDateString();
  return {
    ...state,
    batteryPct: getRemainingPct(state.batteryType, state.batteryPct, state.currentA * elapsedHours),
    tripDate,
    tripM: (tripDate === state.tripDate ? state.tripM : 0) + distanceM,
    totalM: state.totalM + distanceM,
  };
}
