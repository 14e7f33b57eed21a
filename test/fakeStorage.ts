import type { EnumerableKeyValueStorage } from '../src/services/storage/keyValueStorage';

export interface FakeStorage extends EnumerableKeyValueStorage {
  readonly entries: Map<string, string>;
  /** While set, `getItem` and `getAllKeys` reject. */
  setReadFailure(isFailing: boolean): void;
  /** While set, `setItem` and `removeItem` reject and change nothing. */
  setWriteFailure(isFailing: boolean): void;
}

export function createFakeStorage(): FakeStorage {
  const entries = new Map<string, string>();
  const failures = { read: false, write: false };

  function throwIfFailing(operation: keyof typeof failures): void {
    if (failures[operation]) throw new Error(`Simulated storage ${operation} failure`);
  }

  return {
    entries,
    async getItem(key) {
      throwIfFailing('read');
      return entries.get(key) ?? null;
    },
    async getAllKeys() {
      throwIfFailing('read');
      return [...entries.keys()];
    },
    async setItem(key, value) {
      throwIfFailing('write');
      entries.set(key, value);
    },
    async removeItem(key) {
      throwIfFailing('write');
      entries.delete(key);
    },
    setReadFailure(isFailing) {
      failures.read = isFailing;
    },
    setWriteFailure(isFailing) {
      failures.write = isFailing;
    },
  };
}
