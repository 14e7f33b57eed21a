import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslations } from '../../hooks/useTranslations';
import { toText } from '../../i18n/measurement';
import { getBatteryUsedPct, getDurationMs, type RideSummary } from '../../services/rides/ride';
import { ListRow } from '../ui';

/** In a narrower window, the icon would make the subtitle wrap. */
const MIN_WINDOW_WIDTH_FOR_ICON = 350;

export const RideRow = memo(function RideRow({ ride }: { ride: RideSummary }): ReactElement {
  const { list } = useTranslations().rides;
  const { formatDistance, formatDuration, formatPercent, formatTime } = useFormatter();
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;

  const { icon, ...rowProps } = ride.measurements
    ? ({
        icon: 'navigate-outline',
        subtitle: `${formatTime(ride.startedAt)} · ${toText(formatDuration(getDurationMs(ride)))}`,
        value: list.batteryUsed(toText(formatPercent(getBatteryUsedPct(ride.measurements)))),
      } as const)
    : ({ icon: 'unlink-outline', iconTone: 'neutral', subtitle: list.distanceOnly } as const);

  return (
    <ListRow
      {...rowProps}
      icon={hasIcon ? icon : undefined}
      title={toText(formatDistance(ride.distanceM / 1000))}
      onPress={() => router.navigate(`/rides/${ride.startedAt}`)}
    />
  );
});
