import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TintedIcon } from './TintedIcon';
import { useTheme } from '../../hooks/useTheme';
import { type ColorToken, LARGE_FONT_SCALE, sizes, spacing, type Tone } from '../../theme';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'aria-checked' | 'aria-busy' | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  value?: string;
  valueColor?: ColorToken;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the tinted icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** The role of a pressable row. */
  role?: 'button' | 'switch' | 'radio';
  /** Defaults to `title`, `subtitle` and `value` as one phrase. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  valueColor = 'foregroundSecondary',
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  disabled = false,
  role = 'button',
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...ariaProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useWindowDimensions().fontScale > LARGE_FONT_SCALE;

  const valueText = value !== undefined && (
    <Text variant="caption" color={valueColor} style={!isStacked && styles.inlineValue}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading ?? (icon && <TintedIcon name={icon} tone={disabled ? 'neutral' : iconTone} />)}
      <View style={styles.texts}>
        <Text variant="label" color={disabled ? 'foregroundMuted' : 'foreground'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={disabled ? 'foregroundMuted' : 'foregroundSecondary'}>
            {subtitle}
          </Text>
        )}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {trailing ??
        (onPress && <Icon name="chevron-forward" size={18} color="foregroundSecondary" />)}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row} {...ariaProps}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceRaised }]}
      {...ariaProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  inlineValue: { maxWidth: '45%', textAlign: 'right' },
});
