import '../../test/native/installNativeModules';

import { createSecureStorage } from './secureStorage';
import { phone } from '../../test/native/fakeModules/phoneState';
import { resetPhone, waitForResult } from '../../test/native/nativeHarness';

let storage;

beforeEach(() => {
  resetPhone();
  storage = createSecureStorage();
});

test.each(['codes/C4:DE:E2:10:7F:21', '', 'Roller 🛴'])('accepts the key %j', async (key) => {
  await waitForResult(storage.setItem(key, '012345'));

  expect(await waitForResult(storage.getItem(key))).toBe('012345');
});

test('stores keys that differ only in escaped characters separately', async () => {
  const keys = ['a:b', 'a/b', 'a_b', 'a_003ab', 'ab'];

  await waitForResult(Promise.all(keys.map((key) => storage.setItem(key, key))));

  expect(phone.keychain.size).toBe(keys.length);
});

test('restricts a value to this device while it is unlocked', async () => {
  await waitForResult(storage.setItem('code', '012345'));

  expect([...phone.keychain.values()]).toEqual([
    { value: '012345', accessibility: 'whenUnlockedThisDeviceOnly' },
  ]);
});

test('applies overlapping operations in the order of their calls', async () => {
  await waitForResult(Promise.all([storage.setItem('code', '012345'), storage.removeItem('code')]));

  expect(phone.keychain.size).toBe(0);
});

test('continues after a rejected operation', async () => {
  await expect(waitForResult(storage.setItem('code', null))).rejects.toThrow('Invalid value');

  await waitForResult(storage.setItem('code', '012345'));

  expect(phone.keychain.size).toBe(1);
});
