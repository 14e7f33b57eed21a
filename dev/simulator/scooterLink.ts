import { createStore, type StoreApi } from 'zustand/vanilla';

import { LinkError, type ScooterLink } from '../../src/services/scooter/scooterLink';

export interface SimulatedScooterLink extends ScooterLink {
  faultStore: StoreApi<{ isScanFailing: boolean }>;
}

/** While `isScanFailing` is set, a new scan fails, as the sixth within 30 s does on Android. */
export function injectScanFault(link: ScooterLink): SimulatedScooterLink {
  const faultStore = createStore(() => ({ isScanFailing: false }));

  return {
    ...link,
    faultStore,
    scan(listener) {
      if (!faultStore.getState().isScanFailing) return link.scan(listener);
      const error = new LinkError('scanFailed', 'Simulated scan failure');
      const timer = setTimeout(() => listener.onError(error));
      return () => clearTimeout(timer);
    },
  };
}
