import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PreconditionBanner } from './PreconditionBanner';
import { PreconditionChecklist } from './PreconditionChecklist';
import { ReleaseNotes } from './ReleaseNotes';
import { VersionRow } from './VersionRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFirmwareState } from '../../hooks/useFirmware';
import { useTranslations } from '../../hooks/useTranslations';
import type { ReleaseCheck } from '../../services/firmware/releaseCheck';
import { spacing } from '../../theme';
import type { FirmwareRelease } from '../../types/firmware';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Badge, Banner, Button, Card, Screen } from '../ui';

interface UpdateOfferProps {
  installedVersion: string;
  check: ReleaseCheck;
  release: FirmwareRelease;
}

export function UpdateOffer({ installedVersion, check, release }: UpdateOfferProps): ReactElement {
  const { firmware } = useTranslations();
  const wasStartBlocked = useFirmwareState((state) => state.wasStartBlocked);
  const startUpdate = useFirmwareState((state) => state.startUpdate);
  const statusLabel = check.isDownloaded ? firmware.readyToInstall : firmware.updateAvailable;
  useAnnouncement(statusLabel);

  return (
    <Screen
      title={firmware.title}
      footer={
        <>
          {wasStartBlocked && <PreconditionBanner />}
          <Button label={firmware.update} onPress={startUpdate} />
        </>
      }
    >
      <ConnectionBanner />
      {check.failure && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={firmware.cannotCheck}
          message={firmware.installableOffline}
        />
      )}
      <Card style={styles.card}>
        <Badge hasDot label={statusLabel} />
        <VersionRow
          isUpgrade
          installedVersion={installedVersion}
          latestVersion={release.version}
          latestLabel={check.failure ? firmware.downloaded : firmware.latest}
        />
        {release.notes !== '' && <ReleaseNotes notes={release.notes} />}
      </Card>
      <PreconditionChecklist />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
