import { router } from 'expo-router';

/** Returns to the previous screen, or to the start route when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
