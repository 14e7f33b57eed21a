import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { State } from 'react-native-ble-plx';

import { getBleManager } from './bleManager';
import type { BluetoothAdapter } from '../../services/scooter/bluetoothAdapter';

const ANDROID_12_API_LEVEL = 31;

function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function hasRuntimePermissions(): Promise<boolean> {
  const checks = getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission));
  return (await Promise.all(checks)).every(Boolean);
}

/** iOS reports `Unknown` while Core Bluetooth starts and while its permission prompt is open. */
function waitForKnownState(): Promise<State> {
  return new Promise((resolve, reject) => {
    function handleState(state: State): void {
      if (state === State.Unknown) return;
      subscription.remove();
      resolve(state);
    }

    const subscription = getBleManager().onStateChange(handleState);
    getBleManager().state().then(handleState, reject);
  });
}

export function createBleAdapter(): BluetoothAdapter {
  // Android reveals a permanent denial only in the result of a request.
  let isPermissionBlocked = false;

  return {
    async getStatus() {
      const state = await waitForKnownState();
      if (state === State.Unsupported) return 'unsupported';
      if (state === State.Unauthorized) return 'permissionBlocked';
      // On Android, `state` ignores permissions.
      if (!(await hasRuntimePermissions())) {
        return isPermissionBlocked ? 'permissionBlocked' : 'permissionDenied';
      }
      return state === State.PoweredOn ? 'ready' : 'poweredOff';
    },

    async requestPermission() {
      if (Platform.OS === 'android') {
        const results = await PermissionsAndroid.requestMultiple(getRuntimePermissions());
        isPermissionBlocked = Object.values(results).includes('never_ask_again');
      } else {
        await waitForKnownState();
      }
    },

    subscribe(onChange) {
      const subscription = getBleManager().onStateChange(() => onChange());
      return () => subscription.remove();
    },
  };
}
