import { useStore } from 'zustand';

import type { PreferencesState } from '../stores/preferencesStore';
import { useStores } from './useAppContext';

export function usePreferences(): PreferencesState {
  return useStore(useStores().preferencesStore);
}
