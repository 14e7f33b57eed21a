import type { Unsubscribe } from '../../types/subscription';

export type BluetoothStatus =
  | 'ready'
  | 'poweredOff'
  /** The system would show its permission prompt again. */
  | 'permissionDenied'
  /** Only the system settings can grant the permission. */
  | 'permissionBlocked'
  | 'unsupported';

/** The phone's Bluetooth radio. On iOS, the first call of any method shows the permission prompt. */
export interface BluetoothAdapter {
  getStatus(): Promise<BluetoothStatus>;
  /** Resolves when the rider has answered; `getStatus` then reports the result. */
  requestPermission(): Promise<void>;
  /** Calls `onChange` when the status may have changed. */
  subscribe(onChange: () => void): Unsubscribe;
}
