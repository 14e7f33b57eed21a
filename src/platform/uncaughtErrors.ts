import type { UncaughtErrors } from '../services/phone';
import { withTimeout } from '../utils/withTimeout';

const FATAL_ERROR_TIMEOUT_MS = 1500;

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

declare const HermesInternal: HermesRuntime | undefined;

/** React Native enables Hermes' rejection tracker in development builds only. */
function trackUnhandledRejections(): void {
  if (typeof HermesInternal === 'undefined') return;
  HermesInternal.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => ErrorUtils.getGlobalHandler()(error, false),
  });
}

/** React passes render errors to an error boundary, never to the global handler. */
export function createUncaughtErrors(): UncaughtErrors {
  trackUnhandledRejections();
  return {
    subscribe(listener) {
      const previousHandler = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => {
        // An unhandled failure of the listener would re-enter this handler without end.
        const completion = Promise.resolve()
          .then(() => listener(error))
          .catch(() => {});
        if (!isFatal) return previousHandler(error, false);

        // The previous handler terminates the process.
        const forwardError = (): void => previousHandler(error, true);
        withTimeout(completion, FATAL_ERROR_TIMEOUT_MS).then(forwardError, forwardError);
      });
      return () => ErrorUtils.setGlobalHandler(previousHandler);
    },
  };
}
