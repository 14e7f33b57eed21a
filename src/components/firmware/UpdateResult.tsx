import type { ComponentProps, ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFirmwareState } from '../../hooks/useFirmware';
import { useTranslations } from '../../hooks/useTranslations';
import type { FirmwareJob } from '../../types/firmware';
import { navigateBack } from '../../utils/navigateBack';
import { Button, EmptyState, Screen } from '../ui';

export function UpdateResult({ job }: { job: FirmwareJob }): ReactElement {
  const { firmware, common } = useTranslations();
  const retryUpdate = useFirmwareState((state) => state.retryUpdate);
  const result: ComponentProps<typeof EmptyState> = job.error
    ? { icon: 'alert', tone: 'danger', ...firmware.errors[job.error] }
    : {
        icon: 'checkmark',
        tone: 'success',
        title: firmware.done.title,
        message: firmware.done.message(job.targetVersion),
      };
  useAnnouncement(result.title);

  return (
    <Screen
      title={firmware.title}
      footer={
        job.error ? (
          <Button label={firmware.tryAgain} onPress={retryUpdate} />
        ) : (
          <Button label={common.done} onPress={navigateBack} />
        )
      }
    >
      <EmptyState {...result} />
    </Screen>
  );
}
