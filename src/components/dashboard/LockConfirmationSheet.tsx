import type { ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { toText } from '../../i18n/measurement';
import { ConfirmSheet } from '../ui';

interface LockConfirmationSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function LockConfirmationSheet(props: LockConfirmationSheetProps): ReactElement {
  const { dashboard } = useTranslations();
  const { formatSpeed } = useFormatter();
  const speedKmh = useSessionState((state) => state.telemetry?.speedKmh ?? 0);

  return (
    <ConfirmSheet
      isOpen
      icon="lock-closed"
      title={dashboard.confirmLockTitle}
      message={dashboard.confirmLockMessage(toText(formatSpeed(speedKmh)))}
      confirmLabel={dashboard.confirmLock}
      {...props}
    />
  );
}
