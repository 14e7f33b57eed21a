import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import {
  ARC_LENGTH,
  ARC_PATH,
  ARC_RADIUS,
  ARC_WIDTH,
  GAUGE_HEIGHT,
  GAUGE_WIDTH,
  getGaugePoint,
} from './gaugeGeometry';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { selectIsLive, type SessionState } from '../../services/scooter/sessionState';

/** As long as the interval between frames, so that the arc moves continuously. */
const ARC_ANIMATION = { duration: 500, easing: Easing.out(Easing.quad) };

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The speed arc and the speed-limit marker. A frame animates the arc without a re-render. */
export function GaugeArc({ fullScaleKmh }: { fullScaleKmh: number }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const session = useSession();
  const isLive = useSessionState(selectIsLive);
  const limitKmh = useSessionState((state) => state.settings?.maxSpeedKmh);
  const fraction = useSharedValue(0);

  useEffect(() => {
    if (!session) return;
    function animateArc(state: SessionState): void {
      const speedKmh = selectIsLive(state) ? (state.telemetry?.speedKmh ?? 0) : 0;
      fraction.set(withTiming(Math.min(speedKmh / fullScaleKmh, 1), ARC_ANIMATION));
    }
    animateArc(session.store.getState());
    return session.store.subscribe(animateArc);
  }, [session, fullScaleKmh, fraction]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - fraction.get()),
    // A dash of length 0 would still draw its round cap.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));
  const limitPoint =
    limitKmh === undefined ? null : getGaugePoint(Math.min(limitKmh / fullScaleKmh, 1), ARC_RADIUS);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${GAUGE_WIDTH} ${GAUGE_HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="1" x2="0.8" y2="0">
          <Stop offset={0} stopColor={colors.primary} />
          <Stop offset={1} stopColor={colors.primaryBright} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        d={ARC_PATH}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={ARC_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
        animatedProps={animatedProps}
      />
      {limitPoint && (
        <Circle
          cx={limitPoint.x}
          cy={limitPoint.y}
          r={4}
          fill={isLive ? colors.foreground : colors.foregroundMuted}
        />
      )}
    </Svg>
  );
}
