import { getBatteryLevelAsync } from 'expo-battery';

import type { PhoneBattery } from '../services/phone';

export function createPhoneBattery(): PhoneBattery {
  return {
    async getBatteryPct() {
      // A 32-bit fraction from 0 to 1, or -1 when the level is unknown.
      const level = await getBatteryLevelAsync();
      return level < 0 ? null : Math.round(level * 100);
    },
  };
}
