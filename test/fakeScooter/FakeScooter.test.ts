import { createHash } from 'node:crypto';

import { FakeScooter } from './FakeScooter';

const IMAGE = Buffer.from('firmware image');
const BEGIN_UPDATE = {
  op: 'beginUpdate',
  version: '2.4.1',
  sizeBytes: IMAGE.length,
  sha256: createHash('sha256').update(IMAGE).digest('hex'),
};

function connectCentral(scooter, maxMtu = 247) {
  const received = { telemetry: [], reply: [], firmwareAck: [] };
  const connection = scooter.acceptConnection({
    maxMtu,
    onNotification: (characteristic, bytes) => received[characteristic].push(Buffer.from(bytes)),
    onDisconnect() {},
  });

  async function sendCommand(command) {
    connection.receivePacket('command', Buffer.from(JSON.stringify(command)));
    await jest.advanceTimersByTimeAsync(0);
    return received.reply.pop()?.toString();
  }

  return { connection, received, sendCommand };
}

async function logIn(options) {
  const scooter = new FakeScooter(options);
  const central = connectCentral(scooter);
  await central.sendCommand({ op: 'auth', code: '888888' });
  return { scooter, ...central };
}

describe('telemetry', () => {
  test.each([
    [{ speedKmh: 15.2, currentA: 6.2, powerW: 310 }, '4e980004029f0100190000eb2000006c02360100'],
    [
      { batteryPct: 100, boardTempC: -5.5, tripM: 0, totalM: 0, locked: true, zeroStart: true },
      '6400002202c9ff00000000000000000000000003',
    ],
  ])('encodes %j', async (options, expectedHex) => {
    const { received } = await logIn(options);

    expect(received.telemetry.map((frame) => frame.toString('hex'))).toEqual([expectedHex]);
  });

  test('sends no frame before auth', async () => {
    const { received } = connectCentral(new FakeScooter());

    await jest.advanceTimersByTimeAsync(2000);

    expect(received.telemetry).toEqual([]);
  });

  test('sends a frame at auth and then every 500 ms', async () => {
    const { received } = await logIn();

    await jest.advanceTimersByTimeAsync(2000);

    expect(received.telemetry).toHaveLength(5);
  });

  test('advances trip, odometer and charge while moving', async () => {
    jest.setSystemTime(new Date(2026, 5, 1, 12));
    const { scooter } = await logIn({ speedKmh: 20, currentA: 15, tripM: 0, totalM: 1000 });

    await jest.advanceTimersByTimeAsync(6 * 60_000);

    expect(scooter.state).toMatchObject({
      tripM: expect.closeTo(2000),
      totalM: expect.closeTo(3000),
      batteryPct: expect.closeTo(68),
    });
  });

  test('resets the trip at midnight', async () => {
    jest.setSystemTime(new Date(2026, 5, 1, 23, 59, 59));
    const { scooter } = await logIn();

    await jest.advanceTimersByTimeAsync(1000);

    expect(scooter.state.tripM).toBe(0);
  });
});

describe('commands', () => {
  test('rejects a command before auth', async () => {
    const { sendCommand } = connectCentral(new FakeScooter());

    expect(await sendCommand({ op: 'getSettings' })).toBe('{"ok":false,"err":"BAD_CODE"}');
  });

  test('truncates a command at the default MTU', async () => {
    const scooter = new FakeScooter();

    await connectCentral(scooter, 23).sendCommand({ op: 'auth', code: '888888' });

    expect(scooter.receivedCommands).toEqual([{ op: 'invalid' }]);
  });

  test.each([
    [{ op: 'lock', on: true }, { locked: true }],
    [{ op: 'maxSpeed', v: 25 }, { maxSpeedKmh: 25 }],
    [
      { op: 'tune', throttle: 5, brake: 1 },
      { throttleLevel: 5, brakeLevel: 1 },
    ],
    [{ op: 'indicatorSound', on: false }, { indicatorSound: false }],
    [{ op: 'zeroStart', on: true }, { zeroStart: true }],
    [{ op: 'setCode', old: '888888', new: '012345' }, { code: '012345' }],
  ])('applies %j', async (command, expectedState) => {
    const { scooter, sendCommand } = await logIn();

    expect(await sendCommand(command)).toBe('{"ok":true}');
    expect(scooter.state).toMatchObject(expectedState);
  });

  test.each([
    ['MOVING', { op: 'lock', on: true }, { speedKmh: 3.1 }],
    ['MOVING', { op: 'maxSpeed', v: 20 }, { speedKmh: 0.1 }],
    ['RANGE', { op: 'maxSpeed', v: 22 }, {}],
    ['RANGE', { op: 'maxSpeed', v: 30 }, {}],
    ['RANGE', { op: 'tune', throttle: 6, brake: 1 }, {}],
    ['UNSUPPORTED', { op: 'zeroStart', on: true }, { modelCode: 'standard' }],
    ['UNSUPPORTED', { op: 'toString' }, {}],
    ['BAD_CODE', { op: 'setCode', old: '111111', new: '123456' }, {}],
    ['RANGE', { op: 'setCode', old: '888888', new: '12345' }, {}],
    ['NOT_LOCKED', BEGIN_UPDATE, {}],
    ['LOW_BATTERY', BEGIN_UPDATE, { locked: true, batteryPct: 49 }],
    ['RANGE', BEGIN_UPDATE, { locked: true, firmwareVersion: '2.10.0' }],
  ])('replies %s to %j in state %j', async (err, command, options) => {
    const { sendCommand } = await logIn(options);

    expect(JSON.parse(await sendCommand(command))).toEqual({ ok: false, err });
  });

  test('installs a committed image and restarts', async () => {
    const { scooter, connection, sendCommand } = await logIn({ locked: true });
    await sendCommand(BEGIN_UPDATE);
    connection.receivePacket('firmwareData', Buffer.concat([Buffer.alloc(4), IMAGE]));

    expect(await sendCommand({ op: 'commitUpdate' })).toBe('{"ok":true}');

    expect(Buffer.from(scooter.installedImage)).toEqual(IMAGE);
    expect(scooter).toMatchObject({ isConnected: false, state: { firmwareVersion: '2.4.1' } });
  });
});

describe('faults', () => {
  test.each([
    ['loseNextCommand', undefined, false],
    ['loseNextReply', undefined, true],
    ['malformNextReply', '{"ok":true', true],
  ])('%s yields reply %j and locked = %s', async (method, expectedReply, expectedLocked) => {
    const { scooter, sendCommand } = await logIn();
    scooter.faults[method]();

    expect(await sendCommand({ op: 'lock', on: true })).toBe(expectedReply);
    expect(scooter.state.locked).toBe(expectedLocked);
  });

  test('applies a fault once, to its op only', async () => {
    const { scooter, sendCommand } = await logIn();
    scooter.faults.failNextReply('MOVING', 'lock');

    expect(await sendCommand({ op: 'maxSpeed', v: 10 })).toBe('{"ok":true}');
    expect(await sendCommand({ op: 'lock', on: true })).toBe('{"ok":false,"err":"MOVING"}');
    expect(await sendCommand({ op: 'lock', on: true })).toBe('{"ok":true}');
  });
});

test('restores its state from JSON', () => {
  const { state } = new FakeScooter({ modelCode: 'standard', speedKmh: 12, code: '012345' });

  expect(new FakeScooter(JSON.parse(JSON.stringify(state))).state).toEqual(state);
});
