import { useStore } from 'zustand';

import type { RidingWarning } from '../services/rides/warningDetector';
import { selectVisibleWarning } from '../stores/warningStore';
import { useStores } from './useAppContext';

export function useRidingWarning(): RidingWarning | null {
  return useStore(useStores().warningStore, selectVisibleWarning);
}
