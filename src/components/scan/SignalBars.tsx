import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { MAX_SIGNAL_LEVEL } from '../../services/scooter/scooterScan';

const FIRST_BAR_HEIGHT = 7;
const BAR_HEIGHT_STEP = 4;

export function SignalBars({ level }: { level: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.bars}>
      {Array.from({ length: MAX_SIGNAL_LEVEL }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: FIRST_BAR_HEIGHT + index * BAR_HEIGHT_STEP,
              backgroundColor: index < level ? colors.link : colors.outline,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 4, borderRadius: 2 },
});
