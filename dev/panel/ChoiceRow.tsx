import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, Text } from '../../src/components/ui';
import { spacing } from '../../src/theme';

/** A `SegmentedControl` under its visible label. */
export function ChoiceRow<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
