import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, ListGroup, ListRow, ScooterIllustration, Screen, Text } from '../components/ui';
import { useServices } from '../hooks/useAppContext';
import { useTranslations } from '../hooks/useTranslations';
import { spacing } from '../theme';

export function AboutScreen(): ReactElement {
  const { about, privacy } = useTranslations();
  const { appVersion } = useServices();

  return (
    <Screen title={about.title}>
      <View style={styles.introduction}>
        <ScooterIllustration width={200} />
        <Text variant="largeTitle">Voltdeck</Text>
        <Badge label={about.version(appVersion)} />
        <Text color="foregroundSecondary" align="center">
          {about.description}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title={privacy.title}
          subtitle={about.privacyHint}
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          icon="document-text-outline"
          title={about.licenses}
          subtitle={about.licensesHint}
          onPress={() => router.navigate('/licenses')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});
