import { DeviceEventEmitter, Platform } from 'react-native';
import type { Database } from 'sql.js';

import type { FakeScooter } from '../../fakeScooter/FakeScooter';
import { FakeServer } from '../../firmware/FakeServer';

export const IS_ANDROID = Platform.OS === 'android';

function createPhoneState() {
  return {
    scooters: [] as FakeScooter[],
    androidApiLevel: 34,
    isBluetoothOn: true,
    isLocationOn: true,
    permission: 'granted' as 'granted' | 'undetermined' | 'blocked',
    /** The rider's answer to the prompt, which appears while `permission` is undetermined. */
    promptAnswer: 'granted' as 'granted' | 'denied' | 'blocked',
    promptCount: 0,
    batteryLevel: 0.8,
    isNetworkConnected: true,
    server: new FakeServer(),
    /** While set, a response's headers arrive but its body does not. */
    isResponseBodyStalled: false,
    hasPasscode: true,
    isOwnerPresent: true,
    asyncStorage: new Map<string, string>(),
    keychain: new Map<string, { value: string; accessibility: string }>(),
    databases: new Map<string, Database>(),
    keepAwakeTags: new Set<string>(),
    hapticNotifications: [] as string[],
  };
}

export type PhoneState = ReturnType<typeof createPhoneState>;

/** Shared by all fake native modules, which the libraries capture once, at import. */
export const phone = createPhoneState();

export function resetPhoneState(overrides: Partial<PhoneState>) {
  Object.assign(phone, createPhoneState(), overrides);
}

/** Results and events reach JavaScript in order, and later than the call that caused them. */
export function postToJavaScript(callback: () => void) {
  setTimeout(callback, 1);
}

export function emitNativeEvent(eventName: string, payload: unknown) {
  postToJavaScript(() => DeviceEventEmitter.emit(eventName, payload));
}

export interface NativePromise {
  resolve(value?: unknown): void;
  reject(error: unknown): void;
}

export function createNativePromise(executor: (promise: NativePromise) => void) {
  return new Promise((resolve, reject) => {
    const promise: NativePromise = {
      resolve: (value) => postToJavaScript(() => resolve(value)),
      reject: (error) => postToJavaScript(() => reject(error)),
    };
    try {
      executor(promise);
    } catch (error) {
      promise.reject(error);
    }
  });
}

/** Runs `method` at once, and posts its result or exception to JavaScript. */
export function callNative(method: () => unknown) {
  return createNativePromise(({ resolve }) => resolve(method()));
}
