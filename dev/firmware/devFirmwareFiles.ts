import { fromByteArray, toByteArray } from 'base64-js';

import type { FetchFunction } from '../../src/services/api/apiClient';
import type { FirmwareFiles } from '../../src/services/firmware/firmwareFiles';
import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';
import { createFakeFirmwareFiles } from '../../test/firmware/fakeFirmwareFiles';
import { DEV_KEY_PREFIX } from '../simulator/phoneStorages';

// One image per premium model must fit a browser's storage quota of about 5 MB as base64.
const MAX_PERSISTED_BYTES = 1024 * 1024;

function getStorageKey(fileName: string): string {
  return `${DEV_KEY_PREFIX}files/${fileName}`;
}

/**
 * expo-file-system does nothing in a browser, so files are kept in memory. A completed download of
 * up to 1 MiB is also copied to `storage`, and survives a reload.
 */
export function createDevFirmwareFiles(
  fetch: FetchFunction,
  storage: KeyValueStorage,
): FirmwareFiles {
  const memoryFiles = createFakeFirmwareFiles(fetch);
  return {
    ...memoryFiles,
    async readFile(fileName) {
      const base64 = await storage.getItem(getStorageKey(fileName));
      return base64 === null ? memoryFiles.readFile(fileName) : toByteArray(base64).slice();
    },
    async moveFile(sourceName, destinationName) {
      await memoryFiles.moveFile(sourceName, destinationName);
      const bytes = await memoryFiles.readFile(destinationName);
      const key = getStorageKey(destinationName);
      if (!bytes || bytes.length > MAX_PERSISTED_BYTES) await storage.removeItem(key);
      else await storage.setItem(key, fromByteArray(bytes));
    },
    async deleteFile(fileName) {
      await memoryFiles.deleteFile(fileName);
      await storage.removeItem(getStorageKey(fileName));
    },
  };
}
