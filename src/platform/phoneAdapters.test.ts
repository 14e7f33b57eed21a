import '../../test/native/installNativeModules';

import { AppState, Linking } from 'react-native';

import { createAppLifecycle } from './appLifecycle';
import { createHaptics } from './haptics';
import { createNetwork } from './network';
import { createOwnerAuthenticator } from './ownerAuthenticator';
import { createPhoneBattery } from './phoneBattery';
import { createSystemSettings } from './systemSettings';
import { createWakeLock } from './wakeLock';
import { IS_ANDROID, phone } from '../../test/native/fakeModules/phoneState';
import { flushNativeCalls, resetPhone, waitForResult } from '../../test/native/nativeHarness';

beforeEach(() => {
  jest.clearAllMocks();
  resetPhone();
});

describe('createAppLifecycle', () => {
  test('treats the inactive state as foreground', () => {
    AppState.currentState = 'active';
    const listener = jest.fn();
    createAppLifecycle().subscribe(listener);
    const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

    for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) {
      AppState.currentState = state;
      emitChange(state);
    }

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('createHaptics', () => {
  test.each(['success', 'warning', 'error'])('plays the %s notification', (feedback) => {
    createHaptics().playFeedback(feedback);

    expect(phone.hapticNotifications).toEqual([feedback]);
  });
});

describe('createNetwork', () => {
  test.each([true, false])('reports isConnected = %s without internet access', async (expected) => {
    phone.isNetworkConnected = expected;

    expect(await waitForResult(createNetwork().isConnected())).toBe(expected);
  });
});

describe('createOwnerAuthenticator', () => {
  test.each([
    ['authenticated', {}],
    ['rejected', { isOwnerPresent: false }],
    ['unavailable', { hasPasscode: false }],
  ])('resolves to %s for phone state %j', async (expectedResult, phoneState) => {
    resetPhone(phoneState);

    const authentication = createOwnerAuthenticator().authenticateOwner('Show code', 'Cancel');

    expect(await waitForResult(authentication)).toBe(expectedResult);
  });
});

describe('createPhoneBattery', () => {
  test.each([
    [0.2, 20],
    [0.19, 19],
    [0, 0],
    [-1, null],
  ])('maps the 32-bit level %d to %j', async (batteryLevel, expectedPct) => {
    phone.batteryLevel = batteryLevel;

    expect(await waitForResult(createPhoneBattery().getBatteryPct())).toBe(expectedPct);
  });
});

describe('createSystemSettings', () => {
  test.each(IS_ANDROID ? ['app'] : ['app', 'bluetooth'])("opens the app's page for %s", (page) => {
    createSystemSettings().openPage(page);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  if (IS_ANDROID) {
    test.each([
      ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
      ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ])('opens the %s page with its intent', (page, expectedAction) => {
      createSystemSettings().openPage(page);

      expect(Linking.sendIntent).toHaveBeenCalledWith(expectedAction);
    });
  }
});

describe('createWakeLock', () => {
  test('deactivates a lock that is released before its activation has finished', async () => {
    createWakeLock().acquire('ride')();
    await flushNativeCalls();

    expect(phone.keepAwakeTags.size).toBe(0);
  });

  test('keeps a lock that is acquired right after a release with the same tag', async () => {
    const wakeLock = createWakeLock();

    wakeLock.acquire('ride')();
    wakeLock.acquire('ride');
    await flushNativeCalls();

    expect(phone.keepAwakeTags.size).toBe(1);
  });
});
