import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BluetoothStore } from './bluetoothStore';
import type { SavedScootersStore } from './savedScootersStore';
import { MODEL_NAMES } from '../services/scooter/models';
import type { NearbyScooter } from '../services/scooter/scooterScan';
import { ScooterSession, type SessionDependencies } from '../services/scooter/scooterSession';
import type { ConnectionState } from '../services/scooter/sessionState';
import type { ModelCode, Scooter } from '../types/scooter';

type ScooterIdentity = Pick<Scooter, 'id' | 'modelCode' | 'nickname'>;

interface OpenSession {
  session: ScooterSession;
  modelCode: ModelCode;
  close(): void;
}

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
  /** Ends a provisional session and returns to the previous one, or stops waiting for a code. */
  cancelLogin(): void;
  /** Closes the session of `scooterId`, or every session if it is omitted. */
  closeSession(scooterId?: string): void;
}

export type SessionStore = StoreApi<SessionSelection>;

/**
 * Holds the session of the selected scooter. While a provisional session exists, the previous one
 * is only disconnected, so that a cancelled login loses nothing.
 */
export function createSessionStore(
  dependencies: SessionDependencies,
  bluetoothStore: BluetoothStore,
  savedScootersStore: SavedScootersStore,
): SessionStore {
  return createStore<SessionSelection>((set) => {
    let selected: OpenSession | null = null;
    let provisional: OpenSession | null = null;

    function publishSelection(): void {
      const { session = null, modelCode = null } = provisional ?? selected ?? {};
      set({ session, modelCode, isProvisional: provisional !== null });
    }

    function openSession({ id, modelCode, nickname }: ScooterIdentity): OpenSession {
      const session = new ScooterSession(id, dependencies);
      const updateBluetoothAvailability = (): void =>
        session.setBluetoothAvailable(bluetoothStore.getState().availability === 'ready');

      updateBluetoothAvailability();
      const unsubscribeFromBluetooth = bluetoothStore.subscribe(updateBluetoothAvailability);
      const unsubscribeFromSession = session.store.subscribe((state, previousState) => {
        const isConnected = state.connection.status === 'connected';
        const wasConnected = previousState.connection.status === 'connected';
        if (!state.deviceInfo || isConnected === wasConnected) return;
        savedScootersStore.getState().recordConnection(id, state.deviceInfo, nickname);
        if (provisional?.session === session) confirmProvisionalSession();
      });

      return {
        session,
        modelCode,
        close() {
          unsubscribeFromBluetooth();
          unsubscribeFromSession();
          session.dispose();
        },
      };
    }

    function confirmProvisionalSession(): void {
      selected?.close();
      selected = provisional;
      provisional = null;
      publishSelection();
    }

    function closeProvisionalSession(): void {
      provisional?.close();
      provisional = null;
    }

    function cancelLogin(): void {
      if (provisional) {
        closeProvisionalSession();
        publishSelection();
        selected?.session.resume();
      } else if (selected?.session.store.getState().connection.status === 'codeRequired') {
        selected.session.disconnect();
      }
    }

    return {
      session: null,
      modelCode: null,
      isProvisional: false,
      cancelLogin,

      async selectNearbyScooter({ id, modelCode, serial }) {
        closeProvisionalSession();
        let session = selected?.session;
        if (session?.scooterId === id) {
          // Ends a reconnection that is under way, so that only this attempt runs.
          session.disconnect();
        } else {
          session?.suspend();
          provisional = openSession({
            id,
            modelCode,
            nickname: `${MODEL_NAMES[modelCode]} ${serial}`,
          });
          session = provisional.session;
        }
        publishSelection();
        await session.connectOnce();

        const { connection } = session.store.getState();
        if (connection.status === 'disconnected' && provisional?.session === session) cancelLogin();
        return connection;
      },

      selectSavedScooter(scooter) {
        closeProvisionalSession();
        if (selected?.session.scooterId !== scooter.id) {
          // Disconnecting first records when the previous scooter was last connected.
          selected?.session.disconnect();
          selected?.close();
          selected = openSession(scooter);
        }
        publishSelection();
        selected.session.reconnect();
      },

      async restoreLastSession() {
        const [lastScooter] = savedScootersStore.getState().scooters;
        const { codes } = dependencies.storage;
        if (!lastScooter || !(await codes.readRecord(lastScooter.id).catch(() => null))) return;
        selected = openSession(lastScooter);
        publishSelection();
        selected.session.reconnect();
      },

      closeSession(scooterId) {
        const isAffected = (candidate: OpenSession | null): boolean =>
          scooterId === undefined || candidate?.session.scooterId === scooterId;
        if (isAffected(selected)) {
          selected?.close();
          selected = null;
        }
        if (isAffected(provisional)) cancelLogin();
        publishSelection();
      },
    };
  });
}
