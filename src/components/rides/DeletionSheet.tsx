import { type ReactElement, useState } from 'react';

import { useTranslations } from '../../hooks/useTranslations';
import { ConfirmSheet, showToast } from '../ui';

interface DeletionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel?: string;
  successMessage: string;
  onDelete: () => Promise<void>;
}

/** Asks for confirmation, runs `onDelete`, and reports its outcome in a toast. */
export function DeletionSheet({
  confirmLabel,
  successMessage,
  onDelete,
  ...sheetProps
}: DeletionSheetProps): ReactElement {
  const { deletion } = useTranslations().rides;
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    try {
      await onDelete();
      showToast({ tone: 'success', message: successMessage });
    } catch {
      showToast({ tone: 'danger', message: deletion.failed });
    }
    setIsDeleting(false);
    sheetProps.onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="trash-outline"
      confirmLabel={confirmLabel ?? deletion.confirm}
      isDestructive
      isLoading={isDeleting}
      onConfirm={() => void confirmDeletion()}
    />
  );
}
