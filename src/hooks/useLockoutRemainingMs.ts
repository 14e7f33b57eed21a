import { useLayoutEffect, useState } from 'react';

import { useSession, useSessionState } from './useSession';

const REFRESH_INTERVAL_MS = 250;

/** The time until code entry is allowed again, rounded up to whole seconds; 0 if it is allowed. */
export function useLockoutRemainingMs(): number {
  const session = useSession();
  const lockedUntil = useSessionState((state) => state.authAttempts.lockedUntil);
  const [remainingMs, setRemainingMs] = useState(0);

  useLayoutEffect(() => {
    if (!session || lockedUntil === null) return;
    const refreshCountdown = (): void =>
      setRemainingMs(Math.ceil(session.getLockoutRemainingMs() / 1000) * 1000);
    refreshCountdown();
    const timer = setInterval(refreshCountdown, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, lockedUntil]);

  return lockedUntil === null ? 0 : remainingMs;
}
