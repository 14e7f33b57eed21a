import { useRef, useState, type ReactElement } from 'react';

import { LockConfirmationSheet } from './LockConfirmationSheet';
import { useActionErrorFeedback } from '../../hooks/useActionErrorFeedback';
import { useServices } from '../../hooks/useAppContext';
import { useSession, useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import type { ActionResult } from '../../services/scooter/actionResult';
import { selectIsLive } from '../../services/scooter/sessionState';
import { Button } from '../ui';

/** The scooter can confirm between the taps of a double tap, and the second would undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export function LockButton({ size }: { size: 'regular' | 'large' }): ReactElement {
  const { dashboard } = useTranslations();
  const { haptics } = useServices();
  const reportActionError = useActionErrorFeedback();
  const controls = useSession()?.controls;
  const isLive = useSessionState(selectIsLive);
  const isLocked = useSessionState((state) => state.lockState?.locked ?? false);
  const isPending = useSessionState((state) => state.isLockPending);
  const [isConfirming, setIsConfirming] = useState(false);
  const lastPressAtRef = useRef(0);

  function showResult(result: ActionResult): void {
    if (result.ok) {
      haptics.playFeedback('success');
    } else if (result.err === 'CONFIRMATION_REQUIRED') {
      setIsConfirming(true);
    } else if (result.err !== 'ALREADY_PENDING') {
      reportActionError(result.err);
    }
  }

  function toggleLock(): void {
    if (Math.abs(Date.now() - lastPressAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressAtRef.current = Date.now();
    void (isLocked ? controls?.unlockScooter() : controls?.lockScooter())?.then(showResult);
  }

  function confirmLock(): void {
    setIsConfirming(false);
    void controls?.lockScooter({ isConfirmed: true }).then(showResult);
  }

  return (
    <>
      <Button
        label={isLocked ? dashboard.unlock : dashboard.lock}
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        variant={isLocked ? 'primary' : 'secondary'}
        size={size}
        disabled={!isLive}
        isLoading={isPending}
        onPress={toggleLock}
      />
      {isConfirming && (
        <LockConfirmationSheet onConfirm={confirmLock} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
