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

export const UPDATE_STEPS = ['downloading', 'transferring', 'verifying'] as const;

export type UpdateStep = (typeof UPDATE_STEPS)[number];

export interface FirmwareJob {
  scooterId: string;
  targetVersion: string;
  sizeBytes: number;
  state: UpdateStep | 'done' | 'failed';
  /** The completed fraction of the download or the transfer, from 0 to 1. */
  progress: number;
  /** `null` until the rate is known. */
  remainingSeconds: number | null;
  /** 1 for the first transfer attempt. */
  attemptNumber: number;
  isReconnecting: boolean;
  error: UpdateError | null;
}

export interface RunningFirmwareJob extends FirmwareJob {
  state: UpdateStep;
}
