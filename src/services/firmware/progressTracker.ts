import type { FirmwareJob } from '../../types/firmware';

const REPORT_INTERVAL_MS = 100;
const MIN_MEASUREMENT_MS = 1000;

type Progress = Pick<FirmwareJob, 'progress' | 'remainingSeconds'>;

/**
 * Returns a function that takes the completed byte count. `onReport` is called at once, at
 * completion, and at most every 100 ms in between, so the screen does not render per packet.
 */
export function trackProgress(
  initialBytes: number,
  totalBytes: number,
  onReport: (progress: Progress) => void,
): (completedBytes: number) => void {
  // Monotonic, so that a change of the system time cannot stop the reports.
  const startedAtMs = performance.now();
  let reportedAtMs = startedAtMs;
  onReport({ progress: Math.min(1, initialBytes / totalBytes), remainingSeconds: null });

  return (completedBytes) => {
    const nowMs = performance.now();
    if (completedBytes < totalBytes && nowMs - reportedAtMs < REPORT_INTERVAL_MS) return;
    reportedAtMs = nowMs;

    const elapsedMs = nowMs - startedAtMs;
    const remainingMs =
      (elapsedMs * (totalBytes - completedBytes)) / (completedBytes - initialBytes);
    onReport({
      progress: completedBytes / totalBytes,
      remainingSeconds: elapsedMs < MIN_MEASUREMENT_MS ? null : Math.ceil(remainingMs / 1000),
    });
  };
}
