import type { ReactElement } from 'react';

import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { ResponseCard } from '../components/rideTuning/ResponseCard';
import { TuningSwitches } from '../components/rideTuning/TuningSwitches';
import { ConnectionNotice } from '../components/settings/ConnectionNotice';
import { EmptyState, Screen } from '../components/ui';
import { useSessionState } from '../hooks/useSession';
import { useTranslations } from '../hooks/useTranslations';

const TUNING_SETTINGS = ['throttleLevel', 'brakeLevel', 'indicatorSound', 'zeroStart'] as const;

export function RideTuningScreen(): ReactElement {
  const { rideTuning } = useTranslations();
  const settings = useSessionState((state) => state.settings);

  if (!settings || TUNING_SETTINGS.every((name) => settings[name] === null)) {
    return (
      <Screen title={rideTuning.title}>
        <ConnectionBanner />
        <EmptyState
          icon="options-outline"
          {...(settings ? rideTuning.unsupported : rideTuning.notRead)}
        />
      </Screen>
    );
  }
  return (
    <Screen title={rideTuning.title}>
      <ConnectionNotice />
      <ResponseCard name="throttleLevel" />
      <ResponseCard name="brakeLevel" />
      <TuningSwitches />
    </Screen>
  );
}
