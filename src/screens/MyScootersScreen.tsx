import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { RenameForm } from '../components/myScooters/RenameForm';
import { SavedScooterCard } from '../components/myScooters/SavedScooterCard';
import { DeletionSheet } from '../components/rides/DeletionSheet';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  Screen,
  Sheet,
  showToast,
} from '../components/ui';
import { useStores } from '../hooks/useAppContext';
import { useActiveScooter } from '../hooks/useSession';
import { useTranslations } from '../hooks/useTranslations';
import { selectIsPermissionMissing } from '../stores/bluetoothStore';
import { RideDeletionError } from '../stores/ridesStore';
import type { Scooter } from '../types/scooter';

interface OpenSheet {
  action: 'rename' | 'forget' | 'resetRides';
  scooter: Scooter;
}

export function MyScootersScreen(): ReactElement {
  const { myScooters, dashboard, rides } = useTranslations();
  const stores = useStores();
  const scooters = useStore(stores.savedScootersStore, (state) => state.scooters);
  const isPermissionMissing = useStore(stores.bluetoothStore, selectIsPermissionMissing);
  // Without a selected scooter there is no Dashboard to lead to Settings.
  const hasSettingsButton = useActiveScooter() === null && !isPermissionMissing;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  function selectScooter(scooter: Scooter): void {
    stores.sessionStore.getState().selectSavedScooter(scooter);
    router.dismissTo('/');
  }

  function forgetScooter(scooter: Scooter): void {
    closeSheet();
    stores.forgetScooter(scooter.id).catch((error: unknown) => {
      if (error instanceof RideDeletionError) setSheet({ action: 'resetRides', scooter });
      else showToast({ tone: 'danger', message: myScooters.forgetFailed });
    });
  }

  async function resetRidesAndForget(scooter: Scooter): Promise<void> {
    await stores.ridesStore.getState().deleteDatabase();
    await stores.forgetScooter(scooter.id);
  }

  return (
    <Screen
      title={myScooters.title}
      headerAction={
        hasSettingsButton && (
          <IconButton
            icon="settings-outline"
            label={dashboard.openSettings}
            onPress={() => router.navigate('/settings')}
          />
        )
      }
      footer={<Button label={myScooters.add} icon="add" onPress={() => router.navigate('/scan')} />}
    >
      {scooters.length === 0 && (
        <EmptyState
          icon="albums-outline"
          title={myScooters.emptyTitle}
          message={myScooters.emptyMessage}
        />
      )}
      {scooters.map((scooter) => (
        <SavedScooterCard
          key={scooter.id}
          scooter={scooter}
          onSelect={() => selectScooter(scooter)}
          onRename={() => setSheet({ action: 'rename', scooter })}
          onForget={() => setSheet({ action: 'forget', scooter })}
        />
      ))}
      {sheet?.action === 'rename' && (
        <Sheet isOpen title={myScooters.renameTitle} onClose={closeSheet}>
          <RenameForm scooter={sheet.scooter} onClose={closeSheet} />
        </Sheet>
      )}
      {sheet?.action === 'forget' && (
        <ConfirmSheet
          isOpen
          isDestructive
          icon="trash-outline"
          title={myScooters.forgetTitle(sheet.scooter.nickname)}
          message={myScooters.forgetMessage}
          confirmLabel={myScooters.confirmForget}
          onConfirm={() => forgetScooter(sheet.scooter)}
          onClose={closeSheet}
        />
      )}
      {sheet?.action === 'resetRides' && (
        <DeletionSheet
          isOpen
          title={rides.loadFailure.resetTitle}
          message={myScooters.resetRidesMessage}
          confirmLabel={rides.loadFailure.resetConfirm}
          successMessage={rides.deletion.ridesDeleted}
          onDelete={() => resetRidesAndForget(sheet.scooter)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
