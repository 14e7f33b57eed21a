import { type ReactElement, useState } from 'react';

import { SafetySheet } from './SafetySheet';
import { useScooterSetting } from '../../hooks/useScooterSetting';
import { useSession } from '../../hooks/useSession';
import { useTranslations } from '../../hooks/useTranslations';
import { ListGroup, SwitchRow } from '../ui';

export function TuningSwitches(): ReactElement | null {
  const { rideTuning } = useTranslations();
  const session = useSession();
  const indicatorSound = useScooterSetting('indicatorSound');
  const zeroStart = useScooterSetting('zeroStart');
  const [isSafetySheetOpen, setIsSafetySheetOpen] = useState(false);

  if (indicatorSound.value === null && zeroStart.value === null) return null;

  function requestZeroStart(isOn: boolean): void {
    if (isOn) setIsSafetySheetOpen(true);
    else void zeroStart.changeValue(false);
  }

  function enableZeroStart(): void {
    setIsSafetySheetOpen(false);
    session?.controls.acknowledgeSafetyNotes();
    void zeroStart.changeValue(true);
  }

  return (
    <>
      <ListGroup>
        {indicatorSound.value !== null && (
          <SwitchRow
            icon="volume-medium-outline"
            title={rideTuning.indicatorSound}
            subtitle={rideTuning.indicatorSoundHint}
            value={indicatorSound.value}
            isPending={indicatorSound.isPending}
            disabled={indicatorSound.disabled}
            onChange={(isOn) => void indicatorSound.changeValue(isOn)}
          />
        )}
        {zeroStart.value !== null && (
          <SwitchRow
            icon="rocket-outline"
            title={rideTuning.zeroStart}
            subtitle={rideTuning.zeroStartHint}
            value={zeroStart.value}
            isPending={zeroStart.isPending}
            disabled={zeroStart.disabled}
            onChange={requestZeroStart}
          />
        )}
      </ListGroup>
      <SafetySheet
        isOpen={isSafetySheetOpen}
        onClose={() => setIsSafetySheetOpen(false)}
        onAcknowledge={enableZeroStart}
      />
    </>
  );
}
