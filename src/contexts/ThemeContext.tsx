import { createContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, colorsByScheme, type ColorScheme } from '../theme';
import type { Preferences } from '../types/preferences';

export interface Theme {
  colors: Colors;
  scheme: ColorScheme;
}

const THEMES: Record<ColorScheme, Theme> = {
  dark: { colors: colorsByScheme.dark, scheme: 'dark' },
  light: { colors: colorsByScheme.light, scheme: 'light' },
};

export const ThemeContext = createContext(THEMES.dark);

interface ThemeProviderProps {
  preference: Preferences['theme'];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;

  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}
