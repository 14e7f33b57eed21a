import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RideQueries } from './ridesStore';
import type { WeekTotals } from '../services/rides/calendarDays';
import type { RideSummary } from '../services/rides/ride';
import { RIDE_PAGE_SIZE } from '../services/rides/rideRepository';
import { createTaskQueue } from '../utils/taskQueue';

type RideHistory =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'loaded'; weekTotals: WeekTotals; rides: RideSummary[]; hasMore: boolean };

export interface RideHistoryState {
  history: RideHistory;
  /** Reads the totals and all loaded pages again. */
  refreshHistory(): Promise<void>;
  loadNextPage(): Promise<void>;
}

/** The paginated ride list of one scooter. It lives as long as the screen that shows it. */
export function createRideHistoryStore(
  queries: RideQueries,
  scooterId: string,
): StoreApi<RideHistoryState> {
  const enqueueTask = createTaskQueue();

  return createStore<RideHistoryState>((set, get) => {
    function updateHistory(load: (history: RideHistory) => Promise<RideHistory>): Promise<void> {
      return enqueueTask(async () => {
        set({ history: await load(get().history).catch(() => ({ status: 'failed' as const })) });
      });
    }

    return {
      history: { status: 'loading' },

      refreshHistory: () =>
        updateHistory(async (history) => {
          const loadedCount = history.status === 'loaded' ? history.rides.length : 0;
          const limit = Math.max(RIDE_PAGE_SIZE, loadedCount);
          const [rides, weekTotals] = await Promise.all([
            queries.listRides(scooterId, limit),
            queries.getWeekTotals(scooterId, Date.now()),
          ]);
          return { status: 'loaded', weekTotals, rides, hasMore: rides.length === limit };
        }),

      loadNextPage: () =>
        updateHistory(async (history) => {
          if (history.status !== 'loaded' || !history.hasMore) return history;
          const cursor = history.rides.at(-1)?.startedAt;
          const page = await queries.listRides(scooterId, RIDE_PAGE_SIZE, cursor);
          const rides = [...history.rides, ...page];
          return { ...history, rides, hasMore: page.length === RIDE_PAGE_SIZE };
        }),
    };
  });
}
