import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStorage } from '../services/storage/keyValueStorage';

const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/**
 * A native key must match `/^[\w.-]+$/`, which a MAC address does not. The escape character `_`
 * is itself escaped, so different keys never collide.
 */
function encodeKey(key: string): string {
  const escapedKey = key.replace(
    /[^A-Za-z0-9.-]/g,
    (character) => `_${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return `voltdeck.${escapedKey}`;
}

/** On iOS, reads and writes reject while the phone is locked. */
export function createSecureStorage(): KeyValueStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Android runs reads and writes as coroutines, which have no guaranteed order.
  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    getItem: (key) => enqueueOperation(() => getItemAsync(encodeKey(key), OPTIONS)),
    setItem: (key, value) => enqueueOperation(() => setItemAsync(encodeKey(key), value, OPTIONS)),
    removeItem: (key) => enqueueOperation(() => deleteItemAsync(encodeKey(key), OPTIONS)),
  };
}
