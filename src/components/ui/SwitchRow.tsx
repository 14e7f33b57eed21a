import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Spinner } from './Spinner';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { radii } from '../../theme';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const TOGGLE_DURATION_MS = 160;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shows a spinner in the thumb and ignores presses. */
  isPending?: boolean;
  disabled?: boolean;
}

/** The whole row is the switch; the track and thumb only show its state. */
export function SwitchRow({
  value,
  onChange,
  isPending = false,
  disabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const { common } = useTranslations();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  function toggleValue(): void {
    if (!isPending) onChange(!value);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-busy={isPending}
      disabled={disabled}
      onPress={toggleValue}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: value ? colors.primary : colors.outlineStrong },
            disabled && styles.disabled,
          ]}
        >
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.foregroundOnFill }, thumbStyle]}
          >
            {isPending && <Spinner label={common.saving} color="primary" />}
          </Animated.View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.4 },
});
