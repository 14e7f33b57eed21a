import { DeviceEventEmitter } from 'react-native';

import { bleStack } from '../../../test/native/fakeModules/blePlx';
import { IS_ANDROID, phone } from '../../../test/native/fakeModules/phoneState';
import {
  createNativeLink,
  createScooter,
  flushNativeCalls,
  openConnection,
  startConnect,
  startScan,
  waitForResult,
} from '../../../test/native/nativeHarness';

let scooter, link;

beforeEach(() => {
  scooter = createScooter();
  link = createNativeLink({ scooters: [scooter] });
});

describe('scan', () => {
  test('stops the native scan when the last listener unsubscribes', async () => {
    const { stopScan } = startScan(link);
    await flushNativeCalls();

    stopScan();

    expect(bleStack.radio.isScanning).toBe(false);
  });

  test('starts no native scan for a listener that unsubscribes at once', async () => {
    startScan(link).stopScan();
    await flushNativeCalls();

    expect(bleStack.radio.isScanning).toBe(false);
  });

  test('finds the scooter without an error on the sixth start within 30 s', async () => {
    for (let startCount = 0; startCount < 5; startCount += 1) {
      const { stopScan } = startScan(link);
      await flushNativeCalls();
      stopScan();
    }

    const { onAdvertisement, onError } = startScan(link);
    await jest.advanceTimersByTimeAsync(31_000);

    expect(onError).not.toHaveBeenCalled();
    expect(onAdvertisement).toHaveBeenCalled();
  });

  test('discards an advertisement whose RSSI is unavailable', async () => {
    scooter.update({ rssi: 127 });

    const { onAdvertisement } = startScan(link);
    await flushNativeCalls();

    expect(onAdvertisement).not.toHaveBeenCalled();
  });

  if (IS_ANDROID) {
    test.each([
      [30, ['locationOff']],
      [31, []],
    ])('on API level %d with location off, reports %j', async (androidApiLevel, expectedKinds) => {
      Object.assign(phone, { androidApiLevel, isLocationOn: false });

      const { onError } = startScan(link);
      await flushNativeCalls();

      expect(onError.mock.calls.map(([error]) => error.kind)).toEqual(expectedKinds);
    });
  }
});

describe('connect', () => {
  test('omits the device ID from an error', async () => {
    scooter.faults.isRefusingConnections = true;

    const error = await waitForResult(startConnect(link, scooter).attempt).catch((cause) => cause);

    expect(error.message).toMatch(/"errorCode":20[01]/);
    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(scooter.id);
  });

  test('drops the connection when a monitor fails', async () => {
    const { connection, onDisconnect } = await openConnection(link, scooter);
    link.subscribe(connection, 'telemetry', jest.fn());

    bleStack.clients.get(scooter.id).failMonitors();
    await flushNativeCalls();

    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(scooter.isConnected).toBe(false);
  });

  test('leaves no native listener or timer after an abort', async () => {
    const { connection, controller } = await openConnection(link, scooter);
    link.subscribe(connection, 'telemetry', jest.fn());

    controller.abort();
    await flushNativeCalls();

    const eventNames = ['ReadEvent', 'DisconnectionEvent', 'StateChangeEvent'];
    expect(eventNames.filter((name) => DeviceEventEmitter.listenerCount(name) > 0)).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('setPriority', () => {
  test("passes Android's CONNECTION_PRIORITY constants", async () => {
    const { connection } = await openConnection(link, scooter);

    await waitForResult(link.setPriority(connection, 'high'));
    await waitForResult(link.setPriority(connection, 'balanced'));

    expect(bleStack.requestedPriorities).toEqual([1, 0]);
  });
});
