import { Emitter } from './emitter';
import { createFakeBluetoothAdapter, type FakeBluetoothAdapter } from './fakeBluetoothAdapter';
import type { FakeScooter } from './fakeScooter/FakeScooter';
import type { PeripheralConnection } from './fakeScooter/PeripheralConnection';
import {
  type ConnectOptions,
  type LinkConnection,
  LinkError,
  type NotifyCharacteristic,
  type ScanListener,
  type ScooterLink,
} from '../src/services/scooter/scooterLink';
import type { Unsubscribe } from '../src/types/subscription';

const ADVERTISING_INTERVAL_MS = 500;
const REQUESTED_MTU = 247;

export interface FakeScooterLink extends ScooterLink {
  readonly openScanCount: number;
  readonly openConnectionCount: number;
  readonly openSubscriptionCount: number;
  readonly connectAttemptCount: number;
  readonly pendingConnectCount: number;
  readonly maxOverlappingConnectCount: number;
  /** The argument of each `setPriority` call, oldest first. */
  readonly requestedPriorities: readonly string[];
  /** Location services, which Android 11 and older need for a scan. */
  setLocationEnabled(isEnabled: boolean): void;
}

interface FakeScooterLinkOptions {
  scooters: readonly FakeScooter[];
  bluetoothAdapter?: FakeBluetoothAdapter;
}

interface OpenConnection {
  peripheral: PeripheralConnection;
  notificationEmitter: Emitter<{ characteristic: NotifyCharacteristic; bytes: Uint8Array }>;
  closeEmitter: Emitter;
}

function createDisconnectedError(): LinkError {
  return new LinkError('disconnected', 'The connection is closed');
}

