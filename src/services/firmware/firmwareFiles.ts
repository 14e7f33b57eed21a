export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** A directory for firmware images that survives a restart of the app. */
export interface FirmwareFiles {
  /**
   * Overwrites `fileName`. Rejects on an abort, a network error or a non-2xx status, and may then
   * leave a partial file.
   */
  downloadFile(url: string, fileName: string, options: DownloadOptions): Promise<void>;
  /** Resolves to `null` if the file does not exist. */
  readFile(fileName: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Overwrites `destinationName`. */
  moveFile(sourceName: string, destinationName: string): Promise<void>;
  /** Has no effect if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Resolves to 64 lowercase hex digits. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}
