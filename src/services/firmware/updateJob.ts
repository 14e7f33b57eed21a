import { trackProgress } from './progressTracker';
import { runUpdateAttempt, type UpdateContext } from './updateAttempt';
import type {
  FirmwareJob,
  FirmwareRelease,
  RunningFirmwareJob,
  UpdateError,
} from '../../types/firmware';

/** One attempt and three retries. */
export const MAX_ATTEMPT_COUNT = 4;

export function createJob(scooterId: string, release: FirmwareRelease): FirmwareJob {
  return {
    scooterId,
    targetVersion: release.version,
    sizeBytes: release.sizeBytes,
    state: 'downloading',
    progress: 0,
    remainingSeconds: null,
    attemptNumber: 1,
    isReconnecting: false,
    error: null,
  };
}

export function isJobRunning(job: FirmwareJob | null): job is RunningFirmwareJob {
  return job !== null && job.state !== 'done' && job.state !== 'failed';
}

async function downloadUnlessStored(context: UpdateContext): Promise<UpdateError | null> {
  const { repository, release, updateJob } = context;
  if (await repository.readImage(release)) return null;
  return repository.downloadRelease(release, trackProgress(0, release.sizeBytes, updateJob));
}

async function installWithRetries(context: UpdateContext): Promise<UpdateError | null> {
  context.updateJob({ state: 'transferring', progress: 0 });
  for (let attemptNumber = 1; attemptNumber <= MAX_ATTEMPT_COUNT; attemptNumber += 1) {
    context.updateJob({ attemptNumber, remainingSeconds: null });
    const error = await runUpdateAttempt(context);
    if (error !== 'transferFailed') return error;
  }
  return 'transferFailed';
}

/** Runs the job to `done` or `failed`. Until then the screen stays on and the session is reserved. */
export async function runUpdateJob(context: UpdateContext): Promise<void> {
  const { services, session, updateJob } = context;
  const releaseSession = session.reserveForUpdate();
  const releaseWakeLock = services.wakeLock.acquire('firmwareUpdate');
  let error: UpdateError | null = 'transferFailed';
  try {
    error = (await downloadUnlessStored(context)) ?? (await installWithRetries(context));
  } finally {
    releaseWakeLock();
    releaseSession();
    updateJob({ state: error ? 'failed' : 'done', error, isReconnecting: false });
    services.haptics.playFeedback(error ? 'error' : 'success');
  }
}
