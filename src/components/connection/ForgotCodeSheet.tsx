import type { ReactElement } from 'react';

import { useTranslations } from '../../hooks/useTranslations';
import { Button, ListGroup, ListRow, Sheet } from '../ui';

interface ForgotCodeSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ForgotCodeSheet({ isOpen, onClose }: ForgotCodeSheetProps): ReactElement {
  const { codeEntry, common } = useTranslations();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={codeEntry.forgotCode}>
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title={codeEntry.otherPhoneTitle}
          subtitle={codeEntry.otherPhoneMessage}
        />
        <ListRow
          icon="construct-outline"
          title={codeEntry.serviceTitle}
          subtitle={codeEntry.serviceMessage}
        />
      </ListGroup>
      <Button label={common.close} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
