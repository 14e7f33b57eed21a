import type { ComponentProps, ReactElement } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslations } from '../../hooks/useTranslations';
import { toText } from '../../i18n/measurement';
import { type RunningFirmwareJob, UPDATE_STEPS, type UpdateStep } from '../../types/firmware';
import { Icon, ListGroup, ListRow } from '../ui';

type StepStatus = 'completed' | 'active' | 'pending';

const STATUS_ICONS: Record<StepStatus, ComponentProps<typeof Icon>> = {
  completed: { name: 'checkmark-circle', color: 'success' },
  active: { name: 'radio-button-on', color: 'link' },
  pending: { name: 'radio-button-off', color: 'foregroundSecondary' },
};

function getStepStatus(step: UpdateStep, activeStep: UpdateStep): StepStatus {
  if (step === activeStep) return 'active';
  return UPDATE_STEPS.indexOf(step) < UPDATE_STEPS.indexOf(activeStep) ? 'completed' : 'pending';
}

export function UpdateSteps({ job }: { job: RunningFirmwareJob }): ReactElement {
  const { firmware } = useTranslations();
  const { formatByteSize } = useFormatter();
  const totalSize = toText(formatByteSize(job.sizeBytes));
  const completedSize = formatByteSize(job.progress * job.sizeBytes, job.sizeBytes).value;
  const sizesByStatus = {
    completed: totalSize,
    active: firmware.partOfTotal(completedSize, totalSize),
    pending: undefined,
  };

  return (
    <ListGroup>
      {UPDATE_STEPS.map((step) => {
        const status = getStepStatus(step, job.state);
        return (
          <ListRow
            key={step}
            leading={<Icon size={22} {...STATUS_ICONS[status]} />}
            title={firmware.steps[step]}
            value={step === 'verifying' ? undefined : sizesByStatus[status]}
            accessibilityLabel={`${firmware.steps[step]}, ${firmware.stepStatuses[status]}`}
          />
        );
      })}
    </ListGroup>
  );
}
