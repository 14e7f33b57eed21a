import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PulseRings } from './PulseRings';
import { Text } from './Text';
import { spacing, type Tone, toneTokens } from '../../theme';

const MAX_RINGS_SIZE = 240;
const RINGS_TO_WINDOW_HEIGHT_RATIO = 0.28;
const ICON_TO_RINGS_RATIO = 0.22;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  isPulsing?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  isPulsing = false,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const ringsSize = Math.min(MAX_RINGS_SIZE, height * RINGS_TO_WINDOW_HEIGHT_RATIO);
  const iconSize = Math.round(ringsSize * ICON_TO_RINGS_RATIO);

  return (
    <View style={styles.container}>
      <PulseRings size={ringsSize} tone={tone} isPulsing={isPulsing}>
        <Icon name={icon} size={iconSize} color={toneTokens[tone].foreground} />
      </PulseRings>
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="foregroundSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.sm,
  },
  texts: { width: '100%', maxWidth: 320, gap: spacing.sm },
});
