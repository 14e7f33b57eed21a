import { createStore, type StoreApi } from 'zustand/vanilla';

import { observeSession } from './observeSession';
import type { PreferencesStore } from './preferencesStore';
import type { SessionStore } from './sessionStore';
import { createRideRepository, type RideRepository } from '../services/rides/rideRepository';
import { RideTracker } from '../services/rides/rideTracker';
import type { ScooterSession } from '../services/scooter/scooterSession';
import type { Services } from '../services/services';
import type { Timestamp } from '../types/scooter';
import type { Unsubscribe } from '../types/subscription';

export type RideQueries = Pick<RideRepository, 'listRides' | 'getWeekTotals' | 'getRide'>;

export class RideDeletionError extends Error {}

/** The deletions reject when the database fails. */
export interface RidesState {
  /** The selected scooter's range; `unknown` until its first frame. */
  rangeKm: number | 'learning' | 'unknown';
  /** Increases whenever the stored rides change. */
  revision: number;
  /** True from a failed checkpoint until the next successful one. */
  hasSaveFailed: boolean;
  queries: RideQueries;
  deleteRide(scooterId: string, startedAt: Timestamp): Promise<void>;
  deleteAllRides(scooterId: string): Promise<void>;
  /** The session of `scooterId` must be closed, or its next frame would store data again. */
  deleteScooterData(scooterId: string): Promise<void>;
  deleteDatabase(): Promise<void>;
  dispose(): void;
}

export type RidesStore = StoreApi<RidesState>;

/** Tracks the rides and the range of whichever scooter is selected. */
export function createRidesStore(
  { rideDatabase, appLifecycle }: Pick<Services, 'rideDatabase' | 'appLifecycle'>,
  sessionStore: SessionStore,
  preferencesStore: PreferencesStore,
  reportStorageFailure: () => void,
): RidesStore {
  const repository = createRideRepository(rideDatabase);
  let tracker: RideTracker | null = null;

  const store = createStore<RidesState>(() => ({
    rangeKm: 'unknown',
    revision: 0,
    hasSaveFailed: false,
    queries: repository,

    deleteRide(scooterId, startedAt) {
      findTracker(scooterId)?.discardRides((rideStartedAt) => rideStartedAt === startedAt);
      return repository.deleteRide(scooterId, startedAt).then(incrementRevision);
    },
    deleteAllRides(scooterId) {
      findTracker(scooterId)?.discardRides(() => true);
      return repository.deleteAllRides(scooterId).then(incrementRevision);
    },
    deleteScooterData: (scooterId) =>
      repository.deleteScooterData(scooterId).then(incrementRevision, (cause: unknown) => {
        throw new RideDeletionError(`deleteScooterData failed: ${String(cause)}`);
      }),
    deleteDatabase() {
      tracker?.discardRides(() => true);
      return repository.deleteDatabase().then(incrementRevision);
    },
    dispose() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  }));

  function findTracker(scooterId: string): RideTracker | null {
    return tracker?.scooterId === scooterId ? tracker : null;
  }

  function incrementRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function isRecordingEnabled(): boolean {
    return preferencesStore.getState().preferences.isRideRecordingEnabled;
  }

  function trackSession(session: ScooterSession): Unsubscribe {
    tracker = new RideTracker(session.scooterId, {
      repository,
      isRecordingEnabled,
      onRangeChange: (rangeKm) => store.setState({ rangeKm: rangeKm ?? 'learning' }),
      onSave(savedRideCount) {
        store.setState({ hasSaveFailed: false });
        if (savedRideCount > 0) incrementRevision();
      },
      onStorageFailure() {
        store.setState({ hasSaveFailed: true });
        reportStorageFailure();
      },
    });
    const unsubscribe = session.store.subscribe(({ telemetry, isTelemetryLive }, previousState) => {
      if (telemetry && telemetry !== previousState.telemetry) tracker?.handleFrame(telemetry);
      if (previousState.isTelemetryLive && !isTelemetryLive) tracker?.saveCheckpoint();
    });

    return () => {
      unsubscribe();
      tracker?.stop();
      tracker = null;
      store.setState({ rangeKm: 'unknown' });
    };
  }

  const subscriptions = [
    observeSession(sessionStore, trackSession),
    appLifecycle.subscribe((isInForeground) => {
      if (!isInForeground) tracker?.saveCheckpoint();
    }),
    // Distance that was ridden while recording was off must not become a distance-only entry.
    preferencesStore.subscribe((_, previousState) => {
      if (isRecordingEnabled() === previousState.preferences.isRideRecordingEnabled) return;
      tracker?.resetRecorder();
      repository.resetRecorders().catch(reportStorageFailure);
    }),
  ];

  return store;
}
