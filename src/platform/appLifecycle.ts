import { AppState } from 'react-native';

import type { AppLifecycle } from '../services/phone';

function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground,
    subscribe(listener) {
      let wasInForeground = isInForeground();
      const subscription = AppState.addEventListener('change', () => {
        if (isInForeground() === wasInForeground) return;
        wasInForeground = !wasInForeground;
        listener(wasInForeground);
      });
      return () => subscription.remove();
    },
  };
}
