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
  const { firmware: text } = useTranslations();
  const wasStartBlocked = useFirmwareState((state) => state.wasStartBlocked);
  const startUpdate = useFirmwareState((state) => state.startUpdate);
  const statusLabel = check.isDownloaded ? text.readyToInstall : text.updateAvailable;
  useAnnouncement(statusLabel);

  return (
    <Screen
      title={text.title}
      footer={
        <>
          {wasStartBlocked && <PreconditionBanner />}
          <Button label={text.update} onPress={startUpdate} />
        </>
      }
    >
      <ConnectionBanner />
      {check.failure && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={text.cannotCheck}
          message={text.installableOffline}
        />
      )}
      <Card style={styles.card}>
        <Badge hasDot label={statusLabel} />
        <VersionRow
          isUpgrade
          installedVersion={installedVersion}
          latestVersion={release.version}
          latestLabel={check.failure ? text.downloaded : text.latest}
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
