import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useSessionState } from '../../hooks/useSession';
import { useSpokenReading } from '../../hooks/useSpokenReading';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { CRITICAL_BATTERY_PCT, LOW_BATTERY_PCT } from '../../services/rides/warningDetector';
import { selectIsLive } from '../../services/scooter/sessionState';
import { radii, spacing, type ColorToken } from '../../theme';
import { Card, MeasurementText, Text } from '../ui';

function getChargeColor(batteryPct: number): ColorToken {
  if (batteryPct <= CRITICAL_BATTERY_PCT) return 'danger';
  return batteryPct <= LOW_BATTERY_PCT ? 'warning' : 'success';
}

/** `children` stand beside the percentage. */
export function BatteryCard({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const { dashboard } = useTranslations();
  const { formatPercent } = useFormatter();
  const batteryPct = useSessionState((state) => state.telemetry?.batteryPct);
  const isLive = useSessionState(selectIsLive);
  const charge = batteryPct === undefined ? null : formatPercent(batteryPct);
  const spokenReading = useSpokenReading(dashboard.battery, charge);

  return (
    <Card style={styles.card}>
      <View style={styles.readouts}>
        <View accessible aria-label={spokenReading}>
          <Text variant="caption" color={isLive ? 'foregroundSecondary' : 'foregroundMuted'}>
            {dashboard.battery}
          </Text>
          <MeasurementText
            measurement={charge ?? { ...formatPercent(0), value: '–' }}
            variant="display"
            unitVariant="headline"
            isMuted={!isLive}
            accessible={false}
          />
        </View>
        {children}
      </View>
      <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        {batteryPct !== undefined && (
          <View
            style={[
              styles.track,
              {
                width: `${batteryPct}%`,
                backgroundColor: colors[isLive ? getChargeColor(batteryPct) : 'foregroundMuted'],
              },
            ]}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  readouts: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  track: { height: 8, borderRadius: radii.full },
});
