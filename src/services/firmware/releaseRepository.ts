import { downloadWithLimits } from './download';
import type { DownloadError, FirmwareRelease } from '../../types/firmware';
import type { ModelCode } from '../../types/scooter';
import { releaseSchema } from '../api/releaseSchema';
import type { Services } from '../services';
import { createRecordStore } from '../storage/recordStore';

/** Holds at most one downloaded release per model. No method rejects. */
export interface ReleaseRepository {
  /** Resolves to `null` unless a release is stored and its image is intact. */
  findRelease(modelCode: ModelCode): Promise<FirmwareRelease | null>;
  /** Verifies size and SHA-256. Deletes an image that does not match, and resolves to `null`. */
  readImage(release: FirmwareRelease): Promise<Uint8Array | null>;
  /** Resolves to `null` when the verified image and `release` are stored. */
  downloadRelease(
    release: FirmwareRelease,
    onProgress: (receivedBytes: number) => void,
  ): Promise<DownloadError | null>;
  /** Replaces the stored version and notes, and keeps the image. */
  updateRelease(release: FirmwareRelease): Promise<void>;
  deleteRelease(modelCode: ModelCode): Promise<void>;
}

function getImageName(modelCode: ModelCode): string {
  return `${modelCode}.bin`;
}

export function createReleaseRepository({
  firmwareFiles: files,
  keyValueStorage,
}: Services): ReleaseRepository {
  const records = createRecordStore(keyValueStorage, 'firmwareReleases', releaseSchema);

  async function readVerifiedFile(
    fileName: string,
    { sizeBytes, sha256 }: FirmwareRelease,
  ): Promise<Uint8Array | null> {
    const bytes = await files.readFile(fileName);
    if (bytes?.length !== sizeBytes) return null;
    return (await files.computeSha256(bytes)) === sha256 ? bytes : null;
  }

  async function deleteRelease(modelCode: ModelCode): Promise<void> {
    // Either deletion suffices to keep the release from being offered.
    await Promise.allSettled([
      records.deleteRecord(modelCode),
      files.deleteFile(getImageName(modelCode)),
    ]);
  }

  async function readImage(release: FirmwareRelease): Promise<Uint8Array | null> {
    try {
      const image = await readVerifiedFile(getImageName(release.modelCode), release);
      if (!image) await deleteRelease(release.modelCode);
      return image;
    } catch {
      // A read error does not prove that the image is invalid, so it stays stored.
      return null;
    }
  }

  return {
    readImage,
    deleteRelease,

    async findRelease(modelCode) {
      const release = await records.readRecord(modelCode).catch(() => null);
      return release?.modelCode === modelCode && (await readImage(release)) ? release : null;
    },

    async downloadRelease(release, onProgress) {
      const temporaryName = `${release.modelCode}.part`;
      try {
        const error = await downloadWithLimits(files, release, temporaryName, onProgress);
        if (error) return error;
        if (!(await readVerifiedFile(temporaryName, release))) return 'invalidFile';
        await records.writeRecord(release.modelCode, release);
        await files.moveFile(temporaryName, getImageName(release.modelCode));
        return null;
      } catch {
        return 'storageFailed';
      } finally {
        // If the deletion fails, the next download overwrites the file.
        await files.deleteFile(temporaryName).catch(() => {});
      }
    },

    async updateRelease(release) {
      // If the write fails, the next check repeats it.
      await records.writeRecord(release.modelCode, release).catch(() => {});
    },
  };
}
