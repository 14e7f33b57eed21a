import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from '../../hooks/useTheme';
import { radii, type Tone, toneTokens } from '../../theme';

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  /** `regular` leads a row; `large` heads a sheet. */
  size?: 'regular' | 'large';
}

export function TintedIcon({
  name,
  tone = 'info',
  size = 'regular',
}: TintedIconProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = toneTokens[tone];

  return (
    <View style={[styles.container, styles[size], { backgroundColor: colors[tint] }]}>
      <Icon name={name} size={size === 'large' ? 30 : 20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 36, height: 36, borderRadius: radii.md },
  large: { width: 64, height: 64, borderRadius: radii.full },
});
