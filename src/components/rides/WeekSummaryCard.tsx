import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { toSpokenText } from '../../i18n/measurement';
import type { WeekTotals } from '../../services/rides/calendarDays';
import { radii, spacing } from '../../theme';
import { Card, Text } from '../ui';

const MAX_BAR_HEIGHT = 78;
const MIN_BAR_HEIGHT = 4;

export function WeekSummaryCard({ totals }: { totals: WeekTotals }): ReactElement {
  const { colors } = useTheme();
  const { list } = useTranslations().rides;
  const { formatDay, formatDistance, formatWeekdayInitial } = useFormatter();

  const distance = formatDistance(totals.distanceM / 1000);
  const rideCountText = list.rideCount(totals.rideCount);
  const maxDistanceM = Math.max(1, ...totals.days.map((day) => day.distanceM));
  const heightPerMetre = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / maxDistanceM;

  return (
    <Card style={styles.card}>
      <View
        accessible
        aria-label={`${list.lastSevenDays}, ${toSpokenText(distance)}, ${rideCountText}`}
      >
        <Text variant="caption" color="foregroundSecondary">
          {list.lastSevenDays}
        </Text>
        <View style={styles.totalRow}>
          <Text variant="display">{distance.value}</Text>
          <Text variant="caption" color="foregroundSecondary">
            {`${distance.unit} · ${rideCountText}`}
          </Text>
        </View>
      </View>
      <View style={styles.days}>
        {totals.days.map((day) => (
          <View
            key={day.dayStart}
            accessible
            aria-label={`${formatDay(day.dayStart)}, ${toSpokenText(formatDistance(day.distanceM / 1000))}`}
            style={styles.day}
          >
            <View style={styles.barTrack}>
              <View
                style={{
                  height: MIN_BAR_HEIGHT + day.distanceM * heightPerMetre,
                  borderRadius: radii.sm,
                  backgroundColor:
                    day === totals.days.at(-1) ? colors.primary : colors.primaryOutline,
                }}
              />
            </View>
            <Text variant="caption" color="foregroundSecondary" align="center">
              {formatWeekdayInitial(day.dayStart)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  days: { flexDirection: 'row', gap: spacing.md },
  day: { flex: 1, gap: spacing.sm },
  barTrack: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
});
