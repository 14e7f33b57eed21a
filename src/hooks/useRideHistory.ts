import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices, useStores } from './useAppContext';
import { createRideHistoryStore, type RideHistoryState } from '../stores/rideHistoryStore';

/** Reloads when the stored rides change, and on return to the foreground, as the date may have. */
export function useRideHistory(scooterId: string): RideHistoryState {
  const { appLifecycle } = useServices();
  const { ridesStore } = useStores();
  const revision = useStore(ridesStore, (state) => state.revision);
  const historyStore = useMemo(
    () => createRideHistoryStore(ridesStore.getState().queries, scooterId),
    [ridesStore, scooterId],
  );

  useEffect(() => {
    const { refreshHistory } = historyStore.getState();
    void refreshHistory();
    return appLifecycle.subscribe((isInForeground) => {
      if (isInForeground) void refreshHistory();
    });
  }, [appLifecycle, historyStore, revision]);

  return useStore(historyStore);
}
