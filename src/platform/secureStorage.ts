import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { createTaskQueue } from '../utils/taskQueue';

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
  // Android runs reads and writes as coroutines, which have no guaranteed order.
  const enqueueTask = createTaskQueue();
  return {
    getItem: (key) => enqueueTask(() => getItemAsync(encodeKey(key), OPTIONS)),
    setItem: (key, value) => enqueueTask(() => setItemAsync(encodeKey(key), value, OPTIONS)),
    removeItem: (key) => enqueueTask(() => deleteItemAsync(encodeKey(key), OPTIONS)),
  };
}
