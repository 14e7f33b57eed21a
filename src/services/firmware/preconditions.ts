import type { Precondition } from '../../types/firmware';
import type { Telemetry } from '../../types/scooter';
import type { PhoneBattery } from '../phone';

const MIN_SCOOTER_BATTERY_PCT = 50;
const MIN_PHONE_BATTERY_PCT = 20;

// `standstill` precedes `lock`, because a moving scooter cannot be locked.
const PRECONDITIONS: readonly Precondition[] = [
  'connection',
  'scooterBattery',
  'phoneBattery',
  'standstill',
  'lock',
];

/** `unknown` never blocks an update. */
export type PreconditionStatus = 'met' | 'unmet' | 'unknown';

export type PreconditionStatuses = Record<Precondition, PreconditionStatus>;

function getStatus(isMet: boolean | null): PreconditionStatus {
  if (isMet === null) return 'unknown';
  return isMet ? 'met' : 'unmet';
}

/** `telemetry` is `null` unless it is live; `phoneBatteryPct`, if the phone reports no level. */
export function evaluatePreconditions(
  telemetry: Pick<Telemetry, 'batteryPct' | 'speedKmh' | 'locked'> | null,
  phoneBatteryPct: number | null,
): PreconditionStatuses {
  return {
    connection: getStatus(telemetry !== null),
    scooterBattery: getStatus(telemetry && telemetry.batteryPct >= MIN_SCOOTER_BATTERY_PCT),
    standstill: getStatus(telemetry && telemetry.speedKmh === 0),
    lock: getStatus(telemetry && telemetry.locked),
    phoneBattery: getStatus(
      phoneBatteryPct === null ? null : phoneBatteryPct >= MIN_PHONE_BATTERY_PCT,
    ),
  };
}

export function findUnmetPrecondition(statuses: PreconditionStatuses): Precondition | null {
  return PRECONDITIONS.find((precondition) => statuses[precondition] === 'unmet') ?? null;
}

/** A level that cannot be read counts as not reported. */
export function readPhoneBatteryPct(phoneBattery: PhoneBattery): Promise<number | null> {
  return phoneBattery.getBatteryPct().catch(() => null);
}
