import { use } from 'react';

import { AppContext, type AppContextValue } from '../contexts/AppContext';
import type { Services } from '../services/services';
import type { AppStores } from '../stores/appStores';

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext is null: expected an AppProvider ancestor');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}
