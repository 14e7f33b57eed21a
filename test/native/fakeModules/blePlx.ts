import { DeviceEventEmitter } from 'react-native';

import { BleRadio, createBleError, ErrorCode, SERVICE_UUID } from './bleRadio';
import { GattClient } from './gattClient';
import { callNative, createNativePromise, emitNativeEvent, IS_ANDROID, phone } from './phoneState';

const DEVICE_ID_PATTERN = IS_ANDROID
  ? /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/
  : /^[0-9A-F]{8}(-[0-9A-F]{4}){3}-[0-9A-F]{12}$/;
const IOS_DISCONNECT_MS = 30;
const EVENT_NAMES = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];

function createBleStack() {
  return {
    radio: new BleRadio(),
    clients: new Map<string, GattClient>(),
    requestedPriorities: [] as number[],
  };
}

export const bleStack = createBleStack();

export function resetBleStack() {
  EVENT_NAMES.forEach((name) => DeviceEventEmitter.removeAllListeners(name));
  Object.assign(bleStack, createBleStack());
}

export function setBluetoothOn(isOn: boolean) {
  phone.isBluetoothOn = isOn;
  emitNativeEvent('StateChangeEvent', bleStack.radio.getState());
  if (!isOn) bleStack.clients.forEach((client) => client.close());
}

function getConnectError(deviceID: string) {
  if (!DEVICE_ID_PATTERN.test(deviceID)) {
    return createBleError(ErrorCode.InvalidIdentifiers, { internalMessage: deviceID });
  }
  if (bleStack.clients.has(deviceID)) {
    return createBleError(ErrorCode.DeviceAlreadyConnected, { deviceID });
  }
  if (!IS_ANDROID) return bleStack.radio.getStateError();
  if (phone.permission !== 'granted' && phone.androidApiLevel >= 31) {
    return createBleError(ErrorCode.UnknownError, { reason: 'java.lang.SecurityException' });
  }
  return phone.isBluetoothOn ? null : createBleError(ErrorCode.DeviceDisconnected, { deviceID });
}

function getConnectedClient(deviceID: string) {
  const client = bleStack.clients.get(deviceID);
  if (!client?.isConnected) throw createBleError(ErrorCode.DeviceNotConnected, { deviceID });
  return client;
}

/** Follows the Java and Swift sources of react-native-ble-plx 3.5.1, by the Jest preset in use. */
export const BlePlx = {
  ...Object.fromEntries(EVENT_NAMES.map((name) => [name, name])),
  addListener() {},
  removeListeners() {},

  createClient: () => bleStack.radio.createClient(),
  state: () => callNative(() => bleStack.radio.getState()),
  startDeviceScan: (serviceUuids: string[] | null, options: object | null) =>
    callNative(() => bleStack.radio.startScan(serviceUuids, options)),
  stopDeviceScan: () => callNative(() => bleStack.radio.stopScan()),

  isDeviceConnected: (id: string) =>
    callNative(() => bleStack.clients.get(id)?.isConnected ?? false),

  connectToDevice: (id: string) =>
    createNativePromise((promise) => {
      const error = getConnectError(id);
      if (error) throw error;
      bleStack.clients.set(id, new GattClient(id, promise, () => bleStack.clients.delete(id)));
    }),

  cancelDeviceConnection: (id: string) =>
    createNativePromise((promise) => {
      const client = bleStack.clients.get(id);
      if (!client) throw createBleError(ErrorCode.DeviceNotConnected, { deviceID: id });
      const closeClient = () => {
        client.close(createBleError(ErrorCode.OperationCancelled));
        promise.resolve(client.getDevice());
      };
      // iOS keeps the connection until the peripheral has confirmed the disconnect.
      if (!IS_ANDROID && client.isConnected) setTimeout(closeClient, IOS_DISCONNECT_MS);
      else closeClient();
    }),

  discoverAllServicesAndCharacteristicsForDevice: (id: string) =>
    callNative(() => getConnectedClient(id).discoverServices()),
  servicesForDevice: () => callNative(() => [{ uuid: SERVICE_UUID }]),
  requestMTUForDevice: (id: string, mtu: number) =>
    callNative(() => getConnectedClient(id).requestMtu(mtu)),
  requestConnectionPriorityForDevice: (id: string, priority: number) =>
    callNative(() => {
      bleStack.requestedPriorities.push(priority);
      return getConnectedClient(id).getDevice();
    }),

  readCharacteristicForDevice: (id: string, serviceUuid: string, uuid: string) =>
    createNativePromise((promise) => {
      const client = getConnectedClient(id);
      client.readValue(client.getCharacteristicName(serviceUuid, uuid), promise);
    }),

  writeCharacteristicForDevice: (
    id: string,
    serviceUuid: string,
    uuid: string,
    valueBase64: string,
    withResponse: boolean,
  ) =>
    callNative(() => {
      const client = getConnectedClient(id);
      const name = client.getCharacteristicName(serviceUuid, uuid);
      return client.writeValue(name, valueBase64, withResponse);
    }),

  monitorCharacteristicForDevice: (
    id: string,
    serviceUuid: string,
    uuid: string,
    transactionId: string,
  ) =>
    createNativePromise((promise) => {
      const client = getConnectedClient(id);
      client.startMonitor(client.getCharacteristicName(serviceUuid, uuid), transactionId, promise);
    }),

  cancelTransaction(transactionId: string) {
    for (const client of bleStack.clients.values()) {
      client.endMonitor(transactionId, ErrorCode.OperationCancelled);
    }
  },
};
