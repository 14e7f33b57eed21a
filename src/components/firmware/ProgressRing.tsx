import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { toText } from '../../i18n/measurement';
import { MAX_ATTEMPT_COUNT } from '../../services/firmware/updateJob';
import { LARGE_FONT_SCALE, spacing } from '../../theme';
import type { RunningFirmwareJob } from '../../types/firmware';
import { Spinner, Text } from '../ui';

const MIN_RING_SIZE = 190;
const MAX_RING_SIZE = 232;
const RING_TO_WINDOW_HEIGHT_RATIO = 0.34;
const FONT_TO_RING_RATIO = 0.24;
const STROKE_WIDTH = 14;

export function ProgressRing({ job }: { job: RunningFirmwareJob }): ReactElement {
  const { colors } = useTheme();
  const { firmware } = useTranslations();
  const { formatDuration, formatPercent } = useFormatter();
  const preferredSize = useWindowDimensions().height * RING_TO_WINDOW_HEIGHT_RATIO;
  const ringSize = Math.max(MIN_RING_SIZE, Math.min(MAX_RING_SIZE, preferredSize));
  const fontSize = Math.round(ringSize * FONT_TO_RING_RATIO);
  const progressPct = Math.floor(job.progress * 100);
  const percentage = formatPercent(progressPct);

  function getCaption(): string | null {
    if (job.isReconnecting) return firmware.attempt(job.attemptNumber, MAX_ATTEMPT_COUNT);
    if (!job.remainingSeconds) return null;
    return firmware.timeLeft(toText(formatDuration(job.remainingSeconds * 1000)));
  }
  const caption = getCaption();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={[firmware.steps[job.state], caption].filter(Boolean).join(', ')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progressPct}
    >
      {/* The animated variant renders each frame on the JS thread, which also writes the packets. */}
      <CircularProgress
        size={ringSize}
        width={STROKE_WIDTH}
        fill={job.progress * 100}
        rotation={0}
        lineCap="round"
        tintColor={job.isReconnecting ? colors.warning : colors.primaryBright}
        backgroundColor={colors.outline}
      />
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <View style={styles.percentage}>
          <Text variant="hero" isTabular style={{ fontSize, lineHeight: fontSize + spacing.sm }}>
            {percentage.value}
          </Text>
          <Text variant="title" color="foregroundSecondary" maxFontSizeMultiplier={1}>
            {percentage.unit}
          </Text>
        </View>
        <View style={styles.caption}>
          {caption ? (
            <Text
              color="foregroundSecondary"
              align="center"
              isTabular
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {caption}
            </Text>
          ) : (
            <View aria-hidden>
              <Spinner />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  percentage: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  caption: { minHeight: spacing.xl },
});
