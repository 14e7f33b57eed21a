import { use } from 'react';

import { type Theme, ThemeContext } from '../contexts/ThemeContext';

export function useTheme(): Theme {
  return use(ThemeContext);
}
