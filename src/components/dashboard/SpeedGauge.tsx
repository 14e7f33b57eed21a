import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { GaugeArc } from './GaugeArc';
import { GaugeCaption } from './GaugeCaption';
import { GaugeDial } from './GaugeDial';
import { GAUGE_HEIGHT, GAUGE_WIDTH, getGaugeScale } from './gaugeGeometry';
import { SpeedReadout } from './SpeedReadout';
import { useFormatter } from '../../hooks/useFormatter';

const MIN_HEIGHT = 160;
const MAX_ZOOM = 1.5;

/** Fills the space that the rest of the Dashboard leaves. */
export function SpeedGauge({ maxSpeedKmh }: { maxSpeedKmh: number }): ReactElement {
  const { convertSpeed } = useFormatter();
  const [zoom, setZoom] = useState(MIN_HEIGHT / GAUGE_HEIGHT);
  const scale = getGaugeScale(convertSpeed(maxSpeedKmh));

  function fitToContainer({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width === 0) return;
    setZoom(Math.min(layout.width / GAUGE_WIDTH, layout.height / GAUGE_HEIGHT, MAX_ZOOM));
  }

  return (
    <View onLayout={fitToContainer} style={styles.container}>
      <View style={[styles.gauge, { width: GAUGE_WIDTH * zoom, height: GAUGE_HEIGHT * zoom }]}>
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.graphics]}>
          <GaugeDial width={GAUGE_WIDTH * zoom} scale={scale} />
          <GaugeArc fullScaleKmh={scale.maxValue / convertSpeed(1)} />
        </View>
        <SpeedReadout zoom={zoom} />
        <GaugeCaption />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the gauge's size does not feed back into the container's size.
  gauge: { position: 'absolute', alignItems: 'center', justifyContent: 'flex-end' },
  graphics: { pointerEvents: 'none' },
});
