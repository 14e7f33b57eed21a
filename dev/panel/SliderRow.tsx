import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/ui';
import { useTheme } from '../../src/hooks/useTheme';
import { sizes, spacing } from '../../src/theme';

interface SliderRowProps {
  label: string;
  unit: string;
  value: number;
  min?: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function SliderRow({
  label,
  unit,
  value,
  min = 0,
  max,
  step = 1,
  onChange,
}: SliderRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="foregroundSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {value.toFixed(step < 1 ? 1 : 0)} {unit}
        </Text>
      </View>
      <Slider
        aria-label={label}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineStrong}
        thumbTintColor={colors.foreground}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { width: 104 },
  slider: { flex: 1, height: sizes.touchTarget },
});
