import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRidingWarning } from '../../hooks/useRidingWarning';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { selectIsLive } from '../../services/scooter/sessionState';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { RidingWarningBanner } from '../rides/RidingWarningBanner';
import { Banner } from '../ui';

/** Shows only the most urgent banner, so that speed and battery stay visible. */
export function DashboardBanner(): ReactElement | null {
  const { dashboard, connection, common } = useTranslations();
  const session = useSession();
  const isLive = useSessionState(selectIsLive);
  const recoveredCode = useSessionState((state) => state.recoveredCode);
  const usesFactoryCode = useSessionState((state) => state.usesFactoryCode);
  const ridingWarning = useRidingWarning();

  if (!isLive) return <ConnectionBanner />;
  if (ridingWarning) return <RidingWarningBanner warning={ridingWarning} />;
  if (recoveredCode) {
    return (
      <Banner
        isAnnounced
        tone={recoveredCode === 'new' ? 'success' : 'warning'}
        icon="key-outline"
        {...connection.recoveredCode[recoveredCode]}
        action={{ label: common.ok, onPress: () => session?.dismissRecoveredCode() }}
      />
    );
  }
  if (usesFactoryCode) {
    return (
      <Banner
        tone="warning"
        icon="key-outline"
        title={dashboard.factoryCodeTitle}
        message={dashboard.factoryCodeMessage}
        onPress={() => router.navigate('/change-code')}
      />
    );
  }
  return null;
}
