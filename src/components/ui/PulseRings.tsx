import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';
import { radii, type Tone, toneTokens } from '../../theme';

const PULSE_DURATION_MS = 1800;

// In one pulse each ring moves from its own keyframe to the next, so the loop has no visible jump.
const KEYFRAMES = [0, 1, 2, 3, 4];
const SCALES = [0.22, 0.48, 0.74, 1, 1.1];
const OPACITIES = [0, 0.9, 0.55, 0.3, 0];
const RING_INDEXES = [3, 2, 1, 0];

interface RingProps {
  index: number;
  progress: SharedValue<number>;
  tone: Tone;
}

function Ring({ index, progress, tone }: RingProps): ReactElement {
  const { colors } = useTheme();
  const { tint, outline } = toneTokens[tone];
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(index + progress.get(), KEYFRAMES, OPACITIES),
    transform: [{ scale: interpolate(index + progress.get(), KEYFRAMES, SCALES) }],
  }));

  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.ring,
        { backgroundColor: colors[tint], borderColor: colors[outline] },
        animatedStyle,
      ]}
    />
  );
}

interface PulseRingsProps {
  /** The diameter of the outer ring. */
  size: number;
  tone?: Tone;
  isPulsing?: boolean;
  /** Centred on the rings. */
  children?: ReactNode;
}

export function PulseRings({
  size,
  tone = 'info',
  isPulsing = true,
  children,
}: PulseRingsProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isPulsing || isMotionReduced) return;
    progress.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.linear }), -1),
    );
    return () => progress.set(0);
  }, [isPulsing, isMotionReduced, progress]);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      {RING_INDEXES.map((index) => (
        <Ring key={index} index={index} progress={progress} tone={tone} />
      ))}
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: radii.full, borderWidth: 1.5, pointerEvents: 'none' },
});
