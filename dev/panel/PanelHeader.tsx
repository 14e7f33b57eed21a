import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RideButton } from './RideButton';
import { getScooterStatus } from './scooterStatus';
import { useScooterValue } from './useScooterValue';
import { Text } from '../../src/components/ui';
import { MODEL_NAMES } from '../../src/services/scooter/models';
import { spacing } from '../../src/theme';
import type { SimulatedScooter } from '../simulator/SimulatedScooter';

interface PanelHeaderProps {
  scooter: SimulatedScooter;
  trailing: ReactNode;
}

export function PanelHeader({ scooter, trailing }: PanelHeaderProps): ReactElement {
  const code = useScooterValue(scooter, ({ state }) => state.code);
  const status = useScooterValue(scooter, getScooterStatus);

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant="captionStrong" numberOfLines={1}>
          Simulated {MODEL_NAMES[scooter.state.modelCode]}
        </Text>
        <Text variant="caption" color="foregroundSecondary" numberOfLines={1}>
          Code {code} · {status}
        </Text>
      </View>
      <RideButton scooter={scooter} />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
