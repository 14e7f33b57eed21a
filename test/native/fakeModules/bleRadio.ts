import { emitNativeEvent, IS_ANDROID, phone } from './phoneState';

export const SERVICE_UUID = '71670001-d2bf-432c-a5b8-2e8ccdd75424';

export const ErrorCode = {
  UnknownError: 0,
  OperationCancelled: 2,
  OperationTimedOut: 3,
  InvalidIdentifiers: 5,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  CharacteristicWriteFailed: 401,
  CharacteristicReadFailed: 402,
  CharacteristicNotifyChangeFailed: 403,
  CharacteristicNotFound: 404,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

const ERROR_CODE_BY_STATE = {
  Unknown: ErrorCode.BluetoothInUnknownState,
  Unauthorized: ErrorCode.BluetoothUnauthorized,
  PoweredOff: ErrorCode.BluetoothPoweredOff,
};

const IOS_STARTUP_MS = 20;
const ADVERTISING_INTERVAL_MS = 100;
const SCAN_MODE_LOW_LATENCY = 2;
const LOW_POWER_SCAN_INTERVAL_MS = 5000;

/** The native modules serialise an error as JSON in its message. */
export function createBleError(errorCode: number, details = {}) {
  const emptyCodes = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null };
  return new Error(JSON.stringify({ errorCode, ...emptyCodes, reason: null, ...details }));
}

interface ScanOptions {
  allowDuplicates?: boolean;
  scanMode?: number;
}

/** The adapter state and scanning of react-native-ble-plx's native module. */
export class BleRadio {
  isClientCreated = false;
  private isStateKnown = IS_ANDROID;
  private scanTimer: ReturnType<typeof setInterval> | undefined;
  private scanStartTimes: number[] = [];

  get isScanning() {
    return this.scanTimer !== undefined;
  }

  createClient() {
    this.isClientCreated = true;
    if (IS_ANDROID) return;
    setTimeout(() => {
      if (phone.permission === 'undetermined') {
        phone.promptCount += 1;
        phone.permission = phone.promptAnswer === 'granted' ? 'granted' : 'blocked';
      }
      this.isStateKnown = true;
      emitNativeEvent('StateChangeEvent', this.getState());
    }, IOS_STARTUP_MS);
  }

  getState() {
    if (!this.isStateKnown) return 'Unknown';
    if (!IS_ANDROID && phone.permission !== 'granted') return 'Unauthorized';
    return phone.isBluetoothOn ? 'PoweredOn' : 'PoweredOff';
  }

  getStateError() {
    const state = this.getState();
    return state === 'PoweredOn' ? null : createBleError(ERROR_CODE_BY_STATE[state]);
  }

  startScan(serviceUuids: string[] | null, options: ScanOptions | null) {
    if (this.isScanning) throw new Error('startDeviceScan would leak the running scan');
    const startError = this.getStateError() ?? (IS_ANDROID ? this.registerAndroidScan() : null);
    if (startError) return this.failScan(startError);

    const reportedIds = new Set<string>();
    const isLowPower = IS_ANDROID && options?.scanMode !== SCAN_MODE_LOW_LATENCY;
    const emitAdvertisements = () => {
      const error = this.getStateError();
      if (error) return this.failScan(error);
      if (serviceUuids && !serviceUuids.includes(SERVICE_UUID)) return;
      for (const { isAdvertising, id, localName, state } of phone.scooters) {
        const isFiltered = !IS_ANDROID && !options?.allowDuplicates && reportedIds.has(id);
        if (!isAdvertising || isFiltered) continue;
        reportedIds.add(id);
        emitNativeEvent('ScanEvent', [null, { id, localName, rssi: state.rssi, mtu: 23 }]);
      }
    };
    this.scanTimer = setInterval(
      emitAdvertisements,
      isLowPower ? LOW_POWER_SCAN_INTERVAL_MS : ADVERTISING_INTERVAL_MS,
    );
  }

  stopScan() {
    clearInterval(this.scanTimer);
    this.scanTimer = undefined;
  }

  private failScan(error: Error) {
    this.stopScan();
    emitNativeEvent('ScanEvent', [error.message, null]);
  }

  /** Counts the start, or returns the error of RxAndroidBle's first unmet precondition. */
  private registerAndroidScan() {
    if (phone.permission !== 'granted') return createBleError(ErrorCode.BluetoothUnauthorized);
    if (phone.androidApiLevel < 31 && !phone.isLocationOn) {
      return createBleError(ErrorCode.LocationServicesDisabled);
    }
    this.scanStartTimes = this.scanStartTimes.filter((time) => Date.now() - time < 30_000);
    if (this.scanStartTimes.length === 5) {
      const reason = 'Undocumented scan throttle (code 2147483646)';
      return createBleError(ErrorCode.ScanStartFailed, { reason });
    }
    this.scanStartTimes.push(Date.now());
    return null;
  }
}
