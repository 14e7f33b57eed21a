import '../../../test/native/installNativeModules';

import { createBleAdapter } from './bleAdapter';
import { bleStack, setBluetoothOn } from '../../../test/native/fakeModules/blePlx';
import { PermissionsAndroid } from '../../../test/native/fakeModules/phoneModules';
import { IS_ANDROID, phone } from '../../../test/native/fakeModules/phoneState';
import { flushNativeCalls, resetPhone, waitForResult } from '../../../test/native/nativeHarness';

async function requestPermission(phoneState) {
  resetPhone({ permission: 'undetermined', ...phoneState });
  const adapter = createBleAdapter();
  await waitForResult(adapter.requestPermission());
  return adapter;
}

test('creates no native client before the first call', () => {
  resetPhone();

  createBleAdapter();

  expect(bleStack.radio.isClientCreated).toBe(false);
});

test.each([
  ['granted', 'ready'],
  // iOS never shows its prompt a second time.
  ['denied', IS_ANDROID ? 'permissionDenied' : 'permissionBlocked'],
  ['blocked', 'permissionBlocked'],
])('maps the answer %s to status %s', async (promptAnswer, expectedStatus) => {
  const adapter = await requestPermission({ promptAnswer });

  expect(await waitForResult(adapter.getStatus())).toBe(expectedStatus);
});

test('reports ready after a blocked permission is granted in the system settings', async () => {
  const adapter = await requestPermission({ promptAnswer: 'blocked' });

  phone.permission = 'granted';

  expect(await waitForResult(adapter.getStatus())).toBe('ready');
});

test('reports poweredOff while Bluetooth is disabled', async () => {
  const adapter = await requestPermission({ isBluetoothOn: false });

  expect(await waitForResult(adapter.getStatus())).toBe('poweredOff');
});

test('notifies a subscriber when Bluetooth is disabled', async () => {
  const adapter = await requestPermission({});
  const onChange = jest.fn();
  adapter.subscribe(onChange);

  setBluetoothOn(false);
  await flushNativeCalls();

  expect(onChange).toHaveBeenCalledTimes(1);
});

if (IS_ANDROID) {
  test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('on API level %d, requests %j', async (androidApiLevel, expectedNames) => {
    await requestPermission({ androidApiLevel });

    expect(PermissionsAndroid.requestMultiplePermissions).toHaveBeenLastCalledWith(
      expectedNames.map((name) => `android.permission.${name}`),
    );
  });
}
