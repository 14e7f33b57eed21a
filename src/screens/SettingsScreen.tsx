import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ScooterSettingsSection } from '../components/settings/ScooterSettingsSection';
import { ListGroup, ListRow, Screen, Section } from '../components/ui';
import { useActiveScooter } from '../hooks/useSession';
import { useTranslations } from '../hooks/useTranslations';

export function SettingsScreen(): ReactElement {
  const { settings, myScooters, display, about } = useTranslations();
  const scooter = useActiveScooter();

  return (
    <Screen title={settings.title}>
      {scooter && <ScooterSettingsSection key={scooter.id} scooter={scooter} />}
      <Section title={settings.appSection}>
        <ListGroup>
          <ListRow
            icon="albums-outline"
            title={myScooters.title}
            onPress={() => router.navigate('/my-scooters')}
          />
          <ListRow
            icon="color-palette-outline"
            title={display.title}
            onPress={() => router.navigate('/display')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={about.title}
            onPress={() => router.navigate('/about')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
