import type { SessionStateStore } from './sessionState';
import type { LockState } from '../../types/scooter';
import type { Unsubscribe } from '../../types/subscription';
import type { AppStorage } from '../storage/appStorage';

/** Bounds the error of the stored `confirmedAt` if the app is killed. */
const LOCK_STATE_SAVE_INTERVAL_MS = 30_000;

/** Fills `store` with what earlier sessions stored. A failed read counts as a missing record. */
export async function restoreSessionState(
  scooterId: string,
  store: SessionStateStore,
  storage: AppStorage,
): Promise<void> {
  const [settings, lockState, authAttempts] = await Promise.all([
    storage.rideSettings.readRecord(scooterId).catch(() => null),
    storage.lockStates.readRecord(scooterId).catch(() => null),
    storage.authAttempts.readRecord(scooterId).catch(() => null),
  ]);
  store.setState((state) => ({
    settings,
    lockState,
    authAttempts: authAttempts ?? state.authAttempts,
  }));
}

/** Stores the settings and the lock state that the scooter confirms. */
export function persistSessionState(
  scooterId: string,
  store: SessionStateStore,
  storage: AppStorage,
): Unsubscribe {
  let savedLockState: LockState | null = null;

  function isSaveDue({ locked, confirmedAt }: LockState): boolean {
    return (
      locked !== savedLockState?.locked ||
      Math.abs(confirmedAt - savedLockState.confirmedAt) >= LOCK_STATE_SAVE_INTERVAL_MS
    );
  }

  return store.subscribe((state, previousState) => {
    const { deviceInfo, settings, telemetry, lockState, isTelemetryLive } = state;

    // Without `deviceInfo` and `telemetry`, the values are the restored ones.
    if (deviceInfo && settings && settings !== previousState.settings) {
      storage.rideSettings.writeRecord(scooterId, settings).catch(storage.reportFailure);
    }
    const hasTelemetryEnded = previousState.isTelemetryLive && !isTelemetryLive;
    if (telemetry && lockState && (hasTelemetryEnded || isSaveDue(lockState))) {
      savedLockState = lockState;
      storage.lockStates.writeRecord(scooterId, lockState).catch(storage.reportFailure);
    }
  });
}
