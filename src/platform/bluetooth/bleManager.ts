import { BleManager } from 'react-native-ble-plx';

/**
 * The constructor returns the library's shared instance. Its first call shows the permission
 * prompt on iOS, so it must not run at import.
 */
export function getBleManager(): BleManager {
  return new BleManager();
}
