import { useSessionState } from './useSession';
import { useTranslations } from './useTranslations';
import { toSpokenText, type Measurement } from '../i18n/measurement';
import { selectIsLive } from '../services/scooter/sessionState';

/** One phrase for a screen reader, such as "Battery, 78 percent, not up to date". */
export function useSpokenReading(label: string, measurement: Measurement | null): string {
  const { common, dashboard } = useTranslations();
  const isLive = useSessionState(selectIsLive);

  if (!measurement) return `${label}, ${common.noValue}`;
  const phrase = `${label}, ${toSpokenText(measurement)}`;
  return isLive ? phrase : `${phrase}, ${dashboard.outdated}`;
}
