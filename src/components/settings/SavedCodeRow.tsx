import { type ReactElement, useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { useSession } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import type { Credentials } from '../../services/scooter/credentialStore';
import { spacing } from '../../theme';
import { Button, Card, ListRow, Sheet, SheetHeader, showToast, Text } from '../ui';

function CodeCard({ code }: { code: string }): ReactElement {
  const [isMasked, setIsMasked] = useState(false);

  // The app switcher shows the screen before the sheet has closed.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsMasked(state !== 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    // Spaces make a screen reader speak single digits instead of one number.
    <Card accessible aria-label={[...code].join(' ')}>
      <Text variant="display" align="center" isTabular allowFontScaling={false} style={styles.code}>
        {isMasked ? '••••••' : code}
      </Text>
    </Card>
  );
}

/** Shows the saved code after the phone has authenticated its owner. It needs no connection. */
export function SavedCodeRow(): ReactElement {
  const { settings, common } = useTranslations();
  const { savedCode } = settings;
  const { ownerAuthenticator, appLifecycle } = useServices();
  const session = useSession();
  const [credentials, setCredentials] = useState<Credentials | null>(null);

  useEffect(
    () =>
      appLifecycle.subscribe((isInForeground) => {
        if (!isInForeground) setCredentials(null);
      }),
    [appLifecycle],
  );

  async function revealCode(): Promise<void> {
    try {
      const savedCredentials = await session?.readSavedCode();
      if (!savedCredentials) return showToast({ tone: 'info', message: savedCode.notSaved });

      const result = await ownerAuthenticator.authenticateOwner(savedCode.prompt, common.cancel);
      if (result === 'authenticated') setCredentials(savedCredentials);
      if (result === 'unavailable') {
        showToast({ tone: 'warning', message: savedCode.needsScreenLock });
      }
    } catch {
      showToast({ tone: 'danger', message: savedCode.readFailed });
    }
  }

  function hideCode(): void {
    setCredentials(null);
  }

  return (
    <>
      <ListRow icon="eye-outline" title={savedCode.show} onPress={() => void revealCode()} />
      {credentials && (
        <Sheet isOpen onClose={hideCode}>
          <SheetHeader icon="key" title={savedCode.title} message={savedCode.message} />
          <CodeCard code={credentials.code} />
          {credentials.pendingCode !== null && (
            <>
              <Text color="warning" align="center">
                {savedCode.pendingCode}
              </Text>
              <CodeCard code={credentials.pendingCode} />
            </>
          )}
          <Button label={common.done} variant="secondary" onPress={hideCode} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: spacing.sm },
});
