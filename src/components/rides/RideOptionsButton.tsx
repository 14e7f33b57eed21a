import { type ReactElement, useState } from 'react';

import { useStores } from '../../hooks/useAppContext';
import { usePreferences } from '../../hooks/usePreferences';
import { useTranslations } from '../../hooks/useTranslations';
import type { Scooter } from '../../types/scooter';
import { Button, IconButton, ListGroup, Sheet, SwitchRow } from '../ui';
import { DeletionSheet } from './DeletionSheet';

interface RideOptionsButtonProps {
  scooter: Scooter;
  hasRides: boolean;
}

/** Opens a sheet with the recording switch and the deletion of all rides. */
export function RideOptionsButton({ scooter, hasRides }: RideOptionsButtonProps): ReactElement {
  const { common, rides } = useTranslations();
  const { options, deletion } = rides;
  const { ridesStore } = useStores();
  const { preferences, updatePreferences } = usePreferences();
  const [openSheet, setOpenSheet] = useState<'options' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={options.title}
        onPress={() => setOpenSheet('options')}
      />
      <Sheet isOpen={openSheet === 'options'} onClose={closeSheet} title={options.title}>
        <ListGroup>
          <SwitchRow
            title={options.record}
            subtitle={options.recordHint}
            value={preferences.isRideRecordingEnabled}
            onChange={(isRideRecordingEnabled) => updatePreferences({ isRideRecordingEnabled })}
          />
        </ListGroup>
        {hasRides && (
          <Button
            label={options.deleteAll}
            icon="trash-outline"
            variant="dangerSecondary"
            onPress={() => setOpenSheet('deletion')}
          />
        )}
        <Button label={common.done} variant="secondary" onPress={closeSheet} />
      </Sheet>
      <DeletionSheet
        isOpen={openSheet === 'deletion'}
        onClose={closeSheet}
        title={options.deleteAllTitle}
        message={options.deleteAllMessage(scooter.nickname)}
        successMessage={deletion.ridesDeleted}
        onDelete={() => ridesStore.getState().deleteAllRides(scooter.id)}
      />
    </>
  );
}
