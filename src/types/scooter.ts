export const MODEL_CODES = ['standard', 'premiumA', 'premiumAPlus', 'premiumB'] as const;

export type ModelCode = (typeof MODEL_CODES)[number];

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export interface DeviceInfo {
  modelCode: ModelCode;
  firmwareVersion: string;
  batteryType: string;
  maxSpeedRange: { min: number; max: number };
}

export interface Scooter extends DeviceInfo {
  /** A MAC address on Android, a UUID on iOS. */
  id: string;
  nickname: string;
  lastConnectedAt: Timestamp;
}

export interface Telemetry {
  scooterId: string;
  /** The time at which the phone received the frame. */
  ts: Timestamp;
  batteryPct: number;
  speedKmh: number;
  voltageV: number;
  boardTempC: number;
  tripKm: number;
  totalKm: number;
  currentA: number;
  powerW: number;
  locked: boolean;
  zeroStart: boolean;
}

/** The settings that the scooter holds. A setting that it does not support is `null`. */
export interface ScooterSettings {
  maxSpeedKmh: number;
  throttleLevel: number | null;
  brakeLevel: number | null;
  indicatorSound: boolean | null;
  zeroStart: boolean | null;
}

export interface RideSettings extends ScooterSettings {
  scooterId: string;
  zeroStartAckAt: Timestamp | null;
}

export interface LockState {
  locked: boolean;
  confirmedAt: Timestamp;
}

export interface StoredCode {
  scooterId: string;
  code: string;
  /** The new code of a change that the scooter has not confirmed. */
  pendingCode: string | null;
  remember: boolean;
}

export interface AuthAttempts {
  scooterId: string;
  failures: number;
  lockedUntil: Timestamp | null;
}
