import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RecordingStatusBanner } from './RecordingStatusBanner';
import { RideRow } from './RideRow';
import { WeekSummaryCard } from './WeekSummaryCard';
import { useFormatter } from '../../hooks/useFormatter';
import { usePreferences } from '../../hooks/usePreferences';
import { useTranslations } from '../../hooks/useTranslations';
import { groupRidesByDay, type WeekTotals } from '../../services/rides/calendarDays';
import type { RideSummary } from '../../services/rides/ride';
import { spacing } from '../../theme';
import { EmptyState, ListGroup, Section, Text } from '../ui';

interface RideListProps {
  rides: RideSummary[];
  weekTotals: WeekTotals;
  onEndReached: () => void;
}

/** A virtualised list with one item per day. */
export function RideList({ rides, weekTotals, onEndReached }: RideListProps): ReactElement {
  const { list } = useTranslations().rides;
  const { formatDay } = useFormatter();
  const { isRideRecordingEnabled } = usePreferences().preferences;
  const days = useMemo(() => groupRidesByDay(rides), [rides]);

  return (
    <FlatList
      data={days}
      keyExtractor={([dayStart]) => String(dayStart)}
      renderItem={({ item: [dayStart, dayRides] }) => (
        <View style={styles.day}>
          <Section title={formatDay(dayStart)}>
            <ListGroup>
              {dayRides.map((ride) => (
                <RideRow key={ride.startedAt} ride={ride} />
              ))}
            </ListGroup>
          </Section>
        </View>
      )}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View style={styles.header}>
          <RecordingStatusBanner />
          {rides.length > 0 && <WeekSummaryCard totals={weekTotals} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="navigate-outline"
          title={list.emptyTitle}
          message={isRideRecordingEnabled ? list.emptyMessage : undefined}
        />
      }
      ListFooterComponent={
        <Text variant="caption" color="foregroundSecondary" align="center">
          {list.privacyNote}
        </Text>
      }
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      // The list lies inside the screen's side margins, where an indicator would cover the cards.
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.md },
  day: { paddingTop: spacing.md },
  footer: { marginTop: 'auto', paddingTop: spacing.xl },
});
