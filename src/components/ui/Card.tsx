import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { PRESSED_OPACITY, radii, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
  disabled?: boolean;
}

export function Card({ onPress, disabled, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outline },
    style,
  ];

  if (!onPress) {
    return <View style={cardStyle} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.lg, borderWidth: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
