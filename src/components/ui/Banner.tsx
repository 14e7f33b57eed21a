import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing, type Tone, toneTokens } from '../../theme';

/** The action wraps to its own line when it would leave the icon and text less than this. */
const MIN_CONTENT_WIDTH = 180;

interface BannerProps {
  tone?: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Makes the whole banner a button with a chevron. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
  /** Has the screen reader speak `title` when the banner appears. */
  isAnnounced?: boolean;
}

export function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  onPress,
  action,
  trailing,
  isAnnounced = false,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, tint, outline } = toneTokens[tone];
  useAnnouncement(isAnnounced ? title : null);

  return (
    <Card
      onPress={onPress}
      style={[styles.banner, { backgroundColor: colors[tint], borderColor: colors[outline] }]}
    >
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <Icon name={icon} size={22} color={foreground} />
        <View accessible={!onPress} role={onPress ? undefined : 'alert'} style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="foregroundSecondary">
              {message}
            </Text>
          )}
        </View>
        {trailing}
        {onPress && <Icon name="chevron-forward" size={18} color="foregroundSecondary" />}
      </View>
      {action && <Button variant="ghost" size="small" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
  },
  content: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
