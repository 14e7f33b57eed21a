import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAUGE_CENTER } from './gaugeGeometry';
import { useFormatter } from '../../hooks/useFormatter';
import { useSessionState } from '../../hooks/useSession';
import { useSpokenReading } from '../../hooks/useSpokenReading';
import { useTranslations } from '../../hooks/useTranslations';
import { selectIsLive } from '../../services/scooter/sessionState';
import { typography } from '../../theme';
import { Text } from '../ui';

const { fontSize, lineHeight } = typography.hero;
/** Slightly above the centre, so that the value and its unit together look centred. */
const TOP_OFFSET = GAUGE_CENTER - 0.6 * lineHeight;
const MIN_ZOOM_FOR_REGULAR_UNIT = 0.5;

/** `zoom` is the gauge's rendered size divided by the size of its view box. */
export function SpeedReadout({ zoom }: { zoom: number }): ReactElement {
  const { dashboard } = useTranslations();
  const { formatSpeed } = useFormatter();
  const speedKmh = useSessionState((state) => state.telemetry?.speedKmh);
  const isLive = useSessionState(selectIsLive);
  const speed = speedKmh === undefined ? null : formatSpeed(speedKmh);
  const spokenReading = useSpokenReading(dashboard.speed, speed);

  return (
    <View
      accessible
      aria-label={spokenReading}
      style={[styles.readout, { top: TOP_OFFSET * zoom }]}
    >
      <Text
        variant="hero"
        color={isLive ? 'foreground' : 'foregroundMuted'}
        isTabular
        style={{ fontSize: fontSize * zoom, lineHeight: lineHeight * zoom }}
      >
        {speed?.value ?? '–'}
      </Text>
      <Text
        variant={zoom < MIN_ZOOM_FOR_REGULAR_UNIT ? 'caption' : 'body'}
        color={isLive ? 'foregroundSecondary' : 'foregroundMuted'}
        allowFontScaling={false}
      >
        {(speed ?? formatSpeed(0)).unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
