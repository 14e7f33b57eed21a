import type { SessionStateStore } from './sessionState';
import type { AuthAttempts } from '../../types/scooter';
import type { AppStorage } from '../storage/appStorage';

const FAILURES_PER_LOCKOUT = 5;
const FIRST_LOCKOUT_MS = 60_000;
const MAX_LOCKOUT_MS = 15 * 60_000;

/** The duration of the most recent lockout that `failureCount` wrong codes have caused. */
function getLockoutDurationMs(failureCount: number): number {
  const lockoutCount = Math.floor(failureCount / FAILURES_PER_LOCKOUT);
  return Math.min(FIRST_LOCKOUT_MS * 2 ** (lockoutCount - 1), MAX_LOCKOUT_MS);
}

export function getRemainingAttemptCount({ failures }: AuthAttempts): number {
  return FAILURES_PER_LOCKOUT - (failures % FAILURES_PER_LOCKOUT);
}

/** Counts the wrong codes that the rider types for one scooter. */
export class Lockout {
  constructor(
    private readonly store: SessionStateStore,
    private readonly storage: AppStorage,
  ) {}

  /** If the clock was set back beyond the start of the lockout, the lockout starts again. */
  getRemainingMs(): number {
    const { failures, lockedUntil } = this.store.getState().authAttempts;
    if (lockedUntil === null) return 0;

    const durationMs = getLockoutDurationMs(failures);
    const remainingMs = lockedUntil - Date.now();
    if (remainingMs <= durationMs) return Math.max(remainingMs, 0);

    this.saveAttempts(failures, Date.now() + durationMs);
    return durationMs;
  }

  recordFailure(): void {
    const failures = this.store.getState().authAttempts.failures + 1;
    const startsLockout = failures % FAILURES_PER_LOCKOUT === 0;
    this.saveAttempts(failures, startsLockout ? Date.now() + getLockoutDurationMs(failures) : null);
  }

  resetFailures(): void {
    const { scooterId } = this.store.getState().authAttempts;
    this.store.setState({ authAttempts: { scooterId, failures: 0, lockedUntil: null } });
    this.storage.authAttempts.deleteRecord(scooterId).catch(this.storage.reportFailure);
  }

  private saveAttempts(failures: number, lockedUntil: AuthAttempts['lockedUntil']): void {
    const authAttempts = { ...this.store.getState().authAttempts, failures, lockedUntil };
    this.store.setState({ authAttempts });
    this.storage.authAttempts
      .writeRecord(authAttempts.scooterId, authAttempts)
      .catch(this.storage.reportFailure);
  }
}
