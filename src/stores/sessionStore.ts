import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothStore } from './bluetoothStore';
import type { SavedScootersStore } from './savedScootersStore';
import { MODEL_NAMES } from '../services/scooter/models';
import type { NearbyScooter } from '../services/scooter/scooterScan';
import { ScooterSession, type SessionDependencies } from '../services/scooter/scooterSession';
import type { ConnectionState } from '../services/scooter/sessionState';
import type { ModelCode, Scooter } from '../types/scooter';
import type { Unsubscribe } from '../types/subscription';

export interface SessionSelection {
  session: ScooterSession | null;
  /** The model of the scooter that `session` belongs to. */
  modelCode: ModelCode | null;
  /** True from a tap on a scan result until the first login. Scooter screens stay closed. */
  isProvisional: boolean;
  /** Makes one attempt and resolves to its outcome. */
  selectNearbyScooter(scooter: Omit<NearbyScooter, 'signalLevel'>): Promise<ConnectionState>;
  selectSavedScooter(scooter: Scooter): void;
  /** Selects the most recently connected scooter, if the phone remembers its code. */
  restoreLastSession(): Promise<void>;
  /** Ends an attempt that has not reached `connected`, such as one that waits for a code. */
  cancelLogin(): void;
  closeSession(): void;
}

export type SessionStore = StoreApi<SessionSelection>;

/** Holds the session of the selected scooter. At most one session exists at a time. */
export function createSessionStore(
  dependencies: SessionDependencies,
  bluetoothStore: BluetoothStore,
  savedScootersStore: SavedScootersStore,
): SessionStore {
  return createStore<SessionSelection>((set, get) => {
    let subscriptions: Unsubscribe[] = [];
    /** Whether the provisional session replaced another one, which a cancelled login restores. */
    let hasReplacedSession = false;

    function disposeSession(): void {
      get().session?.dispose();
      for (const unsubscribe of subscriptions) unsubscribe();
    }

    function openSession(
      { id, modelCode, nickname }: Pick<Scooter, 'id' | 'modelCode' | 'nickname'>,
      isProvisional: boolean,
    ): ScooterSession {
      if (!get().isProvisional) hasReplacedSession = get().session !== null;
      disposeSession();
      const session = new ScooterSession(id, dependencies);
      const updateBluetoothAvailability = (): void =>
        session.setBluetoothAvailable(bluetoothStore.getState().availability === 'ready');

      subscriptions = [
        bluetoothStore.subscribe(updateBluetoothAvailability),
        // Every login reads a new `deviceInfo`.
        session.store.subscribe(({ deviceInfo }, previousState) => {
          if (!deviceInfo || deviceInfo === previousState.deviceInfo) return;
          savedScootersStore.getState().recordConnection(id, deviceInfo, nickname);
          if (get().isProvisional) set({ isProvisional: false });
        }),
      ];
      updateBluetoothAvailability();
      set({ session, modelCode, isProvisional });
      return session;
    }

    function findSession(scooterId: string): ScooterSession | null {
      const { session, isProvisional } = get();
      return session?.scooterId === scooterId && !isProvisional ? session : null;
    }

    return {
      session: null,
      modelCode: null,
      isProvisional: false,

      async selectNearbyScooter({ id, modelCode, serial }) {
        const nickname = `${MODEL_NAMES[modelCode]} ${serial}`;
        const session = findSession(id) ?? openSession({ id, modelCode, nickname }, true);
        // A reconnection that is under way gives way to this attempt.
        if (!session.getConnection()) session.disconnect();
        await session.connectOnce();

        const { connection } = session.store.getState();
        const isStillProvisional = get().session === session && get().isProvisional;
        if (connection.status === 'disconnected' && isStillProvisional) get().cancelLogin();
        return connection;
      },

      selectSavedScooter(scooter) {
        (findSession(scooter.id) ?? openSession(scooter, false)).reconnect();
      },

      async restoreLastSession() {
        const [lastScooter] = savedScootersStore.getState().scooters;
        if (!lastScooter) return;
        const { codes } = dependencies.storage;
        const storedCode = await codes.readRecord(lastScooter.id).catch(() => null);
        if (storedCode && !get().session) get().selectSavedScooter(lastScooter);
      },

      cancelLogin() {
        const { session, isProvisional, closeSession, restoreLastSession } = get();
        if (isProvisional) {
          closeSession();
          if (hasReplacedSession) void restoreLastSession();
        } else if (session?.store.getState().connection.status === 'codeRequired') {
          session.disconnect();
        }
      },

      closeSession() {
        disposeSession();
        set({ session: null, modelCode: null, isProvisional: false });
      },
    };
  });
}
