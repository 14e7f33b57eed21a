import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../hooks/useAppContext';
import { usePreferences } from '../../hooks/usePreferences';
import { useTranslations } from '../../hooks/useTranslations';
import { Banner } from '../ui';

/** Says why new rides are not stored, if they are not. */
export function RecordingStatusBanner(): ReactElement | null {
  const { list } = useTranslations().rides;
  const { preferences, updatePreferences } = usePreferences();
  const hasSaveFailed = useStore(useStores().ridesStore, (state) => state.hasSaveFailed);

  if (!preferences.isRideRecordingEnabled) {
    return (
      <Banner
        icon="pause-circle-outline"
        title={list.recordingOffTitle}
        message={list.recordingOffMessage}
        action={{
          label: list.switchOn,
          onPress: () => updatePreferences({ isRideRecordingEnabled: true }),
        }}
      />
    );
  }
  if (!hasSaveFailed) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={list.saveFailedTitle}
      message={list.saveFailedMessage}
    />
  );
}
