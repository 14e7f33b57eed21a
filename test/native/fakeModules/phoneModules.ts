import { callNative, phone, postToJavaScript } from './phoneState';
import appConfig from '../../../app.config';

/** The system never grants a permission that its API level lacks or the manifest omits. */
function isGrantable(permission: string) {
  return phone.androidApiLevel >= 31
    ? /\.BLUETOOTH_(SCAN|CONNECT)$/.test(permission)
    : /\.ACCESS_(FINE|COARSE)_LOCATION$/.test(permission);
}

function getRequestResult(permission: string) {
  if (!isGrantable(permission) || phone.permission === 'blocked') return 'never_ask_again';
  return phone.permission === 'granted' ? 'granted' : 'denied';
}

export const PermissionsAndroid = {
  checkPermission: (permission: string) =>
    callNative(() => getRequestResult(permission) === 'granted'),
  requestMultiplePermissions: jest.fn((permissions: string[]) =>
    callNative(() => {
      if (phone.permission === 'undetermined' && permissions.some(isGrantable)) {
        phone.promptCount += 1;
        if (phone.promptAnswer !== 'denied') phone.permission = phone.promptAnswer;
      }
      return Object.fromEntries(permissions.map((name) => [name, getRequestResult(name)]));
    }),
  ),
};

type StorageCallback = (error: null, result?: unknown) => void;

function postResult(callback: StorageCallback, result?: unknown) {
  postToJavaScript(() => callback(null, result));
}

export const RNCAsyncStorage = {
  getAllKeys: (callback: StorageCallback) => postResult(callback, [...phone.asyncStorage.keys()]),
  multiGet(keys: string[], callback: StorageCallback) {
    const entries = keys.map((key) => [key, phone.asyncStorage.get(key) ?? null]);
    postResult(callback, entries);
  },
  multiSet(entries: [string, string][], callback: StorageCallback) {
    entries.forEach(([key, value]) => phone.asyncStorage.set(key, value));
    postResult(callback);
  },
  multiRemove(keys: string[], callback: StorageCallback) {
    keys.forEach((key) => phone.asyncStorage.delete(key));
    postResult(callback);
  },
};

/** The JavaScript of each package stays real, including expo-secure-store's key validation. */
export const EXPO_MODULES = {
  ExponentConstants: { executionEnvironment: 'bare', manifest: JSON.stringify(appConfig) },
  ExpoSecureStore: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    getValueWithKeyAsync: (key: string) => callNative(() => phone.keychain.get(key)?.value ?? null),
    // A write takes effect later than a read or a delete that is called at the same time.
    async setValueWithKeyAsync(
      value: string,
      key: string,
      { keychainAccessible = 'whenUnlocked' },
    ) {
      await callNative(() => {});
      phone.keychain.set(key, { value, accessibility: keychainAccessible });
    },
    deleteValueWithKeyAsync: (key: string) => callNative(() => phone.keychain.delete(key)),
  },
  ExpoBattery: {
    getBatteryLevelAsync: () => callNative(() => Math.fround(phone.batteryLevel)),
  },
  ExpoNetwork: {
    // A LAN without internet access.
    getNetworkStateAsync: () =>
      callNative(() => ({ isConnected: phone.isNetworkConnected, isInternetReachable: false })),
  },
  ExpoKeepAwake: {
    activate: (tag: string) => callNative(() => phone.keepAwakeTags.add(tag)),
    deactivate: (tag: string) => callNative(() => phone.keepAwakeTags.delete(tag)),
  },
  ExpoHaptics: {
    notificationAsync: (type: string) => callNative(() => phone.hapticNotifications.push(type)),
  },
  ExpoLocalAuthentication: {
    getEnrolledLevelAsync: () => callNative(() => (phone.hasPasscode ? 1 : 0)),
    authenticateAsync: () =>
      callNative(() => ({ success: phone.hasPasscode && phone.isOwnerPresent })),
  },
};
