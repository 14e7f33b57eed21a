import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { type Measurement, toSpokenText } from '../../i18n/measurement';
import { spacing, type TextVariant } from '../../theme';

interface MeasurementTextProps {
  measurement: Measurement;
  variant?: TextVariant;
  unitVariant?: TextVariant;
  isMuted?: boolean;
  /** False inside an element that has its own accessibility label. */
  accessible?: boolean;
}

/** A large value and its small unit on one baseline. */
export function MeasurementText({
  measurement,
  variant = 'title',
  unitVariant = 'caption',
  isMuted = false,
  accessible = true,
}: MeasurementTextProps): ReactElement {
  return (
    <View
      accessible={accessible}
      aria-label={accessible ? toSpokenText(measurement) : undefined}
      style={styles.row}
    >
      <Text variant={variant} color={isMuted ? 'foregroundMuted' : 'foreground'} isTabular>
        {measurement.value}
      </Text>
      <Text variant={unitVariant} color={isMuted ? 'foregroundMuted' : 'foregroundSecondary'}>
        {measurement.unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
