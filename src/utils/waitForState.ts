import type { StoreApi } from 'zustand/vanilla';

/** Resolves once `predicate` holds for the store's state, or after `timeoutMs`. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  timeoutMs: number,
): Promise<void> {
  if (predicate(store.getState())) return Promise.resolve();

  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (predicate(state)) finishWaiting();
    });

    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
