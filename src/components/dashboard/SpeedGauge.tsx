import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { GaugeArc } from './GaugeArc';
import { GaugeCaption } from './GaugeCaption';
import { GaugeDial } from './GaugeDial';
import { GAUGE_HEIGHT, GAUGE_WIDTH, getGaugeScale } from './gaugeGeometry';
import { SpeedReadout } from './SpeedReadout';
import { useFormatter } from '../../hooks/useFormatter';
import { useSessionState } from '../../hooks/useSession';
import { selectIsLive } from '../../services/scooter/sessionState';
import { spacing } from '../../theme';

const MIN_LIVE_HEIGHT = 144;
/** Without live values, the banner that explains why needs the space more. */
const MIN_STALE_HEIGHT = 106;
const MAX_ZOOM = 1.5;

/** Fills the space that the rest of the Dashboard leaves. */
export function SpeedGauge({ maxSpeedKmh }: { maxSpeedKmh: number }): ReactElement {
  const { convertSpeed } = useFormatter();
  const minHeight = useSessionState(selectIsLive) ? MIN_LIVE_HEIGHT : MIN_STALE_HEIGHT;
  const [zoom, setZoom] = useState(1);
  const scale = getGaugeScale(convertSpeed(maxSpeedKmh));

  function fitToContainer({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width === 0) return;
    setZoom(Math.min(layout.width / GAUGE_WIDTH, layout.height / GAUGE_HEIGHT, MAX_ZOOM));
  }

  return (
    <View style={styles.container}>
      <View onLayout={fitToContainer} style={[styles.dialArea, { minHeight }]}>
        <View style={[styles.dial, { width: GAUGE_WIDTH * zoom, height: GAUGE_HEIGHT * zoom }]}>
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.graphics]}>
            <GaugeDial width={GAUGE_WIDTH * zoom} scale={scale} />
            <GaugeArc fullScaleKmh={scale.maxValue / convertSpeed(1)} />
          </View>
          <SpeedReadout zoom={zoom} />
        </View>
      </View>
      <View style={styles.caption}>
        <GaugeCaption />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, marginHorizontal: spacing.md, marginVertical: spacing.xs },
  dialArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the dial's size does not feed back into the measured area.
  dial: { position: 'absolute' },
  graphics: { pointerEvents: 'none' },
  caption: { minHeight: spacing.xl, alignItems: 'center' },
});
