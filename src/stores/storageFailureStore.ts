import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '../types/scooter';

/** A full disk fails every periodic write, and the rider needs to hear of it only now and then. */
const MIN_REPORT_INTERVAL_MS = 5 * 60_000;

export interface StorageFailureState {
  reportedAt: Timestamp | null;
  reportFailure: () => void;
}

export type StorageFailureStore = StoreApi<StorageFailureState>;

export function createStorageFailureStore(): StorageFailureStore {
  return createStore<StorageFailureState>((set, get) => ({
    reportedAt: null,
    reportFailure() {
      const { reportedAt } = get();
      if (reportedAt === null || Math.abs(Date.now() - reportedAt) >= MIN_REPORT_INTERVAL_MS) {
        set({ reportedAt: Date.now() });
      }
    },
  }));
}
