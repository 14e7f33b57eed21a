import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../services/phone';

export function createWakeLock(): WakeLock {
  let acquisitionCount = 0;
  return {
    acquire(tag) {
      // A release is asynchronous, so it must not share its tag with a later acquisition.
      acquisitionCount += 1;
      const uniqueTag = `${tag}-${acquisitionCount}`;
      // Both calls reject on Android while the app has no activity, and so no screen to keep on.
      const activation = activateKeepAwakeAsync(uniqueTag).catch(() => {});
      return () => {
        activation.then(() => deactivateKeepAwake(uniqueTag)).catch(() => {});
      };
    },
  };
}
