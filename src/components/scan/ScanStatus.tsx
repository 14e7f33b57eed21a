import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslations } from '../../hooks/useTranslations';
import { spacing } from '../../theme';
import { PulseRings, ScooterIllustration, Text } from '../ui';

const MAX_RINGS_SIZE = 290;
const RINGS_TO_WINDOW_HEIGHT_RATIO = 0.32;
const ILLUSTRATION_TO_RINGS_RATIO = 0.68;

/** The pulsing illustration, and a caption that says whether the scan has found anything. */
export function ScanStatus({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const { scan } = useTranslations();
  const { height } = useWindowDimensions();
  const ringsSize = Math.min(MAX_RINGS_SIZE, height * RINGS_TO_WINDOW_HEIGHT_RATIO);
  useAnnouncement(isEmpty ? scan.empty : null);

  return (
    <View style={styles.container}>
      <PulseRings size={ringsSize}>
        <ScooterIllustration width={ringsSize * ILLUSTRATION_TO_RINGS_RATIO} />
      </PulseRings>
      <View style={styles.caption}>
        {isEmpty && (
          <Text variant="headline" align="center">
            {scan.empty}
          </Text>
        )}
        <Text color="foregroundSecondary" align="center">
          {isEmpty ? scan.emptyHint : scan.searching}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingTop: spacing.md },
  caption: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
