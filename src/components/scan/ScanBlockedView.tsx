import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ScanLayout } from './ScanLayout';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useTranslations } from '../../hooks/useTranslations';
import type { Translations } from '../../i18n/locales/en';
import type { SystemSettingsPage } from '../../services/phone';
import { Button, EmptyState } from '../ui';

type ScanBlocker = keyof Translations['scan']['blockers'];

interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ScanBlockedViewProps {
  blocker: ScanBlocker;
  isStartRoute: boolean;
  onRestartScan: () => void;
}

/** Explains why the phone cannot scan, and offers the action that resolves it. */
export function ScanBlockedView({
  blocker,
  isStartRoute,
  onRestartScan,
}: ScanBlockedViewProps): ReactElement {
  const { scan, connection, myScooters } = useTranslations();
  const { systemSettings } = useServices();
  const { bluetoothStore, savedScootersStore } = useStores();
  const hasSavedScooters = useStore(savedScootersStore, (state) => state.scooters.length > 0);

  const requestPermission = (): void => void bluetoothStore.getState().requestPermission();
  const createSettingsAction = (page: SystemSettingsPage): ButtonAction => ({
    label: connection.openSettings,
    onPress: () => systemSettings.openPage(page),
  });
  const actions: Record<ScanBlocker, ButtonAction | null> = {
    notRequested: { label: scan.continue, onPress: requestPermission },
    permissionDenied: { label: scan.tryAgain, onPress: requestPermission },
    permissionBlocked: createSettingsAction('app'),
    poweredOff: createSettingsAction('bluetooth'),
    locationOff: createSettingsAction('location'),
    scanFailed: { label: scan.tryAgain, onPress: onRestartScan },
    unsupported: null,
  };
  const action = actions[blocker];

  return (
    <ScanLayout
      isStartRoute={isStartRoute}
      footer={
        <>
          {action && <Button {...action} />}
          {isStartRoute && hasSavedScooters && (
            <Button
              label={myScooters.title}
              variant="secondary"
              onPress={() => router.navigate('/my-scooters')}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon={blocker === 'locationOff' ? 'location-outline' : 'bluetooth'}
        {...scan.blockers[blocker]}
      />
    </ScanLayout>
  );
}
