import type { ReactElement } from 'react';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';
import { useTranslations } from '../../hooks/useTranslations';

interface ConfirmSheetProps {
  isOpen: boolean;
  /** Called on Cancel and on dismissal, not after `onConfirm`. */
  onClose: () => void;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  ...headerProps
}: ConfirmSheetProps): ReactElement {
  const { common } = useTranslations();

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader tone={isDestructive ? 'danger' : 'info'} {...headerProps} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={common.cancel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
