import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '../services/phone';

const ANDROID_INTENT_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createSystemSettings(): SystemSettings {
  return {
    openPage(page) {
      // iOS has a public URL for the app's own settings page only.
      if (page === 'app' || Platform.OS !== 'android') void Linking.openSettings();
      else void Linking.sendIntent(ANDROID_INTENT_ACTIONS[page]);
    },
  };
}
