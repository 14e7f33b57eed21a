import { createStore, type StoreApi } from 'zustand/vanilla';

import { observeSession } from './observeSession';
import type { SessionStore } from './sessionStore';
import { createWarningDetector, type RidingWarning } from '../services/rides/warningDetector';
import type { Services } from '../services/services';

export interface WarningState {
  /** The most urgent warning comes first. */
  activeWarnings: RidingWarning[];
  dismissedWarnings: RidingWarning[];
  dismissWarning(warning: RidingWarning): void;
  dispose(): void;
}

export type WarningStore = StoreApi<WarningState>;

export function selectVisibleWarning(state: WarningState): RidingWarning | null {
  const { activeWarnings, dismissedWarnings } = state;
  const warning = activeWarnings.find((candidate) => !dismissedWarnings.includes(candidate));
  const isSuperseded = warning === 'batteryLow' && activeWarnings.includes('batteryCritical');
  return warning && !isSuperseded ? warning : null;
}

/** Ignores frames in the background, so a warning from that time appears when the app is opened. */
export function createWarningStore(
  { appLifecycle, haptics }: Pick<Services, 'appLifecycle' | 'haptics'>,
  sessionStore: SessionStore,
): WarningStore {
  const store = createStore<WarningState>((set, get) => ({
    activeWarnings: [],
    dismissedWarnings: [],
    dismissWarning: (warning) => set({ dismissedWarnings: [...get().dismissedWarnings, warning] }),
    dispose: () => stopObserving(),
  }));

  function setActiveWarnings(warnings: RidingWarning[]): void {
    const { activeWarnings, dismissedWarnings } = store.getState();
    const hasNewWarning = warnings.some((warning) => !activeWarnings.includes(warning));
    if (!hasNewWarning && warnings.length === activeWarnings.length) return;

    if (hasNewWarning) haptics.playFeedback('warning');
    store.setState({
      activeWarnings: warnings,
      dismissedWarnings: dismissedWarnings.filter((warning) => warnings.includes(warning)),
    });
  }

  const stopObserving = observeSession(sessionStore, (session) => {
    const detectWarnings = createWarningDetector();
    const unsubscribe = session.store.subscribe(({ telemetry }, previousState) => {
      if (telemetry && telemetry !== previousState.telemetry && appLifecycle.isInForeground()) {
        setActiveWarnings(detectWarnings(telemetry));
      }
    });
    return () => {
      unsubscribe();
      setActiveWarnings([]);
    };
  });

  return store;
}
