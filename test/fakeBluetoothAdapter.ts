import { Emitter } from './emitter';
import type { BluetoothAdapter, BluetoothStatus } from '../src/services/scooter/bluetoothAdapter';

export type PermissionAnswer = 'granted' | 'denied' | 'blocked';

export interface FakeBluetoothAdapter extends BluetoothAdapter {
  readonly status: BluetoothStatus;
  /** The number of `requestPermission` calls. */
  readonly requestCount: number;
  setStatus(status: BluetoothStatus): void;
  /** The rider's answer to the prompt, which appears while `status` is `permissionDenied`. */
  setPermissionAnswer(answer: PermissionAnswer): void;
}

const STATUS_BY_ANSWER: Record<PermissionAnswer, BluetoothStatus> = {
  granted: 'ready',
  denied: 'permissionDenied',
  blocked: 'permissionBlocked',
};

export function createFakeBluetoothAdapter(): FakeBluetoothAdapter {
  const changeEmitter = new Emitter();
  let status: BluetoothStatus = 'ready';
  let permissionAnswer: PermissionAnswer = 'granted';
  let requestCount = 0;

  function setStatus(nextStatus: BluetoothStatus): void {
    status = nextStatus;
    changeEmitter.emit();
  }

  return {
    get status() {
      return status;
    },
    get requestCount() {
      return requestCount;
    },
    getStatus: async () => status,
    async requestPermission() {
      requestCount += 1;
      if (status === 'permissionDenied') setStatus(STATUS_BY_ANSWER[permissionAnswer]);
    },
    subscribe: changeEmitter.subscribe,
    setStatus,
    setPermissionAnswer(answer) {
      permissionAnswer = answer;
    },
  };
}
