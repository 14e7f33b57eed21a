import { useStore } from 'zustand';

import { useStores } from './useAppContext';
import type { ScooterSession } from '../services/scooter/scooterSession';
import { createSessionStateStore, type SessionState } from '../services/scooter/sessionState';
import type { Scooter } from '../types/scooter';

const EMPTY_SESSION_STORE = createSessionStateStore('');

export function useSession(): ScooterSession | null {
  return useStore(useStores().sessionStore, (state) => state.session);
}

/** Re-renders only when the selected value changes. Without a session, the state is the initial one. */
export function useSessionState<T>(selector: (state: SessionState) => T): T {
  return useStore(useSession()?.store ?? EMPTY_SESSION_STORE, selector);
}

/** The saved scooter that the Dashboard shows, connected or not. */
export function useActiveScooter(): Scooter | null {
  const { sessionStore, savedScootersStore } = useStores();
  const scooterId = useStore(sessionStore, ({ session, isProvisional }) =>
    isProvisional ? undefined : session?.scooterId,
  );
  return useStore(
    savedScootersStore,
    ({ scooters }) => scooters.find((scooter) => scooter.id === scooterId) ?? null,
  );
}
