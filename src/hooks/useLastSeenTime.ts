import { useFormatter } from './useFormatter';
import { useSessionState } from './useSession';
import { getDaysAgo } from '../i18n/dateFormatter';
import { selectIsLive } from '../services/scooter/sessionState';

/** The formatted time of the last frame, or `null` while values are live or none has arrived. */
export function useLastSeenTime(): string | null {
  const { formatTime, formatDayWithTime } = useFormatter();
  const lastSeenAt = useSessionState((state) =>
    selectIsLive(state) ? undefined : state.lockState?.confirmedAt,
  );

  if (lastSeenAt === undefined) return null;
  return getDaysAgo(lastSeenAt) === 0 ? formatTime(lastSeenAt) : formatDayWithTime(lastSeenAt);
}
