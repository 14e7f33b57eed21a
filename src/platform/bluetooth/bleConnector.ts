import type { Device } from 'react-native-ble-plx';

import { BleConnection } from './bleConnection';
import { getBleManager } from './bleManager';
import { assertBluetoothReady, toLinkError } from './linkErrors';
import type { BluetoothAdapter } from '../../services/scooter/bluetoothAdapter';
import type { ConnectOptions, ScooterLink } from '../../services/scooter/scooterLink';
import { rejectOnAbort } from '../../utils/rejectOnAbort';
import { createTaskQueue } from '../../utils/taskQueue';

const REQUESTED_MTU = 247;

async function prepareDevice(device: Device, signal: AbortSignal): Promise<Device> {
  await rejectOnAbort(device.discoverAllServicesAndCharacteristics(), signal);
  // `device.mtu` is a snapshot from before the negotiation; the returned device has the result.
  return rejectOnAbort(device.requestMTU(REQUESTED_MTU), signal);
}

/** Calls `onOpen` with the connection, and settles when the library has released the scooter. */
async function runConnection(
  scooterId: string,
  options: ConnectOptions,
  onOpen: (connection: BleConnection) => void,
): Promise<void> {
  const { signal } = options;
  const manager = getBleManager();
  let isConnectPending = true;
  try {
    const nativeConnect = manager.connectToDevice(scooterId).finally(() => {
      isConnectPending = false;
    });
    const device = await prepareDevice(await rejectOnAbort(nativeConnect, signal), signal);
    if (signal.aborted) return;
    const connection = new BleConnection(device, options);
    onOpen(connection);
    await connection.closed;
  } finally {
    // On Android, `connectToDevice` reaches the native module one round trip late, so an early
    // cancel misses it. The call rejects when there is nothing to cancel.
    do {
      await manager.cancelDeviceConnection(scooterId).catch(() => {});
    } while (isConnectPending);
  }
}

export function createBleConnector(adapter: BluetoothAdapter): Pick<ScooterLink, 'connect'> {
  // The library cancels by device ID, so an attempt must wait for the previous one's cancel.
  const queueByScooterId = new Map<string, ReturnType<typeof createTaskQueue>>();

  return {
    async connect(scooterId, options) {
      const { signal } = options;
      const enqueueTask = queueByScooterId.get(scooterId) ?? createTaskQueue();
      queueByScooterId.set(scooterId, enqueueTask);

      const pendingConnection = new Promise<BleConnection>((resolve, reject) => {
        enqueueTask(async () => {
          // Android reports a missing permission or a disabled radio as a generic failure.
          await assertBluetoothReady(adapter);
          if (!signal.aborted) await runConnection(scooterId, options, resolve);
        }).catch(reject);
      });

      try {
        return await rejectOnAbort(pendingConnection, signal);
      } catch (error) {
        throw toLinkError(error, 'connectionFailed');
      }
    },
  };
}
