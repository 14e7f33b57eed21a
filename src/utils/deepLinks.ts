// expo-router calls `filterDeepLink` outside React, so this state cannot be in a context.
let blockCount = 0;

/** Discards incoming deep links until the returned function is called. */
export function blockDeepLinks(): () => void {
  blockCount += 1;
  return () => {
    blockCount -= 1;
  };
}

/** The router stays on the current route if this returns `null`. */
export function filterDeepLink({ path }: { path: string }): string | null {
  return blockCount > 0 ? null : path;
}
