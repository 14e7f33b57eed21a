import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Line, Path, RadialGradient, Stop, Text } from 'react-native-svg';

import {
  ARC_PATH,
  ARC_RADIUS,
  ARC_WIDTH,
  GAUGE_CENTER,
  GAUGE_WIDTH,
  getGaugePoint,
  type GaugeScale,
} from './gaugeGeometry';
import { useSessionState } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { selectIsLive } from '../../services/scooter/sessionState';
import { fontFamilies } from '../../theme';

const TICKS_PER_LABEL = 5;
const TICK_OUTER_RADIUS = 141;
const MINOR_TICK_LENGTH = 5;
const MAJOR_TICK_LENGTH = 10;
const LABEL_RADIUS = 116;
const LABEL_FONT_SIZE = 13;
/** On a narrower gauge the labels would be too small to read. */
const MIN_WIDTH_FOR_LABELS = 230;

interface GaugeDialProps {
  width: number;
  scale: GaugeScale;
}

/** The static part of the gauge. It has its own SVG, so the arc's animation does not redraw it. */
export function GaugeDial({ width, scale }: GaugeDialProps): ReactElement {
  const { colors } = useTheme();
  const glowId = useId();
  const isReadyToRide = useSessionState((state) => selectIsLive(state) && !state.lockState?.locked);
  const lastTickIndex = (scale.maxValue / scale.labelStep) * TICKS_PER_LABEL;

  function renderTick(index: number): ReactElement {
    const fraction = index / lastTickIndex;
    const isMajor = index % TICKS_PER_LABEL === 0;
    const length = isMajor ? MAJOR_TICK_LENGTH : MINOR_TICK_LENGTH;
    const outerPoint = getGaugePoint(fraction, TICK_OUTER_RADIUS);
    const innerPoint = getGaugePoint(fraction, TICK_OUTER_RADIUS - length);
    const labelPoint = getGaugePoint(fraction, LABEL_RADIUS);

    return (
      <G key={index}>
        <Line
          x1={outerPoint.x}
          y1={outerPoint.y}
          x2={innerPoint.x}
          y2={innerPoint.y}
          stroke={colors.foregroundSecondary}
          strokeOpacity={isMajor ? 1 : 0.4}
          strokeWidth={isMajor ? 2 : 1.5}
          strokeLinecap="round"
        />
        {isMajor && width >= MIN_WIDTH_FOR_LABELS && (
          <Text
            x={labelPoint.x}
            y={labelPoint.y + LABEL_FONT_SIZE / 3}
            fill={colors.foregroundSecondary}
            fontFamily={fontFamilies.medium}
            fontSize={LABEL_FONT_SIZE}
            textAnchor="middle"
          >
            {String((index / TICKS_PER_LABEL) * scale.labelStep)}
          </Text>
        )}
      </G>
    );
  }

  return (
    <Svg
      width={width}
      height={width}
      viewBox={`0 0 ${GAUGE_WIDTH} ${GAUGE_WIDTH}`}
      style={styles.layer}
    >
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {isReadyToRide && (
        <Circle cx={GAUGE_CENTER} cy={GAUGE_CENTER} r={ARC_RADIUS} fill={`url(#${glowId})`} />
      )}
      <Path
        d={ARC_PATH}
        fill="none"
        stroke={colors.outline}
        strokeWidth={ARC_WIDTH}
        strokeLinecap="round"
      />
      {Array.from({ length: lastTickIndex + 1 }, (_, index) => renderTick(index))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
