import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { useTranslations } from '../../hooks/useTranslations';
import { Button, EmptyState, Screen } from '../ui';

export function RecoveryView({ onReload }: { onReload: () => void }): ReactElement {
  const { title, message, reload } = useTranslations().recovery;
  const { scheme } = useTheme();
  useAnnouncement(title);

  return (
    <Screen footer={<Button label={reload} icon="refresh" onPress={onReload} />}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <EmptyState icon="construct-outline" tone="warning" title={title} message={message} />
    </Screen>
  );
}
