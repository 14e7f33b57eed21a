import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppContext';
import { usePreconditionStatuses } from '../../hooks/useFirmware';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { getActionErrorMessage } from '../../i18n/actionErrorMessage';
import { findUnmetPrecondition } from '../../services/firmware/preconditions';
import type { Precondition } from '../../types/firmware';
import { Banner, type IconName, showToast, Spinner } from '../ui';

const PRECONDITION_ICONS: Record<Precondition, IconName> = {
  connection: 'bluetooth',
  scooterBattery: 'battery-dead-outline',
  phoneBattery: 'battery-dead-outline',
  standstill: 'hand-left-outline',
  lock: 'lock-open-outline',
};

/** Names the first unmet precondition, and offers to lock an unlocked scooter. */
export function PreconditionBanner(): ReactElement | null {
  const translations = useTranslations();
  const { firmware: text } = translations;
  const { haptics } = useServices();
  const session = useSession();
  const isLockPending = useSessionState((state) => state.isLockPending);
  const precondition = findUnmetPrecondition(usePreconditionStatuses());
  useAnnouncement(precondition && text.errors[precondition].title);

  if (!precondition || !session) return null;

  const lockScooter = async (): Promise<void> => {
    const result = await session.controls.lockScooter();
    haptics.playFeedback(result.ok ? 'success' : 'error');
    if (result.ok) return;
    showToast({ tone: 'danger', message: getActionErrorMessage(result.err, translations) });
  };
  const canLock = precondition === 'lock' && !isLockPending;

  return (
    <Banner
      tone="danger"
      icon={PRECONDITION_ICONS[precondition]}
      {...text.errors[precondition]}
      action={canLock ? { label: text.lock, onPress: lockScooter } : undefined}
      trailing={isLockPending && <Spinner />}
    />
  );
}
