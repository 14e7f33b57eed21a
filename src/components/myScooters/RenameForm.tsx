import { useState, type ReactElement } from 'react';

import { useStores } from '../../hooks/useAppContext';
import { useTranslations } from '../../hooks/useTranslations';
import { MAX_NICKNAME_LENGTH, parseNickname } from '../../services/scooter/nickname';
import type { Scooter } from '../../types/scooter';
import { Button, TextField } from '../ui';

interface RenameFormProps {
  scooter: Scooter;
  onClose: () => void;
}

export function RenameForm({ scooter, onClose }: RenameFormProps): ReactElement {
  const { myScooters, connection, common } = useTranslations();
  const { savedScootersStore } = useStores();
  const [input, setInput] = useState(scooter.nickname);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    setErrorMessage(null);
  }

  function saveNickname(): void {
    const result = parseNickname(input);
    if (result.ok) {
      savedScootersStore
        .getState()
        .renameScooter(scooter.id, result.nickname)
        .then(onClose, () => setErrorMessage(connection.actionErrors.storageFailed));
    } else if (result.error === 'empty') {
      setErrorMessage(myScooters.nicknameEmpty);
    } else {
      setErrorMessage(myScooters.nicknameTooLong(MAX_NICKNAME_LENGTH));
    }
  }

  return (
    <>
      <TextField
        label={myScooters.nicknameLabel}
        value={input}
        onChange={changeInput}
        onSubmitEditing={saveNickname}
        error={errorMessage}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={common.save} onPress={saveNickname} />
      <Button label={common.cancel} variant="secondary" onPress={onClose} />
    </>
  );
}
