import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useServices } from '../../hooks/useAppContext';
import { usePreferences } from '../../hooks/usePreferences';
import { useTheme } from '../../hooks/useTheme';

/** Applies the theme to what the system draws: status bar, prompts and the views behind screens. */
export function NativeTheme({ children }: PropsWithChildren): ReactElement {
  const { colors, scheme } = useTheme();
  const { systemAppearance } = useServices();
  const { theme } = usePreferences().preferences;
  const { background } = colors;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    systemAppearance.applyTheme(theme, background);
  }, [systemAppearance, theme, background]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
