import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignalBars } from './SignalBars';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { MODEL_NAMES } from '../../services/scooter/models';
import { MAX_SIGNAL_LEVEL, type NearbyScooter } from '../../services/scooter/scooterScan';
import { radii, spacing } from '../../theme';
import { Badge, Card, Icon, ScooterIllustration, Spinner, Text } from '../ui';

interface NearbyScooterRowProps {
  scooter: NearbyScooter;
  /** Defined only for a saved scooter. */
  nickname: string | undefined;
  isConnecting: boolean;
  onPress: () => void;
}

export function NearbyScooterRow({
  scooter,
  nickname,
  isConnecting,
  onPress,
}: NearbyScooterRowProps): ReactElement {
  const { colors } = useTheme();
  const { scan, connection } = useTranslations();

  const isKnown = nickname !== undefined;
  const modelName = MODEL_NAMES[scooter.modelCode];
  const title = nickname ?? modelName;
  const description = isKnown ? modelName : scan.serial(scooter.serial);
  const subtitle = isConnecting ? connection.statuses.connecting : description;
  const spokenSignal = scan.signal(scooter.signalLevel, MAX_SIGNAL_LEVEL);

  return (
    <Card
      aria-label={[title, isKnown && scan.known, subtitle, spokenSignal].filter(Boolean).join(', ')}
      aria-busy={isConnecting}
      disabled={isConnecting}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.thumbnail, { backgroundColor: colors.primaryTint }]}>
        <ScooterIllustration width={46} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="headline" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {isKnown && <Badge label={scan.known} />}
        </View>
        <Text variant="caption" color="foregroundSecondary">
          {subtitle}
        </Text>
      </View>
      <SignalBars level={scooter.signalLevel} />
      {isConnecting ? <Spinner /> : <Icon name="chevron-forward" color="foregroundSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { flexShrink: 1 },
});
