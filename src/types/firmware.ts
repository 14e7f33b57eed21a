import type { components } from '../services/api/schema';

export type FirmwareRelease = components['schemas']['FirmwareRelease'];

export type Precondition = 'connection' | 'scooterBattery' | 'standstill' | 'lock' | 'phoneBattery';

export type DownloadError = 'downloadFailed' | 'invalidFile' | 'storageFailed';

export type UpdateError =
  | Precondition
  | DownloadError
  /** The scooter does not accept this release. */
  | 'rejected'
  | 'transferFailed'
  /** The scooter did not reconnect after `commitUpdate`, so its version is unknown. */
  | 'unconfirmed';

export interface FirmwareJob {
  scooterId: string;
  targetVersion: string;
  sizeBytes: number;
  state: 'downloading' | 'transferring' | 'verifying' | 'done' | 'failed';
  /** The completed fraction of the download or the transfer, from 0 to 1. */
  progress: number;
  /** `null` until the rate is known. */
  remainingSeconds: number | null;
  /** From 1 to 3 while a retry waits for the scooter, otherwise `null`. */
  pendingRetry: number | null;
  error: UpdateError | null;
}
