import type { ReactElement } from 'react';

import { useActionErrorFeedback } from '../../hooks/useActionErrorFeedback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppContext';
import { usePreconditionStatuses } from '../../hooks/useFirmware';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { findUnmetPrecondition } from '../../services/firmware/preconditions';
import type { Precondition } from '../../types/firmware';
import { Banner, type IconName, Spinner } from '../ui';

const PRECONDITION_ICONS: Record<Precondition, IconName> = {
  connection: 'bluetooth',
  scooterBattery: 'battery-dead-outline',
  phoneBattery: 'battery-dead-outline',
  standstill: 'hand-left-outline',
  lock: 'lock-open-outline',
};

/** Names the first unmet precondition, and offers to lock an unlocked scooter. */
export function PreconditionBanner(): ReactElement | null {
  const { firmware } = useTranslations();
  const { haptics } = useServices();
  const reportActionError = useActionErrorFeedback();
  const session = useSession();
  const isLockPending = useSessionState((state) => state.isLockPending);
  const precondition = findUnmetPrecondition(usePreconditionStatuses());
  useAnnouncement(precondition && firmware.errors[precondition].title);

  if (!precondition || !session) return null;

  const lockScooter = async (): Promise<void> => {
    const result = await session.controls.lockScooter();
    if (result.ok) haptics.playFeedback('success');
    else reportActionError(result.err);
  };
  const canLock = precondition === 'lock' && !isLockPending;

  return (
    <Banner
      tone="danger"
      icon={PRECONDITION_ICONS[precondition]}
      {...firmware.errors[precondition]}
      action={canLock ? { label: firmware.lock, onPress: lockScooter } : undefined}
      trailing={isLockPending && <Spinner />}
    />
  );
}
