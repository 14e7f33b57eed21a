/** Settles like `operation`, but rejects as soon as `signal` aborts. */
export function rejectOnAbort<T>(operation: Promise<T>, signal: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    function handleAbort(): void {
      reject(new Error('The operation was aborted'));
    }

    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void operation
      .then(resolve, reject)
      .then(() => signal.removeEventListener('abort', handleAbort));
  });
}
