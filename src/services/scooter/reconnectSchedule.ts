const RECONNECT_INTERVAL_MS = 3_000;
const RECONNECT_WINDOW_MS = 2 * 60_000;

/** Decides when the next connection attempt starts, and when attempts stop. */
export class ReconnectSchedule {
  private deadline = 0;
  private lastAttemptAt = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  restartWindow(): void {
    this.deadline = Date.now() + RECONNECT_WINDOW_MS;
  }

  get isWindowOpen(): boolean {
    return this.deadline !== 0;
  }

  recordAttemptStart(): void {
    this.lastAttemptAt = Date.now();
  }

  /** Returns false, and schedules nothing, if the attempt would start after the window. */
  scheduleAttempt(startAttempt: () => void): boolean {
    const elapsedMs = Math.abs(Date.now() - this.lastAttemptAt);
    const delayMs = Math.max(RECONNECT_INTERVAL_MS - elapsedMs, 0);
    if (Date.now() + delayMs >= this.deadline) return false;

    // An attempt that is due starts without a timer, which Android would pause in the background.
    if (delayMs === 0) startAttempt();
    else this.timer = setTimeout(startAttempt, delayMs);
    return true;
  }

  cancelAttempts(): void {
    clearTimeout(this.timer);
    this.deadline = 0;
  }
}
