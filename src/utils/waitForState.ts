import type { StoreApi } from 'zustand/vanilla';

/** Resolves to true once `predicate` holds for the store's state, or to false after `timeoutMs`. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  if (predicate(store.getState())) return Promise.resolve(true);

  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(false), timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (predicate(state)) finishWaiting(true);
    });

    function finishWaiting(isSatisfied: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(isSatisfied);
    }
  });
}
