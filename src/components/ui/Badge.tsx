import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from '../../hooks/useTheme';
import { radii, type Tone, toneTokens } from '../../theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
  icon?: IconName;
}

export function Badge({ label, tone = 'info', hasDot = false, icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, tint } = toneTokens[tone];

  // The outer row keeps the badge at its content width in a parent that stretches its children.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <Text variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.lg,
  },
  dot: { width: 7, height: 7, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
