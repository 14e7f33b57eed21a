import './installNativeModules';

import { BleManager } from 'react-native-ble-plx';

import { resetBleStack } from './fakeModules/blePlx';
import { IS_ANDROID, type PhoneState, resetPhoneState } from './fakeModules/phoneState';
import { createBleAdapter } from '../../src/platform/bluetooth/bleAdapter';
import { createBleScooterLink } from '../../src/platform/bluetooth/bleScooterLink';
import type { ScooterLink } from '../../src/services/scooter/scooterLink';
import { FakeScooter, type FakeScooterOptions } from '../fakeScooter/FakeScooter';

/** Long enough for any sequence of native calls, and shorter than one telemetry interval. */
const SETTLE_DURATION_MS = 200;

/** The ID has the format of the platform under test. */
export function createScooter({ serial = '7F21', ...options }: FakeScooterOptions = {}) {
  const id = IS_ANDROID ? undefined : `5B1E0C7A-93D4-4F6B-8A21-6C0D3E9A${serial}`;
  return new FakeScooter({ id, serial, ...options });
}

export function resetPhone(overrides: Partial<PhoneState> = {}) {
  BleManager.sharedInstance = null;
  jest.clearAllTimers();
  resetBleStack();
  resetPhoneState(overrides);
}

export function createNativeLink(overrides: Partial<PhoneState>) {
  resetPhone(overrides);
  return createBleScooterLink(createBleAdapter());
}

export function flushNativeCalls() {
  return jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
}

/** Advances the fake timers, and rejects if `promise` is still pending afterwards. */
export async function waitForResult<T>(promise: Promise<T>) {
  promise.catch(() => {});
  await flushNativeCalls();
  return Promise.race([promise, Promise.reject(new Error('Expected the promise to be settled'))]);
}

export function startScan(link: ScooterLink) {
  const listener = { onAdvertisement: jest.fn(), onError: jest.fn() };
  return { ...listener, stopScan: link.scan(listener) };
}

export function startConnect(link: ScooterLink, scooter: FakeScooter) {
  const controller = new AbortController();
  const onDisconnect = jest.fn();
  const attempt = link.connect(scooter.id, { signal: controller.signal, onDisconnect });
  attempt.catch(() => {});
  return { attempt, controller, onDisconnect };
}

export async function openConnection(link: ScooterLink, scooter: FakeScooter) {
  const { attempt, ...controls } = startConnect(link, scooter);
  return { connection: await waitForResult(attempt), ...controls };
}
