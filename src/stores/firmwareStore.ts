import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SavedScootersStore } from './savedScootersStore';
import type { SessionStore } from './sessionStore';
import {
  evaluatePreconditions,
  findUnmetPrecondition,
  readPhoneBatteryPct,
} from '../services/firmware/preconditions';
import {
  checkLatestRelease,
  getOfferedRelease,
  type ReleaseCheck,
} from '../services/firmware/releaseCheck';
import { createReleaseRepository } from '../services/firmware/releaseRepository';
import { createJob, isJobRunning, runUpdateJob } from '../services/firmware/updateJob';
import { getFreshTelemetry } from '../services/scooter/safetyRules';
import type { SessionState } from '../services/scooter/sessionState';
import type { Services } from '../services/services';
import type { FirmwareJob } from '../types/firmware';
import type { Scooter } from '../types/scooter';
import type { Unsubscribe } from '../types/subscription';
import { waitForState } from '../utils/waitForState';

const PHONE_BATTERY_POLL_INTERVAL_MS = 2000;
const RETRY_CONNECT_TIMEOUT_MS = 10_000;

function hasConnectAttemptEnded({ connection }: SessionState): boolean {
  return connection.status !== 'connecting' && connection.status !== 'reconnecting';
}

export interface FirmwareState {
  /** `null` while the check is pending. */
  check: ReleaseCheck | null;
  /** `null` while idle. */
  job: FirmwareJob | null;
  phoneBatteryPct: number | null;
  /** True after `startUpdate` found an unmet precondition. */
  wasStartBlocked: boolean;
  /** Checks for an update, and keeps the state current until the returned function resets it. */
  startMonitoring(): Unsubscribe;
  checkForUpdate(): Promise<void>;
  /** Installs the offered release. Resolves when the job has ended. */
  startUpdate(): Promise<void>;
  /** Checks first, because the release may have been replaced or withdrawn since the failure. */
  retryUpdate(): Promise<void>;
}

export type FirmwareStore = StoreApi<FirmwareState>;

/** The update check and the update job of the selected scooter. */
export function createFirmwareStore(
  services: Services,
  sessionStore: SessionStore,
  savedScootersStore: SavedScootersStore,
): FirmwareStore {
  const repository = createReleaseRepository(services);

  return createStore<FirmwareState>((set, get) => {
    let latestCheck: Promise<ReleaseCheck> | null = null;

    function findScooter(): Scooter | undefined {
      const scooterId = sessionStore.getState().session?.scooterId;
      return savedScootersStore.getState().scooters.find(({ id }) => id === scooterId);
    }

    function updateJob(changes: Partial<FirmwareJob>): void {
      set(({ job }) => ({ job: job && { ...job, ...changes } }));
    }

    function resetState(): void {
      latestCheck = null;
      set(({ job }) => ({
        check: null,
        job: isJobRunning(job) ? job : null,
        wasStartBlocked: false,
      }));
    }

    /** A scooter that reconnects after the job has timed out reveals the actual outcome. */
    function resolveUnconfirmedJob(firmwareVersion: string): void {
      const { job } = get();
      if (job?.error !== 'unconfirmed') return;
      const isInstalled = firmwareVersion === job.targetVersion;
      updateJob(isInstalled ? { state: 'done', error: null } : { error: 'transferFailed' });
    }

    async function refreshPhoneBattery(): Promise<void> {
      set({ phoneBatteryPct: await readPhoneBatteryPct(services.phoneBattery) });
    }

    return {
      check: null,
      job: null,
      phoneBatteryPct: null,
      wasStartBlocked: false,

      startMonitoring() {
        void get().checkForUpdate();
        void refreshPhoneBattery();
        const timer = setInterval(refreshPhoneBattery, PHONE_BATTERY_POLL_INTERVAL_MS);
        const { session } = sessionStore.getState();
        const unsubscribeFromSession = session?.store.subscribe(({ connection, deviceInfo }) => {
          if (connection.status === 'connected' && deviceInfo) {
            resolveUnconfirmedJob(deviceInfo.firmwareVersion);
          }
        });
        // The release or the network may have changed while the app was in the background.
        const unsubscribeFromLifecycle = services.appLifecycle.subscribe((isInForeground) => {
          if (isInForeground && !get().job) void get().checkForUpdate();
        });
        return () => {
          clearInterval(timer);
          unsubscribeFromSession?.();
          unsubscribeFromLifecycle();
          resetState();
        };
      },

      async checkForUpdate() {
        const scooter = findScooter();
        if (!scooter || isJobRunning(get().job)) return;
        resetState();
        const pendingCheck = checkLatestRelease(services, repository, scooter.modelCode);
        latestCheck = pendingCheck;
        const check = await pendingCheck;
        if (latestCheck === pendingCheck) set({ check });
      },

      async startUpdate() {
        const { check, job, phoneBatteryPct } = get();
        const { session } = sessionStore.getState();
        const scooter = findScooter();
        const release = check && scooter && getOfferedRelease(check, scooter);
        if (!session || !release || isJobRunning(job)) return;

        const telemetry = getFreshTelemetry(session.store.getState());
        if (findUnmetPrecondition(evaluatePreconditions(telemetry, phoneBatteryPct))) {
          set({ wasStartBlocked: true });
          services.haptics.playFeedback('warning');
          return;
        }
        set({ job: createJob(session.scooterId, release), wasStartBlocked: false });
        await runUpdateJob({ services, session, repository, release, updateJob });
      },

      async retryUpdate() {
        const { session } = sessionStore.getState();
        if (!session) return;
        // The failed job may have used up the reconnection window.
        session.reconnect();
        await get().checkForUpdate();
        const { check } = get();
        await waitForState(session.store, hasConnectAttemptEnded, RETRY_CONNECT_TIMEOUT_MS);
        // Closing the screen resets `check`, which cancels the retry.
        if (get().check === check) await get().startUpdate();
      },
    };
  });
}
