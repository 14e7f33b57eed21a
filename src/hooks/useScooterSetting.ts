import { useActionErrorFeedback } from './useActionErrorFeedback';
import { useSession, useSessionState } from './useSession';
import {
  selectIsLive,
  type SettingName,
  type SettingValues,
} from '../services/scooter/sessionState';

type SettingLookup = { [Name in SettingName]?: SettingValues[Name] | null };

interface ScooterSetting<Value> {
  /** The requested value while `isPending`, else the confirmed one. `null` if unknown or unsupported. */
  value: Value | null;
  isPending: boolean;
  disabled: boolean;
  /** Resolves to whether the scooter confirmed `value`. A failure shows a toast. */
  changeValue: (value: Value) => Promise<boolean>;
}

export function useScooterSetting<Name extends SettingName>(
  name: Name,
): ScooterSetting<SettingValues[Name]> {
  const reportActionError = useActionErrorFeedback();
  const session = useSession();
  const confirmedValues = useSessionState<SettingLookup | null>((state) => state.settings);
  const pendingValues = useSessionState<SettingLookup>((state) => state.pendingSettings);
  const isLive = useSessionState(selectIsLive);

  async function changeValue(value: SettingValues[Name]): Promise<boolean> {
    if (!session) return false;
    const result = await session.controls.changeSetting(name, value);
    if (!result.ok) reportActionError(result.err);
    return result.ok;
  }

  return {
    value: pendingValues[name] ?? confirmedValues?.[name] ?? null,
    isPending: pendingValues[name] !== undefined,
    disabled: !isLive,
    changeValue,
  };
}
