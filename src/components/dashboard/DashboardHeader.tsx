import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { LARGE_FONT_SCALE, PRESSED_OPACITY, sizes, spacing } from '../../theme';
import { ConnectionBadge } from '../connection/ConnectionBadge';
import { Badge, Icon, IconButton, Text } from '../ui';

export function DashboardHeader({ nickname }: { nickname: string }): ReactElement {
  const { dashboard, connection } = useTranslations();
  const status = useConnectionStatus();
  const isZeroStartOn = useSessionState((state) => state.telemetry?.zeroStart ?? false);
  const spokenParts = [nickname, connection.statuses[status], isZeroStartOn && dashboard.zeroStart];

  return (
    <View style={styles.header}>
      <Pressable
        role="button"
        aria-label={dashboard.switchScooter(spokenParts.filter(Boolean).join(', '))}
        onPress={() => router.navigate('/my-scooters')}
        style={({ pressed }) => [styles.scooter, pressed && styles.pressed]}
      >
        <View style={styles.titleRow}>
          <Text
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={styles.nickname}
          >
            {nickname}
          </Text>
          <Icon name="chevron-down" size={18} color="foregroundSecondary" />
        </View>
        <View style={styles.badges}>
          <ConnectionBadge />
          {isZeroStartOn && <Badge tone="warning" icon="rocket" label={dashboard.zeroStart} />}
        </View>
      </Pressable>
      <IconButton
        icon="stats-chart-outline"
        label={dashboard.openRides}
        onPress={() => router.navigate('/rides')}
      />
      <IconButton
        icon="settings-outline"
        label={dashboard.openSettings}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  scooter: { flex: 1, minHeight: sizes.touchTarget, gap: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nickname: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
