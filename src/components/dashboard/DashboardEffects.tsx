import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppContext';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';

/** Screen-reader announcements and the wake lock, kept apart so that they re-render nothing else. */
export function DashboardEffects(): null {
  const { dashboard, connection } = useTranslations();
  const { wakeLock } = useServices();
  const isFocused = useIsFocused();
  const status = useConnectionStatus();
  const isLocked = useSessionState((state) => state.telemetry?.locked);

  const lockMessage = isLocked ? dashboard.locked : dashboard.unlocked;
  useAnnouncement(connection.statuses[status]);
  useAnnouncement(isLocked === undefined ? null : lockMessage);

  const isConnected = status === 'connected' || status === 'stale';
  const shouldStayAwake = isFocused && isConnected && isLocked === false;
  useEffect(() => {
    if (shouldStayAwake) return wakeLock.acquire('dashboard');
  }, [shouldStayAwake, wakeLock]);

  return null;
}
