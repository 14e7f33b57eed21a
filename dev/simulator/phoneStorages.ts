import type { Services } from '../../src/services/services';
import type { EnumerableKeyValueStorage } from '../../src/services/storage/keyValueStorage';

/** Separates simulated data from the real data of a development build on the same phone. */
export const DEV_KEY_PREFIX = 'dev/';

function createPrefixedStorage(
  storage: EnumerableKeyValueStorage,
  prefix: string,
): EnumerableKeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

/** `secureStorage` is not encrypted: it holds only the codes of simulated scooters. */
export function createPhoneStorages(
  storage: EnumerableKeyValueStorage,
): Pick<Services, 'keyValueStorage' | 'secureStorage'> {
  return {
    keyValueStorage: createPrefixedStorage(storage, `${DEV_KEY_PREFIX}app/`),
    secureStorage: createPrefixedStorage(storage, `${DEV_KEY_PREFIX}secure/`),
  };
}
