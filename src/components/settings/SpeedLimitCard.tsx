import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { usePreferences } from '../../hooks/usePreferences';
import { useScooterSetting } from '../../hooks/useScooterSetting';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { toSpokenText } from '../../i18n/measurement';
import { SPEED_LIMIT_STEP_KMH } from '../../services/scooter/scooterSchemas';
import { LARGE_FONT_SCALE, sizes, spacing } from '../../theme';
import type { DeviceInfo } from '../../types/scooter';
import { Card, ListGroup, ListRow, MeasurementText, Spinner, Text } from '../ui';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SpeedLimitCard({ min, max }: DeviceInfo['maxSpeedRange']): ReactElement {
  const { colors } = useTheme();
  const { settings, common } = useTranslations();
  const { formatSpeed } = useFormatter();
  const { distanceUnit } = usePreferences().preferences;
  const { value, isPending, disabled, changeValue } = useScooterSetting('maxSpeedKmh');
  const [draggedKmh, setDraggedKmh] = useState<number | null>(null);
  const [failureCount, setFailureCount] = useState(0);

  // A slider that is disabled during a drag reports no release.
  if (disabled && draggedKmh !== null) setDraggedKmh(null);

  if (value === null) {
    return (
      <ListGroup>
        <ListRow
          icon="speedometer-outline"
          title={settings.speedLimit}
          subtitle={settings.notReadYet}
          disabled
        />
      </ListGroup>
    );
  }

  const displayedKmh = draggedKmh ?? value;
  const limit = formatSpeed(displayedKmh, distanceUnit === 'km' ? 0 : 1);
  const stepsKmh = Array.from(
    { length: (max - min) / SPEED_LIMIT_STEP_KMH + 1 },
    (_, index) => min + index * SPEED_LIMIT_STEP_KMH,
  );

  async function writeLimit(limitKmh: number): Promise<void> {
    setDraggedKmh(null);
    if (limitKmh === value) return;
    const isConfirmed = await changeValue(limitKmh);
    if (!isConfirmed) setFailureCount((count) => count + 1);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const limitKmh =
      displayedKmh +
      (nativeEvent.actionName === 'increment' ? SPEED_LIMIT_STEP_KMH : -SPEED_LIMIT_STEP_KMH);
    if (!disabled && stepsKmh.includes(limitKmh)) void writeLimit(limitKmh);
  }

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="headline">{settings.speedLimit}</Text>
          {distanceUnit !== 'km' && (
            <Text variant="caption" color="foregroundSecondary" isTabular>
              {displayedKmh} km/h
            </Text>
          )}
        </View>
        {isPending && <Spinner label={common.saving} />}
        <MeasurementText measurement={limit} variant="largeTitle" isMuted={disabled || isPending} />
      </View>
      {/* The native slider reports no release when a screen reader adjusts it. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={settings.speedLimit}
        aria-valuetext={toSpokenText(limit)}
        aria-disabled={disabled}
        aria-busy={isPending}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <View aria-hidden>
          <Slider
            // After an immediate refusal the native view never sees `value` change, so it remounts.
            key={failureCount}
            testID="speed-limit-slider"
            value={displayedKmh}
            minimumValue={min}
            maximumValue={max}
            step={SPEED_LIMIT_STEP_KMH}
            disabled={disabled}
            tapToSeek
            hitSlop={spacing.xs}
            minimumTrackTintColor={disabled ? colors.outlineStrong : colors.primary}
            maximumTrackTintColor={disabled ? colors.outline : colors.primaryOutline}
            thumbTintColor={disabled ? colors.foregroundMuted : colors.link}
            onValueChange={setDraggedKmh}
            onSlidingComplete={(limitKmh) => void writeLimit(limitKmh)}
            style={styles.slider}
          />
          <View style={styles.scale}>
            {stepsKmh.map((stepKmh) => (
              <Text
                key={stepKmh}
                variant={stepKmh === displayedKmh ? 'captionStrong' : 'caption'}
                color={stepKmh === displayedKmh && !disabled ? 'link' : 'foregroundSecondary'}
                align="center"
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
                style={styles.scaleLabel}
              >
                {formatSpeed(stepKmh, 0).value}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
  // This styles the library's wrapper view. As a row, it stretches the native slider to its height.
  slider: { height: sizes.touchTarget, flexDirection: 'row' },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
  scaleLabel: { minWidth: spacing.xl },
});
