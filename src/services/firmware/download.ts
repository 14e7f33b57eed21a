import type { FirmwareFiles } from './firmwareFiles';
import type { DownloadError, FirmwareRelease } from '../../types/firmware';

const STALL_TIMEOUT_MS = 10_000;

/** Aborts a download that stalls or exceeds `release.sizeBytes`. Resolves to `null` on success. */
export async function downloadWithLimits(
  files: FirmwareFiles,
  release: FirmwareRelease,
  fileName: string,
  onProgress: (receivedBytes: number) => void,
): Promise<DownloadError | null> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  let stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
  let lastReceivedBytes = 0;

  function handleProgress(receivedBytes: number): void {
    if (receivedBytes <= lastReceivedBytes) return;
    lastReceivedBytes = receivedBytes;
    if (receivedBytes > release.sizeBytes) {
      abortDownload();
      return;
    }
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
    onProgress(receivedBytes);
  }

  const options = { signal: controller.signal, onProgress: handleProgress };
  const error = await files.downloadFile(release.fileUrl, fileName, options).then(
    () => null,
    () => 'downloadFailed' as const,
  );
  clearTimeout(stallTimer);
  return lastReceivedBytes > release.sizeBytes ? 'invalidFile' : error;
}
