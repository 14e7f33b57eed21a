import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { getDurationMs, type Ride, type RideSample } from '../../services/rides/ride';
import { type ColorToken, fontFamilies, spacing } from '../../theme';
import { Card, Text } from '../ui';
import { createChartPaths, getAxisTicks } from './chartGeometry';

const HEIGHT = 122;
const PLOT_TOP = 8;
const PLOT_BOTTOM = 102;
const PLOT_LEFT = 28;
const STROKE_WIDTH = 2;
const LABEL_FONT_SIZE = 11;

interface RideChartProps {
  title: string;
  summary: string;
  color: ColorToken;
  ride: Ride;
  /** Returns the plotted value, in the rider's unit. */
  getValue: (sample: RideSample) => number;
  /** The vertical axis also encloses these values. */
  axisValues: number[];
}

export function RideChart({
  title,
  summary,
  color,
  ride,
  getValue,
  axisValues,
}: RideChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber, formatTime } = useFormatter();
  const [width, setWidth] = useState(0);

  const ticks = getAxisTicks([...axisValues, ...ride.samples.map(getValue)]);
  const [minTick, maxTick] = [Math.min(...ticks), Math.max(...ticks)];
  const getY = (value: number): number =>
    PLOT_BOTTOM - ((value - minTick) / (maxTick - minTick)) * (PLOT_BOTTOM - PLOT_TOP);
  const widthPerMs = (width - PLOT_LEFT - STROKE_WIDTH) / Math.max(1, getDurationMs(ride));
  const points = ride.samples.map((sample) => ({
    x: PLOT_LEFT + sample.offsetMs * widthPerMs,
    y: getY(getValue(sample)),
    followsGap: sample.followsGap,
  }));
  const { linePath, areaPath } = createChartPaths(points, PLOT_BOTTOM);
  const labelProps = {
    fill: colors.foregroundSecondary,
    fontFamily: fontFamilies.regular,
    fontSize: LABEL_FONT_SIZE,
  };

  return (
    <Card accessible role="img" aria-label={`${title}, ${summary}`} style={styles.card}>
      <View style={styles.header}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="foregroundSecondary">
          {summary}
        </Text>
      </View>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <Fragment key={tick}>
              <Line
                x1={PLOT_LEFT}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.outline}
              />
              <SvgText {...labelProps} x={0} y={getY(tick) + LABEL_FONT_SIZE / 3}>
                {formatNumber(tick)}
              </SvgText>
            </Fragment>
          ))}
          <Path d={areaPath} fill={colors[color]} fillOpacity={0.14} />
          <Path
            d={linePath}
            fill="none"
            stroke={colors[color]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <SvgText {...labelProps} x={PLOT_LEFT} y={HEIGHT - spacing.xs}>
            {formatTime(ride.startedAt)}
          </SvgText>
          <SvgText {...labelProps} x={width} y={HEIGHT - spacing.xs} textAnchor="end">
            {formatTime(ride.endedAt)}
          </SvgText>
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
