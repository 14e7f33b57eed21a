import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from '../../hooks/useTheme';
import { LARGE_FONT_SCALE, radii, sizes, spacing } from '../../theme';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedFill = disabled ? colors.foregroundMuted : colors.primary;
  const selectedColor = disabled ? 'surface' : 'foregroundOnFill';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={isSelected ? undefined : () => onChange(option.value)}
            style={styles.touchTarget}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.segment,
                  pressed && { backgroundColor: colors.primaryOutline },
                  isSelected && { backgroundColor: selectedFill },
                ]}
              >
                <Text
                  variant="bodyStrong"
                  color={isSelected ? selectedColor : 'foregroundSecondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={LARGE_FONT_SCALE}
                >
                  {option.label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.md + SEGMENT_INSET },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
  },
});
