import type { ComponentProps, ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFirmwareState } from '../../hooks/useFirmware';
import { useTranslations } from '../../hooks/useTranslations';
import type { FirmwareJob } from '../../types/firmware';
import { Button, EmptyState, navigateBack, Screen } from '../ui';

export function UpdateResult({ job }: { job: FirmwareJob }): ReactElement {
  const { firmware: text, common } = useTranslations();
  const retryUpdate = useFirmwareState((state) => state.retryUpdate);
  const result: ComponentProps<typeof EmptyState> = job.error
    ? { icon: 'alert', tone: 'danger', ...text.errors[job.error] }
    : {
        icon: 'checkmark',
        tone: 'success',
        title: text.done.title,
        message: text.done.message(job.targetVersion),
      };
  useAnnouncement(result.title);

  return (
    <Screen
      title={text.title}
      footer={
        job.error ? (
          <Button label={text.tryAgain} onPress={retryUpdate} />
        ) : (
          <Button label={common.done} onPress={navigateBack} />
        )
      }
    >
      <EmptyState {...result} />
    </Screen>
  );
}
