import { fromByteArray, toByteArray } from 'base64-js';
import { ConnectionPriority, type Device, type Subscription } from 'react-native-ble-plx';

import { CHARACTERISTIC_UUIDS, SERVICE_UUID } from './gattProfile';
import { isPairingFailure, toLinkError } from './linkErrors';
import {
  type ConnectOptions,
  type LinkConnection,
  LinkError,
  type NotifyCharacteristic,
  type WriteCharacteristic,
} from '../../services/scooter/scooterLink';
import type { Unsubscribe } from '../../types/subscription';

const PRIORITIES = { balanced: ConnectionPriority.Balanced, high: ConnectionPriority.High };

/**
 * One established connection. The library addresses a device by its ID only, so this class keeps
 * the calls of a closed connection from reaching the next one.
 */
export class BleConnection implements LinkConnection {
  readonly scooterId: string;
  readonly mtu: number;
  /** Resolves after an abort or a disconnect. */
  readonly closed: Promise<unknown>;
  private readonly closeController = new AbortController();
  private readonly subscriptions = new Set<Subscription>();

  constructor(
    private readonly device: Device,
    private readonly options: ConnectOptions,
  ) {
    this.scooterId = device.id;
    this.mtu = device.mtu;
    this.closed = new Promise((resolve) => {
      this.closeController.signal.addEventListener('abort', resolve);
    });
    this.subscriptions.add(device.onDisconnected(() => this.drop()));
    options.signal.addEventListener('abort', this.close);
  }

  async read(characteristic: 'protocolVersion'): Promise<Uint8Array> {
    try {
      const uuid = CHARACTERISTIC_UUIDS[characteristic];
      const { value } = await this.getOpenDevice().readCharacteristicForService(SERVICE_UUID, uuid);
      return toByteArray(value ?? '');
    } catch (error) {
      throw toLinkError(error, isPairingFailure(error) ? 'pairingDeclined' : 'disconnected');
    }
  }

  subscribe(
    characteristic: NotifyCharacteristic,
    listener: (bytes: Uint8Array) => void,
  ): Unsubscribe {
    if (this.closeController.signal.aborted) return () => {};
    const subscription = this.device.monitorCharacteristicForService(
      SERVICE_UUID,
      CHARACTERISTIC_UUIDS[characteristic],
      (error, notification) => {
        // After `remove()`, the library still delivers queued values, then `OperationCancelled`.
        if (!this.subscriptions.has(subscription)) return;
        // A failed monitor never recovers, which makes the connection useless.
        if (error) this.drop();
        else listener(toByteArray(notification?.value ?? ''));
      },
    );
    this.subscriptions.add(subscription);
    return () => this.removeSubscription(subscription);
  }

  async write(characteristic: WriteCharacteristic, bytes: Uint8Array): Promise<void> {
    try {
      const device = this.getOpenDevice();
      const uuid = CHARACTERISTIC_UUIDS[characteristic];
      const value = fromByteArray(bytes);
      await (characteristic === 'command'
        ? device.writeCharacteristicWithResponseForService(SERVICE_UUID, uuid, value)
        : device.writeCharacteristicWithoutResponseForService(SERVICE_UUID, uuid, value));
    } catch (error) {
      throw toLinkError(error, 'disconnected');
    }
  }

  async setPriority(priority: keyof typeof PRIORITIES): Promise<void> {
    try {
      await this.getOpenDevice().requestConnectionPriority(PRIORITIES[priority]);
    } catch (error) {
      throw toLinkError(error, 'disconnected');
    }
  }

  private getOpenDevice(): Device {
    if (this.closeController.signal.aborted) {
      throw new LinkError('disconnected', 'The connection is closed');
    }
    return this.device;
  }

  private removeSubscription(subscription: Subscription): void {
    if (this.subscriptions.delete(subscription)) subscription.remove();
  }

  private readonly close = (): void => {
    this.options.signal.removeEventListener('abort', this.close);
    this.subscriptions.forEach((subscription) => this.removeSubscription(subscription));
    this.closeController.abort();
  };

  private drop(): void {
    this.close();
    this.options.onDisconnect();
  }
}
