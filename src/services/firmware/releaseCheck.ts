import { compare, validate } from 'compare-versions';

import type { ReleaseRepository } from './releaseRepository';
import type { FirmwareRelease } from '../../types/firmware';
import type { DeviceInfo, ModelCode } from '../../types/scooter';
import type { Services } from '../services';

export type CheckFailure = 'offline' | 'unavailable' | 'noRelease';

export interface ReleaseCheck {
  failure: CheckFailure | null;
  /** The server's latest release or, after a failure, the downloaded one. */
  release: FirmwareRelease | null;
  isDownloaded: boolean;
}

/** Asks the server for the latest release, and deletes a download that it no longer offers. */
export async function checkLatestRelease(
  { apiClient, network }: Services,
  repository: ReleaseRepository,
  modelCode: ModelCode,
): Promise<ReleaseCheck> {
  const isConnected = await network.isConnected().catch(() => true);
  const [result, storedRelease] = await Promise.all([
    isConnected ? apiClient.getLatestRelease(modelCode) : ({ kind: 'offline' } as const),
    repository.findRelease(modelCode),
  ]);

  switch (result.kind) {
    case 'release': {
      const isDownloaded = storedRelease?.sha256 === result.release.sha256;
      if (isDownloaded) await repository.updateRelease(result.release);
      else await repository.deleteRelease(modelCode);
      return { failure: null, release: result.release, isDownloaded };
    }
    case 'noRelease':
      await repository.deleteRelease(modelCode);
      return { failure: result.kind, release: null, isDownloaded: false };
    case 'offline':
    case 'unavailable':
      return { failure: result.kind, release: storedRelease, isDownloaded: storedRelease !== null };
  }
}

/** Returns the checked release if it is for this model and newer than the installed version. */
export function getOfferedRelease(
  { release }: ReleaseCheck,
  { modelCode, firmwareVersion }: Pick<DeviceInfo, 'modelCode' | 'firmwareVersion'>,
): FirmwareRelease | null {
  if (release?.modelCode !== modelCode || !validate(firmwareVersion)) return null;
  return compare(release.version, firmwareVersion, '>') ? release : null;
}
