import { createRef, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { LockoutBanner } from '../components/connection/LockoutBanner';
import { ConnectionNotice } from '../components/settings/ConnectionNotice';
import { Banner, Button, CodeInput, Screen, showToast, Text } from '../components/ui';
import { type CodeField, useCodeChangeForm } from '../hooks/useCodeChangeForm';
import { useLockoutRemainingMs } from '../hooks/useLockoutRemainingMs';
import { useSessionState } from '../hooks/useSession';
import { useTranslations } from '../hooks/useTranslations';
import { type CodeChangeErrors, validateCodeChange } from '../services/scooter/accessCode';
import { selectIsLive } from '../services/scooter/sessionState';
import { spacing } from '../theme';
import { navigateBack } from '../utils/navigateBack';

const FIELDS: CodeField[] = ['currentCode', 'newCode', 'repeatedCode'];

export function ChangeCodeScreen(): ReactElement {
  const { changeCode, connection } = useTranslations();
  const isLive = useSessionState(selectIsLive);
  const isDisconnected = useSessionState((state) => state.connection.status === 'disconnected');
  const recoveredCode = useSessionState((state) => state.recoveredCode);
  const lockoutRemainingMs = useLockoutRemainingMs();
  const { values, status, setValue, getErrorMessage, submitForm } = useCodeChangeForm();
  const [inputRefs] = useState(() => FIELDS.map(() => createRef<TextInput>()));

  const isLockedOut = lockoutRemainingMs > 0;
  const isRecovering = status === 'unconfirmed' && recoveredCode === null;

  useEffect(() => {
    if (status === 'changed') navigateBack();
    if (status === 'wrongCode') inputRefs[0]?.current?.focus();
  }, [status, inputRefs]);

  useEffect(() => {
    if (status !== 'unconfirmed' || recoveredCode !== 'new') return;
    showToast({ tone: 'success', message: changeCode.success });
    navigateBack();
  }, [status, recoveredCode, changeCode]);

  function focusFirstInvalidField(errors: CodeChangeErrors): void {
    inputRefs[FIELDS.findIndex((field) => errors[field])]?.current?.focus();
  }

  function handleChange(field: CodeField, value: string): void {
    setValue(field, value);
    const errors = validateCodeChange({ ...values, [field]: value });
    if (!errors[field]) focusFirstInvalidField(errors);
  }

  function handleSubmit(): void {
    focusFirstInvalidField(validateCodeChange(values));
    void submitForm();
  }

  return (
    <Screen
      title={changeCode.title}
      footer={
        <>
          {isRecovering && (
            <Banner isAnnounced tone="warning" icon="sync-outline" {...changeCode.unconfirmed} />
          )}
          {isLockedOut && <LockoutBanner remainingMs={lockoutRemainingMs} />}
          <Button
            label={changeCode.submit}
            disabled={!isLive || isLockedOut}
            isLoading={status === 'submitting'}
            onPress={handleSubmit}
          />
        </>
      }
    >
      {(!isRecovering || isDisconnected) && <ConnectionNotice />}
      {recoveredCode === 'old' && (
        <Banner isAnnounced tone="warning" icon="key-outline" {...connection.recoveredCode.old} />
      )}
      <View style={styles.form}>
        <Text color="foregroundSecondary">{changeCode.introduction}</Text>
        {FIELDS.map((field, index) => (
          <CodeInput
            key={field}
            ref={inputRefs[index]}
            label={changeCode.fields[field]}
            autoFocus={index === 0}
            value={values[field]}
            onChange={(value) => handleChange(field, value)}
            onSubmit={handleSubmit}
            error={getErrorMessage(field)}
            disabled={isLockedOut || isRecovering}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
