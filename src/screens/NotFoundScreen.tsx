import { router, useFocusEffect } from 'expo-router';

function returnToStartRoute(): void {
  router.dismissTo('/');
}

/** An unknown deep link opens the start route. */
export function NotFoundScreen(): null {
  useFocusEffect(returnToStartRoute);
  return null;
}
