import {
  advanceTime,
  createConnectedHarness,
  getReceivedCommands,
} from '../../../test/sessionHarness';

async function createConnection() {
  const { scooter, session } = await createConnectedHarness();
  return { scooter, connection: session.getConnection()! };
}

test('queues a command until the previous reply arrives', async () => {
  const { scooter, connection } = await createConnection();
  scooter.faults.delayNextReply(1000);

  void connection.sendCommand({ op: 'maxSpeed', v: 10 });
  void connection.sendCommand({ op: 'lock', on: true });
  await advanceTime(999);

  expect(scooter.receivedCommands.at(-1)).toEqual({ op: 'maxSpeed', v: 10 });
});

test.each([
  [2999, { ok: true }],
  [3001, { ok: false, err: 'TIMEOUT' }],
])('resolves a reply after %i ms to %j', async (delayMs, expectedResult) => {
  const { scooter, connection } = await createConnection();
  scooter.faults.delayNextReply(delayMs);

  const result = connection.sendCommand({ op: 'lock', on: true });
  await advanceTime(delayMs);

  expect(await result).toEqual(expectedResult);
});

test('never sends a command that was queued behind a timeout', async () => {
  const { scooter, connection } = await createConnection();
  scooter.faults.loseNextReply();

  void connection.sendCommand({ op: 'maxSpeed', v: 10 });
  const queuedResult = connection.sendCommand({ op: 'lock', on: true });
  await advanceTime(10_000);

  expect(await queuedResult).toEqual({ ok: false, err: 'DISCONNECTED' });
  expect(getReceivedCommands(scooter, 'lock')).toEqual([]);
});

test('closes after a malformed reply', async () => {
  const { scooter, connection } = await createConnection();
  scooter.faults.malformNextReply();

  const result = await connection.sendCommand({ op: 'lock', on: true });

  expect(result).toEqual({ ok: false, err: 'INVALID_REPLY' });
  expect(connection.signal.aborted).toBe(true);
});

test('closes after a reply without a pending command', async () => {
  const { scooter, connection } = await createConnection();

  scooter.sendNotification('reply', new TextEncoder().encode('{"ok":true}'));

  expect(connection.signal.aborted).toBe(true);
});

test('stays open after an error reply', async () => {
  const { connection } = await createConnection();

  const result = await connection.sendCommand({ op: 'maxSpeed', v: 95 });

  expect(result).toEqual({ ok: false, err: 'RANGE' });
  expect(connection.signal.aborted).toBe(false);
});
