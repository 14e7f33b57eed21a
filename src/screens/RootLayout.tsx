import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { NativeTheme } from '../components/navigation/NativeTheme';
import { RootNavigator } from '../components/navigation/RootNavigator';
import { ErrorBoundary } from '../components/recovery/ErrorBoundary';
import { SheetHost, ToastHost } from '../components/ui';
import { LocaleProvider } from '../contexts/LocaleContext';
import { ThemeProvider } from '../contexts/ThemeContext';
import { useStores } from '../hooks/useAppContext';
import { usePreferences } from '../hooks/usePreferences';
import { fontAssets } from '../theme';

export function RootLayout(): ReactElement | null {
  const { theme, language, distanceUnit, temperatureUnit } = usePreferences().preferences;
  const { crashReporter } = useStores();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider preference={theme}>
        <LocaleProvider
          language={language}
          distanceUnit={distanceUnit}
          temperatureUnit={temperatureUnit}
        >
          <ErrorBoundary crashReporter={crashReporter}>
            <SheetHost>
              <NativeTheme>
                <RootNavigator />
              </NativeTheme>
            </SheetHost>
          </ErrorBoundary>
          <ToastHost />
        </LocaleProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
