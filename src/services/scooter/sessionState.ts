import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ConnectFailure } from './openConnection';
import type {
  AuthAttempts,
  DeviceInfo,
  LockState,
  RideSettings,
  ScooterSettings,
  Telemetry,
} from '../../types/scooter';

export type DisconnectReason =
  ConnectFailure | 'background' | 'bluetoothUnavailable' | 'requested' | 'suspended';

export type CodeRequiredReason = 'noCode' | 'savedCodeRejected' | 'codeChangeInterrupted';

export type ConnectionState =
  | { status: 'connecting' }
  | { status: 'reconnecting' }
  | { status: 'codeRequired'; reason: CodeRequiredReason }
  | { status: 'connected' }
  | { status: 'disconnected'; reason: DisconnectReason };

export type SettingName = keyof ScooterSettings;
export type SettingValues = { [Name in SettingName]: NonNullable<ScooterSettings[Name]> };

export interface SessionState {
  connection: ConnectionState;
  /** The latest frame, which stays after a disconnect. */
  telemetry: Telemetry | null;
  /** False once `telemetry` is stale or its connection has closed. */
  isTelemetryLive: boolean;
  /** From the latest frame; before the first frame, from storage. */
  lockState: LockState | null;
  isLockPending: boolean;
  deviceInfo: DeviceInfo | null;
  /** The values that the scooter confirmed; before the first connection, from storage. */
  settings: RideSettings | null;
  /** The values that the rider requested and the scooter has not answered yet. */
  pendingSettings: Partial<SettingValues>;
  authAttempts: AuthAttempts;
  usesFactoryCode: boolean;
  isCodeRemembered: boolean;
  /** Which code turned out to be valid after an interrupted code change. */
  recoveredCode: 'new' | 'old' | null;
  isUpdatingFirmware: boolean;
}

export type SessionStateStore = StoreApi<SessionState>;

export function createSessionStateStore(scooterId: string): SessionStateStore {
  return createStore<SessionState>(() => ({
    connection: { status: 'disconnected', reason: 'requested' },
    telemetry: null,
    isTelemetryLive: false,
    lockState: null,
    isLockPending: false,
    deviceInfo: null,
    settings: null,
    pendingSettings: {},
    authAttempts: { scooterId, failures: 0, lockedUntil: null },
    usesFactoryCode: false,
    isCodeRemembered: false,
    recoveredCode: null,
    isUpdatingFirmware: false,
  }));
}

/** True while the scooter is connected and its values are current. */
export function selectIsLive(state: SessionState): boolean {
  return state.connection.status === 'connected' && state.isTelemetryLive;
}
