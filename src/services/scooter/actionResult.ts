import type { ScooterErrorCode } from './commands';
import type { TransportErrorCode } from './scooterConnection';

/** The app refused the action, and sent nothing. */
type RefusalCode =
  | 'ACKNOWLEDGEMENT_REQUIRED'
  | 'ALREADY_PENDING'
  | 'CONFIRMATION_REQUIRED'
  | 'LOCKED_OUT'
  | 'NOT_CONNECTED'
  | 'STALE_TELEMETRY'
  | 'STORAGE_FAILED'
  | 'UPDATE_IN_PROGRESS';

export type ActionErrorCode = ScooterErrorCode | TransportErrorCode | RefusalCode;

/** The outcome of something that the rider asked for. */
export type ActionResult = { ok: true } | { ok: false; err: ActionErrorCode };

/** True if the scooter may have executed the command although the action failed. */
export function isOutcomeUnknown(err: ActionErrorCode): err is TransportErrorCode {
  return err === 'TIMEOUT' || err === 'INVALID_REPLY' || err === 'DISCONNECTED';
}
