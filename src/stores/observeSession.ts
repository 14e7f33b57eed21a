import type { SessionStore } from './sessionStore';
import type { ScooterSession } from '../services/scooter/scooterSession';
import type { Unsubscribe } from '../types/subscription';

/** Calls `attach` for the current and each later session, and its result when that session ends. */
export function observeSession(
  sessionStore: SessionStore,
  attach: (session: ScooterSession) => Unsubscribe,
): Unsubscribe {
  let detach: Unsubscribe | null = null;

  function switchSession(session: ScooterSession | null): void {
    detach?.();
    detach = session && attach(session);
  }

  switchSession(sessionStore.getState().session);
  const unsubscribe = sessionStore.subscribe(({ session }, previousState) => {
    if (session !== previousState.session) switchSession(session);
  });
  return () => {
    unsubscribe();
    switchSession(null);
  };
}
