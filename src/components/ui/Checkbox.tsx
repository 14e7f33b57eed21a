import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange }: CheckboxProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Card
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.row, value && { borderColor: colors.primary }]}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={24}
        color={value ? 'link' : 'foregroundSecondary'}
      />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
