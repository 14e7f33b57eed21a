import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useFormatter } from '../../hooks/useFormatter';
import { useSession } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { MODEL_NAMES } from '../../services/scooter/models';
import { PRESSED_OPACITY, spacing } from '../../theme';
import type { Scooter } from '../../types/scooter';
import { ConnectionBadge } from '../connection/ConnectionBadge';
import { Button, Card, ScooterIllustration, Text } from '../ui';

const MAX_ILLUSTRATION_WIDTH = 128;
const ILLUSTRATION_TO_WINDOW_WIDTH_RATIO = 0.33;

interface SavedScooterCardProps {
  scooter: Scooter;
  onSelect: () => void;
  onRename: () => void;
  onForget: () => void;
}

export function SavedScooterCard({
  scooter,
  onSelect,
  onRename,
  onForget,
}: SavedScooterCardProps): ReactElement {
  const { myScooters, connection } = useTranslations();
  const { formatDayWithTime } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const session = useSession();
  const status = useConnectionStatus();

  const { nickname } = scooter;
  const modelName = MODEL_NAMES[scooter.modelCode];
  const hasConnection = session?.scooterId === scooter.id && status !== 'disconnected';
  const lastConnected = `${myScooters.lastConnected}\n${formatDayWithTime(scooter.lastConnectedAt)}`;
  const connectionLabel = hasConnection ? myScooters.disconnect : connection.connect;
  const illustrationWidth =
    Math.min(MAX_ILLUSTRATION_WIDTH, width * ILLUSTRATION_TO_WINDOW_WIDTH_RATIO) /
    Math.max(fontScale, 1);

  return (
    <Card style={styles.card}>
      <Pressable
        role="button"
        aria-label={`${nickname}, ${modelName}, ${hasConnection ? connection.statuses[status] : lastConnected}`}
        onPress={onSelect}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Text variant="title">{nickname}</Text>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text color="foregroundSecondary" style={styles.modelName}>
              {modelName}
            </Text>
            {hasConnection ? (
              <ConnectionBadge />
            ) : (
              <Text variant="caption" color="foregroundSecondary">
                {lastConnected}
              </Text>
            )}
          </View>
          <ScooterIllustration width={illustrationWidth} />
        </View>
      </Pressable>
      <Button
        label={connectionLabel}
        accessibilityLabel={`${connectionLabel}, ${nickname}`}
        icon={hasConnection ? 'unlink-outline' : 'bluetooth'}
        variant="secondary"
        size="small"
        onPress={hasConnection ? () => session.disconnect() : onSelect}
      />
      <View style={styles.actions}>
        <Button
          label={myScooters.rename}
          accessibilityLabel={`${myScooters.rename}, ${nickname}`}
          icon="pencil"
          variant="secondary"
          size="small"
          onPress={onRename}
          style={styles.action}
        />
        <Button
          label={myScooters.forget}
          accessibilityLabel={`${myScooters.forget}, ${nickname}`}
          icon="trash-outline"
          variant="dangerSecondary"
          size="small"
          onPress={onForget}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
  texts: { flex: 1 },
  modelName: { marginBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
