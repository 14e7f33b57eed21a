import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from './useAppContext';
import { useActiveScooter } from './useSession';
import type { Ride } from '../services/rides/ride';
import type { Timestamp } from '../types/scooter';

type RideResult = { status: 'loading' | 'missing' | 'failed' } | { status: 'loaded'; ride: Ride };

/** Reads one ride of the active scooter, and again whenever the stored rides change. */
export function useRide(startedAt: Timestamp): { result: RideResult; retryLoad: () => void } {
  const { ridesStore } = useStores();
  const scooterId = useActiveScooter()?.id;
  const revision = useStore(ridesStore, (state) => state.revision);
  const [result, setResult] = useState<RideResult>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (scooterId === undefined) return;
    let isCurrent = true;
    void ridesStore
      .getState()
      .queries.getRide(scooterId, startedAt)
      .then(
        (ride): RideResult => (ride ? { status: 'loaded', ride } : { status: 'missing' }),
        (): RideResult => ({ status: 'failed' }),
      )
      .then((next) => {
        if (!isCurrent) return;
        setResult((previous) => {
          // A ride that was just deleted stays visible during the screen's closing transition.
          const wasLoaded = previous.status === 'loaded' && previous.ride.startedAt === startedAt;
          return wasLoaded && next.status === 'missing' ? previous : next;
        });
      });
    return () => {
      isCurrent = false;
    };
  }, [ridesStore, scooterId, startedAt, revision, retryCount]);

  return { result, retryLoad: () => setRetryCount(retryCount + 1) };
}
