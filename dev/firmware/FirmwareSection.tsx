import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { StandInFault } from './standInServer';
import type { UpdateSettings } from './updateSettings';
import { Button, Icon, ListGroup, ListRow, Section, SwitchRow } from '../../src/components/ui';
import type { FakeScooter } from '../../test/fakeScooter/FakeScooter';
import { ChoiceRow } from '../panel/ChoiceRow';
import { SliderRow } from '../panel/SliderRow';

const INITIAL_FIRMWARE_VERSION = '2.3.0';

const SERVER_OPTIONS = [
  { value: 'real', label: 'Real server' },
  { value: 'standIn', label: 'Stand-in' },
] as const;

const FAULT_OPTIONS: { fault: StandInFault; label: string }[] = [
  { fault: 'none', label: 'Serve version 2.4.1' },
  { fault: 'delay', label: 'Delay by 4 s' },
  { fault: 'timeout', label: 'Delay beyond the timeout' },
  { fault: 'serverError', label: 'Fail with status 503' },
  { fault: 'wrongHash', label: 'Return a wrong hash' },
  { fault: 'noRelease', label: 'Withdraw the release' },
];

interface FirmwareSectionProps {
  scooter: FakeScooter;
  settingsStore: StoreApi<UpdateSettings>;
}

export function FirmwareSection({ scooter, settingsStore }: FirmwareSectionProps): ReactElement {
  const settings = useStore(settingsStore);
  const updateSettings = settingsStore.setState;

  function resetFirmware(): void {
    scooter.update({ firmwareVersion: INITIAL_FIRMWARE_VERSION });
    // The app reads the version when it connects.
    scooter.dropConnection();
  }

  return (
    <Section title="Firmware update">
      <ListGroup>
        <ChoiceRow
          label="Server"
          options={SERVER_OPTIONS}
          value={settings.server}
          onChange={(server) => updateSettings({ server })}
        />
        {settings.server === 'standIn' &&
          FAULT_OPTIONS.map(({ fault, label }) => {
            const isSelected = fault === settings.standInFault;
            return (
              <ListRow
                key={fault}
                role="radio"
                aria-checked={isSelected}
                title={label}
                onPress={() => updateSettings({ standInFault: fault })}
                trailing={<Icon name={`radio-button-${isSelected ? 'on' : 'off'}`} color="link" />}
              />
            );
          })}
        <SwitchRow
          title="Phone offline"
          value={settings.isOffline}
          onChange={(isOffline) => updateSettings({ isOffline })}
        />
        <SwitchRow
          title="Phone reports its battery"
          value={settings.isPhoneBatteryReported}
          onChange={(isPhoneBatteryReported) => updateSettings({ isPhoneBatteryReported })}
        />
        {settings.isPhoneBatteryReported && (
          <SliderRow
            label="Phone battery"
            unit="%"
            value={settings.phoneBatteryPct}
            max={100}
            onChange={(phoneBatteryPct) => updateSettings({ phoneBatteryPct })}
          />
        )}
      </ListGroup>
      <Button
        label={`Reset firmware to ${INITIAL_FIRMWARE_VERSION}`}
        variant="secondary"
        size="small"
        onPress={resetFirmware}
      />
    </Section>
  );
}
