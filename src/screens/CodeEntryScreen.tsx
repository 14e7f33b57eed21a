import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ForgotCodeSheet } from '../components/connection/ForgotCodeSheet';
import { LockoutBanner } from '../components/connection/LockoutBanner';
import { Banner, Button, CodeInput, ListGroup, Screen, SwitchRow, Text } from '../components/ui';
import { useServices, useStores } from '../hooks/useAppContext';
import { useLockoutRemainingMs } from '../hooks/useLockoutRemainingMs';
import { useSessionState } from '../hooks/useSession';
import { useTranslations } from '../hooks/useTranslations';
import { getActionErrorMessage } from '../i18n/actionErrorMessage';
import { FACTORY_CODE, isValidAccessCode } from '../services/scooter/accessCode';
import type { ActionErrorCode } from '../services/scooter/actionResult';
import { getRemainingAttemptCount } from '../services/scooter/lockout';
import { MODEL_NAMES } from '../services/scooter/models';
import { spacing } from '../theme';

export function CodeEntryScreen(): ReactElement {
  const translations = useTranslations();
  const { codeEntry } = translations;
  const { haptics } = useServices();
  const { sessionStore, savedScootersStore } = useStores();
  const { session, modelCode, cancelLogin } = useStore(sessionStore);
  const isSaved = useStore(savedScootersStore, ({ scooters }) =>
    scooters.some(({ id }) => id === session?.scooterId),
  );
  const reason = useSessionState(({ connection }) =>
    connection.status === 'codeRequired' ? connection.reason : 'noCode',
  );
  const remainingCount = useSessionState((state) => getRemainingAttemptCount(state.authAttempts));
  const lockoutRemainingMs = useLockoutRemainingMs();

  const [code, setCode] = useState('');
  // A saved scooter without a saved code means that the rider switched this off before.
  const [remember, setRemember] = useState(!isSaved || reason === 'savedCodeRejected');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<ActionErrorCode | null>(null);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  const isLockedOut = lockoutRemainingMs > 0;
  const canSubmit = isValidAccessCode(code) && !isLockedOut;

  // Leaving without a login frees the scooter. After a login, `cancelLogin` does nothing.
  useEffect(() => cancelLogin, [cancelLogin]);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setError(null);
  }

  async function submitCode(): Promise<void> {
    if (!session || !canSubmit || isSubmitting) return;
    setError(null);
    setIsSubmitting(true);
    const result = await session.submitCode(code, remember);
    if (result.ok) return router.dismissTo('/');

    setIsSubmitting(false);
    haptics.playFeedback('error');
    if (result.err === 'BAD_CODE') setCode('');
    if (session.getLockoutRemainingMs() === 0) setError(result.err);
  }

  return (
    <Screen
      title={modelCode ? MODEL_NAMES[modelCode] : ''}
      footer={
        <Button
          label={translations.connection.connect}
          disabled={!canSubmit}
          isLoading={isSubmitting}
          onPress={() => void submitCode()}
        />
      }
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="largeTitle">
          {codeEntry.title}
        </Text>
        <Text color={reason === 'noCode' ? 'foregroundSecondary' : 'warning'}>
          {reason === 'noCode' ? codeEntry.factoryHint(FACTORY_CODE) : codeEntry.reasons[reason]}
        </Text>
      </View>
      <CodeInput
        label={codeEntry.fieldLabel}
        isLabelHidden
        autoFocus
        value={code}
        onChange={changeCode}
        onSubmit={() => void submitCode()}
        disabled={isLockedOut}
        error={error === 'BAD_CODE' ? codeEntry.wrongCode(remainingCount) : null}
      />
      {isLockedOut && <LockoutBanner remainingMs={lockoutRemainingMs} />}
      {error && error !== 'BAD_CODE' && (
        <Banner
          isAnnounced
          tone="danger"
          icon="alert-circle-outline"
          title={getActionErrorMessage(error, translations)}
        />
      )}
      <ListGroup>
        <SwitchRow
          icon="phone-portrait-outline"
          title={codeEntry.remember}
          value={remember}
          onChange={setRemember}
        />
      </ListGroup>
      <Button
        label={codeEntry.forgotCode}
        variant="ghost"
        size="small"
        onPress={() => setIsHelpOpen(true)}
      />
      <ForgotCodeSheet isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingBottom: spacing.sm },
});
