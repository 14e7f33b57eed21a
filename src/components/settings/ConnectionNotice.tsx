import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { selectIsLive } from '../../services/scooter/sessionState';
import { spacing } from '../../theme';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Text } from '../ui';

/** Says why the controls below it are disabled. */
export function ConnectionNotice(): ReactElement | null {
  const { settings } = useTranslations();
  const isLive = useSessionState(selectIsLive);

  if (isLive) return null;
  return (
    <>
      <ConnectionBanner />
      <Text variant="caption" color="foregroundSecondary" style={styles.reason}>
        {settings.needsConnection}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: spacing.xs },
});
