import { computeSha256 } from './FakeServer';
import type { FetchFunction } from '../../src/services/api/apiClient';
import type { FirmwareFiles } from '../../src/services/firmware/firmwareFiles';

export interface FakeFirmwareFiles extends FirmwareFiles {
  readonly entries: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createFakeFirmwareFiles(fetch: FetchFunction): FakeFirmwareFiles {
  const entries: FakeFirmwareFiles['entries'] = new Map();
  return {
    entries,
    async downloadFile(url, fileName, { signal, onProgress }) {
      // As on Android, a failed download leaves a partial file.
      entries.set(fileName, new Uint8Array());
      const response = await fetch(new Request(url, { signal }));
      if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      entries.set(fileName, bytes);
      onProgress(bytes.length);
    },
    readFile: async (fileName) => entries.get(fileName)?.slice() ?? null,
    async moveFile(sourceName, destinationName) {
      const bytes = entries.get(sourceName);
      if (!bytes) throw new Error(`File ${sourceName} does not exist`);
      entries.delete(sourceName);
      entries.set(destinationName, bytes);
    },
    async deleteFile(fileName) {
      entries.delete(fileName);
    },
    computeSha256: async (bytes) => computeSha256(bytes),
  };
}
