import type { ActionErrorCode } from './actionResult';
import type { SessionState } from './sessionState';
import type { Telemetry, Timestamp } from '../../types/scooter';

export const MAX_TELEMETRY_AGE_MS = 5_000;
const MAX_LOCK_SPEED_KMH = 3;
const MAX_BOARD_TEMP_C = 70;
const MAX_ACKNOWLEDGEMENT_AGE_MS = 60_000;

/** A clock that was set back also makes `timestamp` count as old. */
function isRecent(timestamp: Timestamp, maxAgeMs: number): boolean {
  return Math.abs(Date.now() - timestamp) <= maxAgeMs;
}

/** Also compares timestamps, because Android pauses the timer behind `isTelemetryLive`. */
export function getFreshTelemetry(state: SessionState): Telemetry | null {
  const { telemetry, isTelemetryLive } = state;
  const isFresh = telemetry && isTelemetryLive && isRecent(telemetry.ts, MAX_TELEMETRY_AGE_MS);
  return isFresh ? telemetry : null;
}

export function getLockRefusal(speedKmh: number, isConfirmed: boolean): ActionErrorCode | null {
  if (speedKmh > MAX_LOCK_SPEED_KMH) return 'MOVING';
  if (speedKmh > 0 && !isConfirmed) return 'CONFIRMATION_REQUIRED';
  return null;
}

export function isAcknowledgementFresh(acknowledgedAt: Timestamp | null): boolean {
  return acknowledgedAt !== null && isRecent(acknowledgedAt, MAX_ACKNOWLEDGEMENT_AGE_MS);
}

export function isBoardOverheated(boardTempC: number): boolean {
  return boardTempC > MAX_BOARD_TEMP_C;
}
