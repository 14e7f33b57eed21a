import { BleAndroidErrorCode, BleATTErrorCode, BleError, BleErrorCode } from 'react-native-ble-plx';

import type { BluetoothAdapter } from '../../services/scooter/bluetoothAdapter';
import { LinkError, type LinkErrorKind } from '../../services/scooter/scooterLink';

const KIND_BY_ERROR_CODE: Partial<Record<BleErrorCode, LinkErrorKind>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothResetting]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** Keeps only the numeric codes, because the library's messages contain the device ID. */
export function toLinkError(error: unknown, defaultKind: LinkErrorKind): LinkError {
  if (error instanceof LinkError) return error;
  if (!(error instanceof BleError)) return new LinkError(defaultKind, 'Bluetooth call failed');
  const { errorCode, attErrorCode, iosErrorCode, androidErrorCode } = error;
  const codes = JSON.stringify({ errorCode, attErrorCode, iosErrorCode, androidErrorCode });
  return new LinkError(
    KIND_BY_ERROR_CODE[errorCode] ?? defaultKind,
    `Bluetooth call failed: ${codes}`,
  );
}

/** Classifies the failure of a read that requires an encrypted link. */
export function isPairingFailure(error: unknown): boolean {
  return (
    error instanceof BleError &&
    (error.attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
      error.attErrorCode === BleATTErrorCode.InsufficientEncryption ||
      error.androidErrorCode === BleAndroidErrorCode.AuthFail ||
      // Android's 30 s operation timeout ends a read whose pairing prompt is unanswered.
      error.errorCode === BleErrorCode.OperationTimedOut)
  );
}

export async function assertBluetoothReady(adapter: BluetoothAdapter): Promise<void> {
  const status = await adapter.getStatus();
  if (status === 'ready') return;
  const lacksPermission = status === 'permissionDenied' || status === 'permissionBlocked';
  throw new LinkError(
    lacksPermission ? 'permissionDenied' : 'bluetoothOff',
    `Expected Bluetooth status ready, received ${status}`,
  );
}
