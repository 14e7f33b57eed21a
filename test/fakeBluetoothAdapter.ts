import { Emitter } from './emitter';
import type { BluetoothAdapter, BluetoothStatus } from '../src/services/scooter/bluetoothAdapter';

export interface FakeBluetoothAdapter extends BluetoothAdapter {
  readonly status: BluetoothStatus;
  setStatus(status: BluetoothStatus): void;
}

export function createFakeBluetoothAdapter(): FakeBluetoothAdapter {
  const changeEmitter = new Emitter();
  let status: BluetoothStatus = 'ready';

  function setStatus(nextStatus: BluetoothStatus): void {
    status = nextStatus;
    changeEmitter.emit();
  }

  return {
    get status() {
      return status;
    },
    getStatus: async () => status,
    async requestPermission() {
      if (status === 'permissionDenied') setStatus('ready');
    },
    subscribe: changeEmitter.subscribe,
    setStatus,
  };
}
