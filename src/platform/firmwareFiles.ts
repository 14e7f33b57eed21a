import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FirmwareFiles } from '../services/firmware/firmwareFiles';

// The system may purge the cache directory, and an image must stay installable offline.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'firmware');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export function createFirmwareFiles(): FirmwareFiles {
  return {
    async downloadFile(url, fileName, { signal, onProgress }) {
      getDirectory().create({ idempotent: true });
      await File.downloadFileAsync(url, getFile(fileName), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },

    async readFile(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.bytes() : null;
    },

    async moveFile(sourceName, destinationName) {
      await getFile(sourceName).move(getFile(destinationName), { overwrite: true });
    },

    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },

    async computeSha256(bytes) {
      const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
      return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}
