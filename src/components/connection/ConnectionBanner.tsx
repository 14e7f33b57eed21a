import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useAppContext';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useLastSeenTime } from '../../hooks/useLastSeenTime';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { Banner } from '../ui';

/** Says why the scooter's values are not live, and offers the next step. */
export function ConnectionBanner(): ReactElement | null {
  const { connection: text, common } = useTranslations();
  const { systemSettings } = useServices();
  const session = useSession();
  const status = useConnectionStatus();
  const connection = useSessionState((state) => state.connection);
  const lastSeenTime = useLastSeenTime();

  if (!session || status === 'connected') return null;

  const title = lastSeenTime ? text.lastSeen(lastSeenTime) : text.statuses[status];
  if (status !== 'disconnected' || connection.status !== 'disconnected') {
    return <Banner icon="bluetooth" title={title} message={text.stayClose} />;
  }

  const retryAction = { label: common.retry, onPress: (): void => session.reconnect() };
  switch (connection.reason) {
    case 'bluetoothUnavailable':
      return (
        <Banner
          icon="bluetooth"
          title={title}
          message={text.bluetoothOff}
          action={{ label: text.openSettings, onPress: () => systemSettings.openPage('bluetooth') }}
        />
      );
    case 'background':
    case 'requested':
    case 'suspended':
      return (
        <Banner
          icon="bluetooth"
          title={title}
          message={text.disconnectedByRider}
          action={{ ...retryAction, label: text.connect }}
        />
      );
    case 'connectionFailed':
      return (
        <Banner icon="bluetooth" title={title} message={text.stayClose} action={retryAction} />
      );
    default:
      return (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-circle-outline"
          {...text.failures[connection.reason]}
          action={retryAction}
        />
      );
  }
}
