import { createBleError, ErrorCode, SERVICE_UUID } from './bleRadio';
import { emitNativeEvent, IS_ANDROID, type NativePromise, phone } from './phoneState';
import type { PeripheralConnection } from '../../fakeScooter/PeripheralConnection';

const CHARACTERISTIC_NAMES: Record<string, string> = {
  '71670002-d2bf-432c-a5b8-2e8ccdd75424': 'protocolVersion',
  '71670003-d2bf-432c-a5b8-2e8ccdd75424': 'telemetry',
  '71670004-d2bf-432c-a5b8-2e8ccdd75424': 'command',
  '71670005-d2bf-432c-a5b8-2e8ccdd75424': 'reply',
  '71670006-d2bf-432c-a5b8-2e8ccdd75424': 'firmwareData',
  '71670007-d2bf-432c-a5b8-2e8ccdd75424': 'firmwareAck',
};

const DEFAULT_MTU = 23;
const IOS_MTU = 185;
const ANDROID_MAX_MTU = 517;
const CONNECT_POLL_INTERVAL_MS = 10;
const ANDROID_TIMEOUT_MS = 30_000;
const ANDROID_GATT_ERROR = 133;
const ANDROID_AUTH_FAIL = 137;
const ATT_INSUFFICIENT_ENCRYPTION = 15;

function toBase64(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('base64');
}

/** One connection of react-native-ble-plx's native module, from the attempt to the disconnect. */
export class GattClient {
  private peripheral: PeripheralConnection | null = null;
  private mtu = DEFAULT_MTU;
  private hasDiscoveredServices = false;
  private readonly timers: ReturnType<typeof setTimeout>[] = [];
  private readonly promises: NativePromise[];
  private readonly monitors = new Map<string, { name: string; promise: NativePromise }>();

  constructor(
    private readonly id: string,
    private readonly connectPromise: NativePromise,
    private readonly onClose: () => void,
  ) {
    this.promises = [connectPromise];
    this.timers.push(setInterval(() => this.pollForScooter(), CONNECT_POLL_INTERVAL_MS));
    // An attempt never times out on iOS.
    if (IS_ANDROID) this.timers.push(setTimeout(() => this.failAttempt(), ANDROID_TIMEOUT_MS));
  }

  get isConnected() {
    return this.peripheral !== null;
  }

  getDevice() {
    return { id: this.id, mtu: this.mtu };
  }

  discoverServices() {
    this.hasDiscoveredServices = true;
    // iOS negotiates by itself, shortly after it reports the connection.
    if (!IS_ANDROID) this.mtu = this.peripheral!.mtu;
    return this.getDevice();
  }

  requestMtu(mtu: number) {
    if (IS_ANDROID) this.mtu = Math.min(mtu, this.peripheral!.mtu);
    return this.getDevice();
  }

  getCharacteristicName(serviceUuid: string, uuid: string) {
    if (!this.hasDiscoveredServices || serviceUuid !== SERVICE_UUID) {
      throw this.createError(ErrorCode.ServiceNotFound);
    }
    const name = CHARACTERISTIC_NAMES[uuid];
    if (!name) throw this.createError(ErrorCode.CharacteristicNotFound);
    return name;
  }

  readValue(name: string, promise: NativePromise) {
    if (name !== 'protocolVersion') throw this.createError(ErrorCode.CharacteristicReadFailed);
    this.promises.push(promise);
    if (IS_ANDROID) {
      const timeoutError = this.createError(ErrorCode.OperationTimedOut);
      this.timers.push(setTimeout(() => promise.reject(timeoutError), ANDROID_TIMEOUT_MS));
    }
    const pairingFailure = IS_ANDROID
      ? { androidErrorCode: ANDROID_AUTH_FAIL }
      : { attErrorCode: ATT_INSUFFICIENT_ENCRYPTION };
    this.peripheral!.readProtocolVersion((bytes) => {
      if (bytes) promise.resolve({ value: toBase64(bytes) });
      else promise.reject(this.createError(ErrorCode.CharacteristicReadFailed, pairingFailure));
    });
  }

  writeValue(name: string, valueBase64: string, withResponse: boolean) {
    const writableName = withResponse ? 'command' : 'firmwareData';
    if (name !== writableName) throw this.createError(ErrorCode.CharacteristicWriteFailed);
    const bytes = this.truncateToMtu(Buffer.from(valueBase64, 'base64'));
    this.peripheral!.receivePacket(writableName, bytes);
    return { value: valueBase64 };
  }

  startMonitor(name: string, transactionId: string, promise: NativePromise) {
    this.monitors.set(transactionId, { name, promise });
    this.promises.push(promise);
  }

  endMonitor(transactionId: string, errorCode: number) {
    this.monitors.get(transactionId)?.promise.reject(this.createError(errorCode));
    this.monitors.delete(transactionId);
  }

  failMonitors() {
    for (const transactionId of this.monitors.keys()) {
      this.endMonitor(transactionId, ErrorCode.CharacteristicNotifyChangeFailed);
    }
  }

  close(error = this.createError(ErrorCode.DeviceDisconnected)) {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.peripheral?.close();
    this.promises.forEach((promise) => promise.reject(error));
    this.onClose();
    // Also after a failed attempt and after the app's own cancel, and never with an error.
    emitNativeEvent('DisconnectionEvent', [null, { id: this.id }]);
  }

  private pollForScooter() {
    const scooter = phone.scooters.find(({ id }) => id === this.id);
    if (!scooter?.isAdvertising) return;
    this.timers.splice(0).forEach((timer) => clearTimeout(timer));
    this.peripheral = scooter.acceptConnection({
      maxMtu: IS_ANDROID ? ANDROID_MAX_MTU : IOS_MTU,
      onNotification: (name, bytes) => this.emitNotification(name, bytes),
      onDisconnect: () => this.close(),
    });
    if (this.peripheral) this.connectPromise.resolve(this.getDevice());
    else this.failAttempt();
  }

  private failAttempt() {
    this.close(
      IS_ANDROID
        ? this.createError(ErrorCode.DeviceDisconnected, { androidErrorCode: ANDROID_GATT_ERROR })
        : this.createError(ErrorCode.DeviceConnectionFailed),
    );
  }

  private emitNotification(name: string, bytes: Uint8Array) {
    const value = toBase64(this.truncateToMtu(bytes));
    for (const [transactionId, monitor] of this.monitors) {
      if (monitor.name === name) emitNativeEvent('ReadEvent', [null, { value }, transactionId]);
    }
  }

  private truncateToMtu(bytes: Uint8Array) {
    return bytes.subarray(0, this.mtu - 3);
  }

  private createError(errorCode: number, details = {}) {
    return createBleError(errorCode, { deviceID: this.id, reason: this.id, ...details });
  }
}
