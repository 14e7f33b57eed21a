import { setBluetoothOn } from './fakeModules/blePlx';
import { phone } from './fakeModules/phoneState';
import { createNativeLink } from './nativeHarness';
import { createFakeBluetoothAdapter } from '../fakeBluetoothAdapter';
import type { FakeScooter } from '../fakeScooter/FakeScooter';
import { createFakeScooterLink } from '../fakeScooterLink';

/** The implementations of `ScooterLink` that the contract suite runs against. */
export const LINK_IMPLEMENTATIONS = [
  {
    name: 'fake link',
    createFixture(scooters: FakeScooter[]) {
      const bluetoothAdapter = createFakeBluetoothAdapter();
      return {
        link: createFakeScooterLink({ scooters, bluetoothAdapter }),
        disableBluetooth: () => bluetoothAdapter.setStatus('poweredOff'),
        revokePermission: () => bluetoothAdapter.setStatus('permissionBlocked'),
      };
    },
  },
  {
    name: 'react-native-ble-plx link',
    createFixture(scooters: FakeScooter[]) {
      return {
        link: createNativeLink({ scooters }),
        disableBluetooth: () => setBluetoothOn(false),
        revokePermission() {
          phone.permission = 'blocked';
        },
      };
    },
  },
];
