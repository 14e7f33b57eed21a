import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from '../../hooks/useTheme';
import { type ColorToken, PRESSED_OPACITY, radii, sizes, spacing } from '../../theme';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger' | 'dangerSecondary';

const VARIANT_TOKENS: Record<ButtonVariant, { fill?: ColorToken; foreground: ColorToken }> = {
  primary: { fill: 'primary', foreground: 'foregroundOnFill' },
  secondary: { fill: 'surfaceRaised', foreground: 'foreground' },
  ghost: { foreground: 'link' },
  danger: { fill: 'dangerFill', foreground: 'foregroundOnFill' },
  dangerSecondary: { fill: 'surfaceRaised', foreground: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** 48, 56 or 64 high. */
  size?: 'small' | 'regular' | 'large';
  icon?: IconName;
  /** Shows a spinner instead of `icon` and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, as in "Rename Commuter". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, foreground } = VARIANT_TOKENS[variant];
  const color = disabled ? 'foregroundMuted' : foreground;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[disabled ? 'surfaceRaised' : fill] },
        pressed && styles.pressed,
        style,
      ]}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon name={icon} size={size === 'small' ? 18 : 22} color={color} />}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'headline'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  regular: { minHeight: sizes.button },
  large: { minHeight: sizes.largeButton },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
});