export function createFakeScooterLink({
  scooters,
  bluetoothAdapter = createFakeBluetoothAdapter(),
}: FakeScooterLinkOptions): FakeScooterLink {
  const openScans = new Set<Unsubscribe>();
  const openConnections = new Map<LinkConnection, OpenConnection>();
  const pendingConnects = new Set<Unsubscribe>();
  const requestedPriorities: string[] = [];
  let connectAttemptCount = 0;
  let maxOverlappingConnectCount = 0;
  let isLocationEnabled = true;

  function getAdapterError(): LinkError | null {
    const { status } = bluetoothAdapter;
    if (status === 'ready') return null;
    const isOff = status === 'poweredOff' || status === 'unsupported';
    return new LinkError(isOff ? 'bluetoothOff' : 'permissionDenied', `Bluetooth is ${status}`);
  }

  function getScanError(): LinkError | null {
    return (
      getAdapterError() ??
      (isLocationEnabled ? null : new LinkError('locationOff', 'Location services are disabled'))
    );
  }

  function getOpenConnection(connection: LinkConnection): OpenConnection {
    const openConnection = openConnections.get(connection);
    if (!openConnection) throw createDisconnectedError();
    return openConnection;
  }

  function scan(listener: ScanListener): Unsubscribe {
    function stopScan(): void {
      openScans.delete(stopScan);
      clearInterval(timer);
    }

    function emitAdvertisements(): void {
      const error = getScanError();
      if (error && openScans.has(stopScan)) {
        stopScan();
        listener.onError(error);
      }
      for (const { isAdvertising, id, localName, state } of scooters) {
        if (isAdvertising && openScans.has(stopScan)) {
          listener.onAdvertisement({ scooterId: id, localName, rssi: state.rssi });
        }
      }
    }

    const timer = setInterval(emitAdvertisements, ADVERTISING_INTERVAL_MS);
    openScans.add(stopScan);
    void Promise.resolve().then(emitAdvertisements);
    return stopScan;
  }

  function openConnection(scooter: FakeScooter, options: ConnectOptions): LinkConnection | null {
    const notificationEmitter: OpenConnection['notificationEmitter'] = new Emitter();
    const closeEmitter = new Emitter();
    const peripheral = scooter.acceptConnection({
      maxMtu: REQUESTED_MTU,
      onNotification: (characteristic, bytes) =>
        notificationEmitter.emit({ characteristic, bytes }),
      onDisconnect: dropConnection,
    });
    if (!peripheral) return null;

    function closeConnection(): void {
      openConnections.delete(connection);
      unsubscribeFromAdapter();
      options.signal.removeEventListener('abort', closeConnection);
      peripheral?.close();
      closeEmitter.emit();
    }

    function dropConnection(): void {
      closeConnection();
      options.onDisconnect();
    }

    const connection = { scooterId: scooter.id, mtu: peripheral.mtu };
    const unsubscribeFromAdapter = bluetoothAdapter.subscribe(() => {
      if (getAdapterError()) dropConnection();
    });
    options.signal.addEventListener('abort', closeConnection);
    openConnections.set(connection, { peripheral, notificationEmitter, closeEmitter });
    return connection;
  }

  function connect(scooterId: string, options: ConnectOptions): Promise<LinkConnection> {
    const scooter = scooters.find(({ id }) => id === scooterId);
    connectAttemptCount += 1;

    return new Promise((resolve, reject) => {
      function endAttempt(): void {
        pendingConnects.delete(endAttempt);
        unsubscribeFromScooter?.();
        unsubscribeFromAdapter();
        options.signal.removeEventListener('abort', settleAttempt);
      }

      function settleAttempt(): void {
        if (!pendingConnects.has(endAttempt)) return;
        const error = options.signal.aborted
          ? new LinkError('connectionFailed', 'The connection attempt was aborted')
          : getAdapterError();
        if (error) {
          endAttempt();
          reject(error);
        } else if (scooter?.isAdvertising) {
          endAttempt();
          const connection = openConnection(scooter, options);
          if (connection) resolve(connection);
          else reject(new LinkError('connectionFailed', 'The scooter refused the connection'));
        }
      }

      function settleInMicrotask(): void {
        void Promise.resolve().then(settleAttempt);
      }

      const unsubscribeFromScooter = scooter?.onChange(settleInMicrotask);
      const unsubscribeFromAdapter = bluetoothAdapter.subscribe(settleAttempt);
      options.signal.addEventListener('abort', settleAttempt);
      pendingConnects.add(endAttempt);
      maxOverlappingConnectCount = Math.max(maxOverlappingConnectCount, pendingConnects.size);
      settleInMicrotask();
    });
  }

  return {
    scan,
    connect,
    read: (connection) =>
      new Promise((resolve, reject) => {
        const { peripheral, closeEmitter } = getOpenConnection(connection);
        closeEmitter.subscribe(() => reject(createDisconnectedError()));
        peripheral.readProtocolVersion((bytes) => {
          if (bytes) resolve(bytes);
          else reject(new LinkError('pairingDeclined', 'Pairing was declined'));
        });
      }),
    subscribe(connection, characteristic, listener) {
      const emitter = openConnections.get(connection)?.notificationEmitter;
      const unsubscribe = emitter?.subscribe((notification) => {
        if (notification.characteristic === characteristic) listener(notification.bytes);
      });
      return () => unsubscribe?.();
    },
    async write(connection, characteristic, bytes) {
      getOpenConnection(connection).peripheral.receivePacket(characteristic, bytes);
    },
    async setPriority(connection, priority) {
      getOpenConnection(connection);
      requestedPriorities.push(priority);
    },

    requestedPriorities,
    get openScanCount() {
      return openScans.size;
    },
    get openConnectionCount() {
      return openConnections.size;
    },
    get openSubscriptionCount() {
      return [...openConnections.values()].reduce(
        (count, { notificationEmitter }) => count + notificationEmitter.listenerCount,
        0,
      );
    },
    get connectAttemptCount() {
      return connectAttemptCount;
    },
    get pendingConnectCount() {
      return pendingConnects.size;
    },
    get maxOverlappingConnectCount() {
      return maxOverlappingConnectCount;
    },
    setLocationEnabled(isEnabled) {
      isLocationEnabled = isEnabled;
    },
  };
}
