import { type ReactElement, useState } from 'react';

import { useStores } from '../../hooks/useAppContext';
import { useTranslations } from '../../hooks/useTranslations';
import { Button } from '../ui';
import { DeletionSheet } from './DeletionSheet';

/** The next steps when the database cannot be read: retry, or replace it with an empty one. */
export function RideRecoveryActions({ onRetry }: { onRetry: () => void }): ReactElement {
  const { common, rides } = useTranslations();
  const { loadFailure, deletion } = rides;
  const { ridesStore } = useStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button label={common.retry} onPress={onRetry} />
      <Button
        label={loadFailure.reset}
        variant="dangerSecondary"
        onPress={() => setIsSheetOpen(true)}
      />
      <DeletionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={loadFailure.resetTitle}
        message={loadFailure.resetMessage}
        confirmLabel={loadFailure.resetConfirm}
        successMessage={deletion.ridesDeleted}
        onDelete={() => ridesStore.getState().deleteDatabase()}
      />
    </>
  );
}
