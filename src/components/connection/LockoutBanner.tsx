import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslations } from '../../hooks/useTranslations';
import { Banner, Text } from '../ui';

export function LockoutBanner({ remainingMs }: { remainingMs: number }): ReactElement {
  const { codeEntry } = useTranslations();
  const { formatCountdown } = useFormatter();

  return (
    <Banner
      isAnnounced
      tone="danger"
      icon="time-outline"
      title={codeEntry.lockoutTitle}
      message={codeEntry.lockoutMessage}
      trailing={
        <Text role="timer" variant="title" color="danger" isTabular>
          {formatCountdown(remainingMs)}
        </Text>
      }
    />
  );
}
