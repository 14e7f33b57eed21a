import type { ComponentProps, ReactElement } from 'react';

import { useFirmwareState, usePreconditionStatuses } from '../../hooks/useFirmware';
import { useFormatter } from '../../hooks/useFormatter';
import { useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { toText } from '../../i18n/measurement';
import type { PreconditionStatus } from '../../services/firmware/preconditions';
import { selectIsLive } from '../../services/scooter/sessionState';
import { Icon, ListGroup, ListRow, Section } from '../ui';

const STATUS_ICONS: Record<PreconditionStatus, ComponentProps<typeof Icon>> = {
  met: { name: 'checkmark-circle', color: 'success' },
  unmet: { name: 'close-circle', color: 'danger' },
  unknown: { name: 'help-circle-outline', color: 'foregroundSecondary' },
};

export function PreconditionChecklist(): ReactElement {
  const { firmware } = useTranslations();
  const { formatPercent } = useFormatter();
  const statuses = usePreconditionStatuses();
  const phoneBatteryPct = useFirmwareState((state) => state.phoneBatteryPct ?? undefined);
  const scooterBatteryPct = useSessionState((state) =>
    selectIsLive(state) ? state.telemetry?.batteryPct : undefined,
  );

  function renderRow(
    precondition: keyof typeof firmware.checklist,
    batteryPct?: number,
  ): ReactElement {
    const status = statuses[precondition];
    const title = firmware.checklist[precondition];
    const value = batteryPct === undefined ? undefined : toText(formatPercent(batteryPct));
    return (
      <ListRow
        leading={<Icon size={22} {...STATUS_ICONS[status]} />}
        title={title}
        value={value}
        valueColor={status === 'unmet' ? 'danger' : undefined}
        accessibilityLabel={[title, firmware.checklistStatuses[status], value]
          .filter(Boolean)
          .join(', ')}
      />
    );
  }

  return (
    <Section title={firmware.checklistTitle}>
      <ListGroup>
        {renderRow('scooterBattery', scooterBatteryPct)}
        {renderRow('lock')}
        {renderRow('standstill')}
        {renderRow('phoneBattery', phoneBatteryPct)}
      </ListGroup>
    </Section>
  );
}
