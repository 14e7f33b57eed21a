import { type BleError, type Device, ScanMode, type ScanOptions } from 'react-native-ble-plx';

import { getBleManager } from './bleManager';
import { SERVICE_UUID } from './gattProfile';
import { assertBluetoothReady, toLinkError } from './linkErrors';
import type { BluetoothAdapter } from '../../services/scooter/bluetoothAdapter';
import type { ScanListener, ScooterLink } from '../../services/scooter/scooterLink';

const THROTTLE_RETRY_MS = 1000;
const IOS_UNAVAILABLE_RSSI = 127;

// Without `allowDuplicates`, iOS reports each scooter once, and its signal strength never changes.
const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

/**
 * Android refuses a sixth start within 30 s. A refused start does not count towards that limit,
 * and only `reason` distinguishes it from other start failures.
 */
function isThrottleError(error: BleError): boolean {
  return error.reason?.includes('scan throttle') ?? false;
}

/** The library supports one scan at a time, so all listeners share it. */
export function createBleScanner(adapter: BluetoothAdapter): Pick<ScooterLink, 'scan'> {
  const listeners = new Set<ScanListener>();
  let isScanning = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function startNativeScan(): Promise<void> {
    try {
      await assertBluetoothReady(adapter);
      if (isScanning || listeners.size === 0) return;
      isScanning = true;
      await getBleManager().startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, handleScanEvent);
    } catch (error) {
      failScan(error);
    }
  }

  function stopNativeScan(): void {
    clearTimeout(retryTimer);
    if (!isScanning) return;
    isScanning = false;
    void getBleManager().stopDeviceScan();
  }

  function failScan(error: unknown): void {
    const failedListeners = [...listeners];
    listeners.clear();
    stopNativeScan();
    failedListeners.forEach((listener) => listener.onError(toLinkError(error, 'scanFailed')));
  }

  function handleScanEvent(error: BleError | null, device: Device | null): void {
    if (error && isThrottleError(error)) {
      stopNativeScan();
      retryTimer = setTimeout(startNativeScan, THROTTLE_RETRY_MS);
    } else if (error) {
      failScan(error);
    } else if (device && device.rssi !== null && device.rssi !== IOS_UNAVAILABLE_RSSI) {
      const { id: scooterId, localName, rssi } = device;
      listeners.forEach((listener) => listener.onAdvertisement({ scooterId, localName, rssi }));
    }
  }

  return {
    scan(listener) {
      listeners.add(listener);
      void startNativeScan();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopNativeScan();
      };
    },
  };
}
