import { createContext, useEffect, useState, type ReactNode } from 'react';

import type { Services } from '../services/services';
import { createAppStores, type AppStores } from '../stores/appStores';

export interface AppContextValue {
  services: Services;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

interface AppProviderProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the stores have loaded. Until then the splash screen stays visible. */
export function AppProvider({ services, children }: AppProviderProps): ReactNode {
  const [value, setValue] = useState<AppContextValue | null>(null);

  useEffect(() => {
    const pendingStores = createAppStores(services);
    void pendingStores.then((stores) => setValue({ services, stores }));
    return () => void pendingStores.then((stores) => stores.dispose());
  }, [services]);

  return value && <AppContext value={value}>{children}</AppContext>;
}
