import { useStore } from 'zustand';

import { useStores } from './useAppContext';
import type { RidingWarning } from '../services/rides/warningDetector';
import { selectVisibleWarning } from '../stores/warningStore';

export function useRidingWarning(): RidingWarning | null {
  return useStore(useStores().warningStore, selectVisibleWarning);
}
