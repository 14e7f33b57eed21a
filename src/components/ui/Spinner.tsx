import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import type { ColorToken } from '../../theme';

interface SpinnerProps {
  /** The accessibility label. Defaults to "Loading…". */
  label?: string;
  size?: 'small' | 'large';
  color?: ColorToken;
}

export function Spinner({ label, size = 'small', color = 'link' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  const { common } = useTranslations();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      accessibilityLabel={label ?? common.loading}
      size={size}
      color={colors[color]}
    />
  );
}
