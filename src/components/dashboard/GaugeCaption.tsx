import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useLastSeenTime } from '../../hooks/useLastSeenTime';
import { useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { toText } from '../../i18n/measurement';
import { LARGE_FONT_SCALE } from '../../theme';
import { Badge, Text } from '../ui';

/** The speed limit while the scooter is ready to ride, otherwise its lock state. */
export function GaugeCaption(): ReactElement | null {
  const { dashboard } = useTranslations();
  const { formatSpeed } = useFormatter();
  const isLocked = useSessionState((state) => state.lockState?.locked);
  const limitKmh = useSessionState((state) => state.settings?.maxSpeedKmh);
  const lastSeenTime = useLastSeenTime();

  if (lastSeenTime) {
    return (
      <Badge
        tone="neutral"
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        label={`${isLocked ? dashboard.locked : dashboard.unlocked} · ${lastSeenTime}`}
      />
    );
  }
  if (isLocked) return <Badge icon="lock-closed" label={dashboard.locked} />;
  if (limitKmh === undefined) return null;
  return (
    <Text variant="caption" color="foregroundSecondary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
      {dashboard.speedLimit(toText(formatSpeed(limitKmh, 0)))}
    </Text>
  );
}
