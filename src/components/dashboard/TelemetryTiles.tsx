import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useFormatter } from '../../hooks/useFormatter';
import { useSessionState } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import type { Translations } from '../../i18n/locales/en';
import type { Measurement } from '../../i18n/measurement';
import { isBoardOverheated } from '../../services/scooter/safetyRules';
import { selectIsLive } from '../../services/scooter/sessionState';
import { StatRow, StatTile, type IconName } from '../ui';

interface TelemetryTileProps {
  field: keyof Translations['dashboard']['tiles'];
  icon: IconName;
  formatValue: (value: number) => Measurement;
}

function TelemetryTile({ field, icon, formatValue }: TelemetryTileProps): ReactElement {
  const { dashboard } = useTranslations();
  // Selects the formatted value, so that a change below the displayed precision renders nothing.
  const measurement = useSessionState(
    useShallow(({ telemetry }) => telemetry && formatValue(telemetry[field])),
  );
  const isLive = useSessionState(selectIsLive);
  const isOverheated = useSessionState(
    ({ telemetry }) =>
      field === 'boardTempC' && telemetry !== null && isBoardOverheated(telemetry[field]),
  );
  const tileProps = { icon, label: dashboard.tiles[field], measurement };

  if (!isLive) {
    const spokenStatus = measurement ? dashboard.outdated : undefined;
    return <StatTile {...tileProps} variant="muted" spokenStatus={spokenStatus} />;
  }
  if (isOverheated) {
    return <StatTile {...tileProps} variant="alert" spokenStatus={dashboard.tooHot} />;
  }
  return <StatTile {...tileProps} />;
}

export function TelemetryTiles(): ReactElement {
  const { formatPower, formatCurrent, formatVoltage, formatTemperature, formatDistance } =
    useFormatter();

  return (
    <>
      <StatRow>
        <TelemetryTile field="powerW" icon="flash-outline" formatValue={formatPower} />
        <TelemetryTile field="currentA" icon="pulse-outline" formatValue={formatCurrent} />
        <TelemetryTile field="voltageV" icon="battery-half-outline" formatValue={formatVoltage} />
      </StatRow>
      <StatRow>
        <TelemetryTile
          field="boardTempC"
          icon="thermometer-outline"
          formatValue={formatTemperature}
        />
        <TelemetryTile field="tripKm" icon="navigate-outline" formatValue={formatDistance} />
        <TelemetryTile field="totalKm" icon="map-outline" formatValue={formatDistance} />
      </StatRow>
    </>
  );
}
