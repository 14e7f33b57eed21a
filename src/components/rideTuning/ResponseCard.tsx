import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResponseCurves } from './ResponseCurves';
import { useScooterSetting } from '../../hooks/useScooterSetting';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme';
import { Badge, Card, SegmentedControl, Spinner, Text } from '../ui';

/** The names of levels 1 to 5. */
const LEVEL_NAMES = ['soft', 'gentle', 'balanced', 'lively', 'sharp'] as const;

export function ResponseCard({
  name,
}: {
  name: 'throttleLevel' | 'brakeLevel';
}): ReactElement | null {
  const { rideTuning, common } = useTranslations();
  const { value, isPending, disabled, changeValue } = useScooterSetting(name);

  if (value === null) return null;

  const title = rideTuning[name];
  const levelLabels = LEVEL_NAMES.map((levelName) => rideTuning.levels[levelName]);
  const options = levelLabels.map((levelLabel, index) => ({
    value: index + 1,
    label: String(index + 1),
    accessibilityLabel: `${title} ${index + 1}, ${levelLabel}`,
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
        {isPending && <Spinner label={common.saving} />}
        <Badge label={levelLabels[value - 1] ?? ''} tone={disabled ? 'neutral' : 'info'} />
      </View>
      <ResponseCurves selectedLevel={value} isMuted={disabled || isPending} />
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={(level) => void changeValue(level)}
        disabled={disabled}
      />
      <View aria-hidden style={styles.scale}>
        <Text variant="caption" color="foregroundSecondary">
          {rideTuning.levels.soft}
        </Text>
        <Text variant="caption" color="foregroundSecondary">
          {rideTuning.levels.sharp}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
