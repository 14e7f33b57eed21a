import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProvider } from './contexts/AppContext';
import type { Services } from './services/services';

// `RootLayout` hides the splash screen once the stores and the fonts have loaded.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={require.context('../app')} />
    </AppProvider>
  );
}
