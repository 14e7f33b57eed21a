import type { BleConnection } from './bleConnection';
import { createBleConnector } from './bleConnector';
import { createBleScanner } from './bleScanner';
import type { BluetoothAdapter } from '../../services/scooter/bluetoothAdapter';
import type { ScooterLink } from '../../services/scooter/scooterLink';

export function createBleScooterLink(adapter: BluetoothAdapter): ScooterLink {
  return {
    ...createBleScanner(adapter),
    ...createBleConnector(adapter),
    read: (connection: BleConnection, characteristic) => connection.read(characteristic),
    subscribe: (connection: BleConnection, characteristic, listener) =>
      connection.subscribe(characteristic, listener),
    write: (connection: BleConnection, characteristic, bytes) =>
      connection.write(characteristic, bytes),
    setPriority: (connection: BleConnection, priority) => connection.setPriority(priority),
  };
}
