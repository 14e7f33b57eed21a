import type { ComponentProps, ReactElement } from 'react';

import { VersionRow } from './VersionRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFirmwareState } from '../../hooks/useFirmware';
import { useTranslations } from '../../hooks/useTranslations';
import type { Translations } from '../../i18n/locales/en';
import type { ReleaseCheck } from '../../services/firmware/releaseCheck';
import { Button, Card, EmptyState, Screen } from '../ui';

interface CheckStatusProps {
  installedVersion: string;
  check: ReleaseCheck | null;
}

function describeCheck(
  check: ReleaseCheck | null,
  firmware: Translations['firmware'],
): ComponentProps<typeof EmptyState> {
  if (!check) return { icon: 'cloud-download-outline', title: firmware.checking, isPulsing: true };
  if (!check.failure) return { icon: 'checkmark', tone: 'success', ...firmware.upToDate };
  return {
    icon: 'cloud-offline-outline',
    tone: 'warning',
    title: firmware.cannotCheck,
    message: firmware.checkFailures[check.failure],
  };
}

/** The Firmware screen while there is nothing to install. */
export function CheckStatus({ installedVersion, check }: CheckStatusProps): ReactElement {
  const { firmware } = useTranslations();
  const checkForUpdate = useFirmwareState((state) => state.checkForUpdate);
  const status = describeCheck(check, firmware);
  useAnnouncement(status.title);

  return (
    <Screen
      title={firmware.title}
      footer={
        check && (
          <Button
            label={firmware.checkAgain}
            variant={check.failure ? 'primary' : 'secondary'}
            onPress={checkForUpdate}
          />
        )
      }
    >
      <Card>
        <VersionRow installedVersion={installedVersion} latestVersion={check?.release?.version} />
      </Card>
      <EmptyState {...status} />
    </Screen>
  );
}
