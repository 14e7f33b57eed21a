import { useStore } from 'zustand';

import { useStores } from './useAppContext';
import type { PreferencesState } from '../stores/preferencesStore';

export function usePreferences(): PreferencesState {
  return useStore(useStores().preferencesStore);
}
