import { type ReactElement, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { ChoiceRow } from './ChoiceRow';
import { ListGroup, Section, SwitchRow } from '../../src/components/ui';
import type { DevServices } from '../devServices';

const STATE_OPTIONS = [
  { value: 'ready', label: 'On' },
  { value: 'poweredOff', label: 'Off' },
  { value: 'unsupported', label: 'Missing' },
] as const;

const PERMISSION_OPTIONS = [
  { value: 'ready', label: 'Granted' },
  { value: 'permissionDenied', label: 'Denied' },
  { value: 'permissionBlocked', label: 'Blocked' },
] as const;

export function BluetoothSection({ services }: { services: DevServices }): ReactElement {
  const { bluetoothAdapter, scooterLink, systemSettings } = services;
  const status = useSyncExternalStore(bluetoothAdapter.subscribe, () => bluetoothAdapter.status);
  const location = useStore(systemSettings.locationStore);
  const faults = useStore(scooterLink.faultStore);
  const isPermissionMissing = status === 'permissionDenied' || status === 'permissionBlocked';

  return (
    <Section title="Bluetooth">
      <ListGroup>
        <ChoiceRow
          label="State"
          options={STATE_OPTIONS}
          value={isPermissionMissing ? 'ready' : status}
          onChange={bluetoothAdapter.setStatus}
        />
        <ChoiceRow
          label="Permission"
          options={PERMISSION_OPTIONS}
          value={isPermissionMissing ? status : 'ready'}
          onChange={bluetoothAdapter.setStatus}
        />
        <SwitchRow
          title="Location services"
          subtitle="Needed to scan up to Android 11"
          value={location.isEnabled}
          onChange={(isEnabled) => systemSettings.locationStore.setState({ isEnabled })}
        />
        <SwitchRow
          title="Fail new scans"
          value={faults.isScanFailing}
          onChange={(isScanFailing) => scooterLink.faultStore.setState({ isScanFailing })}
        />
      </ListGroup>
    </Section>
  );
}
