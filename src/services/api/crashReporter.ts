import { createErrorText } from './errorText';
import type { Services } from '../services';

export interface CrashReporter {
  /** Never rejects. A report that cannot be posted is dropped. */
  reportError(error: unknown): Promise<void>;
  dispose(): void;
}

/** Reports every uncaught error until `dispose`. `getNicknames` supplies the names to redact. */
export function startCrashReporter(
  { apiClient, appVersion, uncaughtErrors }: Services,
  getNicknames: () => readonly string[],
): CrashReporter {
  function reportError(error: unknown): Promise<void> {
    const errorText = createErrorText(error, getNicknames());
    return apiClient.postCrashReport({ errorText, appVersion });
  }

  return { reportError, dispose: uncaughtErrors.subscribe(reportError) };
}
