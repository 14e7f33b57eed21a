import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '../../hooks/useAppContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { toSpokenText } from '../../i18n/measurement';
import { selectIsLive } from '../../services/scooter/sessionState';
import { LARGE_FONT_SCALE, typography } from '../../theme';
import { MeasurementText, Text } from '../ui';

/** Re-renders only when the rounded figure changes, although the estimate changes every frame. */
export function RangeReadout(): ReactElement {
  const { common, rides } = useTranslations();
  const { formatDistance } = useFormatter();
  const isLive = useSessionState(selectIsLive);
  const range = useStore(
    useStores().ridesStore,
    useShallow(({ rangeKm }) =>
      typeof rangeKm === 'number' ? formatDistance(rangeKm, 0) : rangeKm,
    ),
  );

  const hasEstimate = typeof range === 'object';
  const isLearning = range === 'learning';
  const label = hasEstimate ? rides.range.estimateLabel : rides.range.label;
  const spokenStatus = isLearning ? rides.range.learning : common.noValue;
  const color = isLive ? 'foregroundSecondary' : 'foregroundMuted';

  return (
    <View
      accessible
      aria-label={hasEstimate ? `${label} ${toSpokenText(range)}` : `${label}, ${spokenStatus}`}
      style={styles.container}
    >
      <Text variant="caption" color={color} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {label}
      </Text>
      {hasEstimate ? (
        <MeasurementText
          measurement={range}
          variant="largeTitle"
          isMuted={!isLive}
          accessible={false}
        />
      ) : (
        <Text
          variant="headline"
          color={color}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={styles.status}
        >
          {isLearning ? rides.range.learning : '–'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
  status: { lineHeight: typography.largeTitle.lineHeight },
});
