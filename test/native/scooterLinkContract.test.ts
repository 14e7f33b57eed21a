import { LINK_IMPLEMENTATIONS } from './linkImplementations';
import {
  createScooter,
  flushNativeCalls,
  openConnection,
  startConnect,
  startScan,
  waitForResult,
} from './nativeHarness';

const AUTH_COMMAND = { op: 'auth', code: '888888' };

function encodeJson(value) {
  return new TextEncoder().encode(JSON.stringify(value));
}

function matchLinkError(kind) {
  return expect.objectContaining({ name: 'LinkError', kind });
}

function expectRejection(promise, kind) {
  return expect(waitForResult(promise)).rejects.toEqual(matchLinkError(kind));
}

describe.each(LINK_IMPLEMENTATIONS)('ScooterLink contract: $name', ({ createFixture }) => {
  let scooter, otherScooter, link, disableBluetooth, revokePermission;

  beforeEach(() => {
    scooter = createScooter();
    otherScooter = createScooter({ serial: '0A0B', isPoweredOn: false });
    ({ link, disableBluetooth, revokePermission } = createFixture([scooter, otherScooter]));
  });

  function recordNotifications(connection, characteristic) {
    const values = [];
    link.subscribe(connection, characteristic, (bytes) => values.push(Buffer.from(bytes)));
    return values;
  }

  function writeCommand(connection, command) {
    return waitForResult(link.write(connection, 'command', encodeJson(command)));
  }

  describe('scan', () => {
    test('repeats an advertisement with the current RSSI', async () => {
      const { onAdvertisement } = startScan(link);
      await flushNativeCalls();

      scooter.update({ rssi: -80 });
      await jest.advanceTimersByTimeAsync(1000);

      const expected = { scooterId: scooter.id, localName: 'VD-premiumA-7F21', rssi: -80 };
      expect(onAdvertisement).toHaveBeenLastCalledWith(expected);
    });

    test('stops one listener without affecting another', async () => {
      const [first, second] = [startScan(link), startScan(link)];

      first.stopScan();
      await flushNativeCalls();

      expect(first.onAdvertisement).not.toHaveBeenCalled();
      expect(second.onAdvertisement).toHaveBeenCalled();
    });

    test('reports bluetoothOff once when Bluetooth is disabled during the scan', async () => {
      const { onError } = startScan(link);
      await flushNativeCalls();

      disableBluetooth();
      await jest.advanceTimersByTimeAsync(2000);

      expect(onError.mock.calls).toEqual([[matchLinkError('bluetoothOff')]]);
    });

    test('reports permissionDenied without the permission', async () => {
      revokePermission();

      const { onError } = startScan(link);
      await flushNativeCalls();

      expect(onError).toHaveBeenCalledWith(matchLinkError('permissionDenied'));
    });
  });

  describe('connect', () => {
    test('negotiates an MTU of at least 185', async () => {
      const { connection } = await openConnection(link, scooter);

      expect(connection.mtu).toBeGreaterThanOrEqual(185);
    });

    test("reports the scooter's smaller MTU", async () => {
      scooter.faults.maxMtu = 100;

      const { connection } = await openConnection(link, scooter);

      expect(connection.mtu).toBe(100);
    });

    test('stays pending until the scooter advertises', async () => {
      const { attempt } = startConnect(link, otherScooter);
      await jest.advanceTimersByTimeAsync(9000);

      otherScooter.powerOn();

      expect((await waitForResult(attempt)).scooterId).toBe(otherScooter.id);
    });

    test.each([
      ['connectionFailed', () => (scooter.faults.isRefusingConnections = true)],
      ['bluetoothOff', () => disableBluetooth()],
      ['permissionDenied', () => revokePermission()],
    ])('rejects with %s', async (kind, injectFault) => {
      injectFault();

      await expectRejection(startConnect(link, scooter).attempt, kind);
    });

    test('rejects a pending attempt on abort', async () => {
      const { attempt, controller } = startConnect(link, otherScooter);
      await flushNativeCalls();

      controller.abort();

      await expectRejection(attempt, 'connectionFailed');
    });

    test('releases the scooter after an abort at any point of the attempt', async () => {
      for (let delayMs = 0; delayMs < 40; delayMs += 1) {
        const { controller } = startConnect(link, scooter);
        await jest.advanceTimersByTimeAsync(delayMs);

        controller.abort();
        await flushNativeCalls();

        expect(scooter.isConnected).toBe(false);
      }
    });

    test('keeps a connection that starts right after an abort at any point', async () => {
      for (let delayMs = 0; delayMs < 80; delayMs += 1) {
        const previous = startConnect(link, scooter);
        await jest.advanceTimersByTimeAsync(delayMs);

        previous.controller.abort();
        const { controller, onDisconnect } = await openConnection(link, scooter);

        expect(scooter.isConnected).toBe(true);
        expect(onDisconnect).not.toHaveBeenCalled();
        controller.abort();
      }
    });

    test.each([
      ['the scooter powers off', () => scooter.powerOff()],
      ['Bluetooth is disabled', () => disableBluetooth()],
    ])('calls onDisconnect once when %s', async (_description, dropConnection) => {
      const { connection, onDisconnect } = await openConnection(link, scooter);
      recordNotifications(connection, 'reply');

      dropConnection();
      await flushNativeCalls();

      expect(onDisconnect).toHaveBeenCalledTimes(1);
    });

    test('does not call onDisconnect after an abort', async () => {
      const { connection, controller, onDisconnect } = await openConnection(link, scooter);
      recordNotifications(connection, 'reply');

      controller.abort();
      await flushNativeCalls();

      expect(onDisconnect).not.toHaveBeenCalled();
    });
  });

  describe('on a connection', () => {
    let connection, controller;

    beforeEach(async () => {
      ({ connection, controller } = await openConnection(link, scooter));
    });

    test('reads protocolVersion', async () => {
      const bytes = await waitForResult(link.read(connection, 'protocolVersion'));

      expect([...bytes]).toEqual([1]);
    });

    test('rejects the read with pairingDeclined', async () => {
      scooter.faults.pairingAnswer = 'declined';

      await expectRejection(link.read(connection, 'protocolVersion'), 'pairingDeclined');
    });

    test('rejects a pending read on abort', async () => {
      scooter.faults.pairingAnswer = 'unanswered';
      const pendingRead = link.read(connection, 'protocolVersion');

      controller.abort();

      await expectRejection(pendingRead, 'disconnected');
    });

    test('delivers each notification to the listener of its characteristic', async () => {
      const replies = recordNotifications(connection, 'reply');
      const frames = recordNotifications(connection, 'telemetry');

      await writeCommand(connection, AUTH_COMMAND);

      expect(replies.map(String)).toEqual(['{"ok":true}']);
      expect(frames.map((frame) => frame.length)).toEqual([20]);
    });

    test('delivers nothing after an unsubscribe', async () => {
      const listener = jest.fn();
      link.subscribe(connection, 'reply', listener)();

      await writeCommand(connection, AUTH_COMMAND);

      expect(listener).not.toHaveBeenCalled();
    });

    test('stays connected after an unsubscribe', async () => {
      link.subscribe(connection, 'reply', jest.fn())();

      await flushNativeCalls();

      expect(scooter.isConnected).toBe(true);
    });

    test('carries a firmware packet of MTU - 3 bytes and its acknowledgement', async () => {
      scooter.firmwareReceiver.beginUpdate({ version: '2.4.1', sizeBytes: 1024, sha256: '' });
      const acks = recordNotifications(connection, 'firmwareAck');
      const packet = new Uint8Array(connection.mtu - 3);

      await waitForResult(link.write(connection, 'firmwareData', packet));

      expect(acks.map((ack) => ack.readUInt32LE())).toEqual([connection.mtu - 7]);
    });

    test('rejects every operation of a closed connection after a reconnect', async () => {
      controller.abort();
      await openConnection(link, scooter);

      await expectRejection(link.write(connection, 'command', Uint8Array.of(1)), 'disconnected');
      await expectRejection(link.read(connection, 'protocolVersion'), 'disconnected');
      await expectRejection(link.setPriority(connection, 'high'), 'disconnected');
      expect(scooter.receivedCommands).toEqual([]);
    });

    test('delivers nothing from the next connection to a closed one', async () => {
      const earlierReplies = recordNotifications(connection, 'reply');
      controller.abort();
      const next = await openConnection(link, scooter);
      const laterReplies = recordNotifications(connection, 'reply');

      await writeCommand(next.connection, AUTH_COMMAND);

      expect([...earlierReplies, ...laterReplies]).toEqual([]);
    });

    test('exchanges nothing with the connection of another scooter', async () => {
      const replies = recordNotifications(connection, 'reply');
      otherScooter.powerOn();
      const other = await openConnection(link, otherScooter);

      await writeCommand(other.connection, AUTH_COMMAND);

      expect([...replies, ...scooter.receivedCommands]).toEqual([]);
    });
  });
});
