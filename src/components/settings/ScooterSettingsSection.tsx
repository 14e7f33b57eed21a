import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ConnectionNotice } from './ConnectionNotice';
import { SavedCodeRow } from './SavedCodeRow';
import { SpeedLimitCard } from './SpeedLimitCard';
import { useTranslations } from '../../hooks/useTranslations';
import { isPremium } from '../../services/scooter/models';
import type { Scooter } from '../../types/scooter';
import { ListGroup, ListRow, Section } from '../ui';

export function ScooterSettingsSection({ scooter }: { scooter: Scooter }): ReactElement {
  const { settings, rideTuning, changeCode } = useTranslations();
  const hasPremiumFeatures = isPremium(scooter.modelCode);

  return (
    <>
      <ConnectionNotice />
      <SpeedLimitCard {...scooter.maxSpeedRange} />
      <Section title={scooter.nickname}>
        <ListGroup>
          {hasPremiumFeatures && (
            <ListRow
              icon="options-outline"
              title={rideTuning.title}
              onPress={() => router.navigate('/ride-tuning')}
            />
          )}
          {hasPremiumFeatures && (
            <ListRow
              icon="hardware-chip-outline"
              title={settings.firmware}
              value={scooter.firmwareVersion}
              onPress={() => router.navigate('/firmware')}
            />
          )}
          <ListRow
            icon="key-outline"
            title={changeCode.title}
            onPress={() => router.navigate('/change-code')}
          />
          <SavedCodeRow />
          <ListRow
            icon="battery-half-outline"
            title={settings.batteryType}
            value={scooter.batteryType}
          />
        </ListGroup>
      </Section>
    </>
  );
}
