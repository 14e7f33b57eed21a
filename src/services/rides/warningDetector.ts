import { isGap } from './activeRide';
import type { Telemetry, Timestamp } from '../../types/scooter';
import { isBoardOverheated } from '../scooter/safetyRules';

export const LOW_BATTERY_PCT = 20;
export const CRITICAL_BATTERY_PCT = 10;

const BATTERY_DEBOUNCE_MS = 15_000;
const BATTERY_HYSTERESIS_PCT = 10;
const TEMPERATURE_DEBOUNCE_MS = 2000;
const TEMPERATURE_HYSTERESIS_C = 5;
const RECOVERY_DEBOUNCE_MS = 30_000;

export type RidingWarning = 'controllerHot' | 'batteryCritical' | 'batteryLow';

interface WarningRule {
  warning: RidingWarning;
  debounceMs: number;
  isTriggered(frame: Telemetry): boolean;
  isRecovered(frame: Telemetry): boolean;
}

function createBatteryRule(warning: RidingWarning, thresholdPct: number): WarningRule {
  return {
    warning,
    debounceMs: BATTERY_DEBOUNCE_MS,
    isTriggered: (frame) => frame.batteryPct <= thresholdPct,
    isRecovered: (frame) => frame.batteryPct >= thresholdPct + BATTERY_HYSTERESIS_PCT,
  };
}

const RULES_BY_PRIORITY: WarningRule[] = [
  {
    warning: 'controllerHot',
    debounceMs: TEMPERATURE_DEBOUNCE_MS,
    isTriggered: (frame) => isBoardOverheated(frame.boardTempC),
    isRecovered: (frame) => !isBoardOverheated(frame.boardTempC + TEMPERATURE_HYSTERESIS_C),
  },
  createBatteryRule('batteryCritical', CRITICAL_BATTERY_PCT),
  createBatteryRule('batteryLow', LOW_BATTERY_PCT),
];

/** Returns a function that takes each frame and returns the active warnings, most urgent first. */
export function createWarningDetector(): (frame: Telemetry) => RidingWarning[] {
  const states = RULES_BY_PRIORITY.map((rule) => ({
    rule,
    isActive: false,
    changingSince: null as Timestamp | null,
  }));
  let previousTs: Timestamp = 0;

  return (frame) => {
    for (const state of states) {
      const { rule, isActive } = state;
      const isChanging = isActive ? rule.isRecovered(frame) : rule.isTriggered(frame);
      if (!isChanging || isGap(previousTs, frame.ts)) state.changingSince = null;
      if (!isChanging) continue;

      state.changingSince ??= frame.ts;
      if (frame.ts - state.changingSince >= (isActive ? RECOVERY_DEBOUNCE_MS : rule.debounceMs)) {
        state.isActive = !isActive;
        state.changingSince = null;
      }
    }
    previousTs = frame.ts;
    return states.filter((state) => state.isActive).map((state) => state.rule.warning);
  };
}
