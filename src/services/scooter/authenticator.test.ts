import {
  advanceTime,
  createConnectedHarness,
  createHarness,
  getReceivedCommands,
} from '../../../test/sessionHarness';

const CHANGE = { currentCode: '888888', newCode: '012345', repeatedCode: '012345' };

describe('a remembered code', () => {
  test('logs in after a restart', async () => {
    const { harness } = await createConnectedHarness({ code: '001234' });

    await harness.restartApp();

    expect(harness.state.connection.status).toBe('connected');
  });

  test('is deleted when auth rejects it', async () => {
    const { scooter, services, harness } = await createConnectedHarness();
    scooter.update({ code: '654321' });

    await harness.restartApp();

    expect(harness.state.connection).toEqual({
      status: 'codeRequired',
      reason: 'savedCodeRejected',
    });
    expect(services.secureStorage.entries.size).toBe(0);
  });

  test('is not retried after auth rejected it', async () => {
    const { scooter } = await createConnectedHarness();
    scooter.update({ code: '654321' });

    scooter.dropConnection();
    await advanceTime(60_000);

    expect(getReceivedCommands(scooter, 'auth')).toHaveLength(2);
  });

  test('is retried after an auth timeout', async () => {
    const { scooter, harness } = await createConnectedHarness();
    scooter.faults.loseNextReply('auth');

    await harness.restartApp();
    await advanceTime(3000);

    expect(harness.state.connection.status).toBe('connected');
  });

  test('reconnects while secure storage is unreadable, as on a locked phone', async () => {
    const { scooter, services, harness } = await createConnectedHarness();
    await harness.restartApp();
    services.secureStorage.setReadFailure(true);

    scooter.dropConnection();
    await advanceTime(3000);

    expect(harness.state.connection.status).toBe('connected');
  });

  test('reports a failed write', async () => {
    const { scooter, services, harness } = await createHarness();
    services.secureStorage.setWriteFailure(true);

    await harness.logIn(scooter);

    expect(harness.stores.storageFailureStore.getState().reportedAt).toBe(Date.now());
  });
});

describe('with remember off', () => {
  test('stores no code', async () => {
    const { services } = await createConnectedHarness({}, { remember: false });

    expect(services.secureStorage.entries.size).toBe(0);
  });

  test('reconnects with the code in memory', async () => {
    const { scooter, harness } = await createConnectedHarness({}, { remember: false });

    scooter.dropConnection();
    await advanceTime(3000);

    expect(harness.state.connection.status).toBe('connected');
  });

  test('stores no code during a code change', async () => {
    const { services, session } = await createConnectedHarness({}, { remember: false });
    const setItem = jest.spyOn(services.secureStorage, 'setItem');

    await session.changeCode(CHANGE);

    expect(setItem).not.toHaveBeenCalled();
  });

  test('reports an interrupted code change after a restart', async () => {
    const { scooter, harness, session } = await createConnectedHarness({}, { remember: false });
    scooter.faults.loseNextReply('setCode');
    void session.changeCode(CHANGE);
    await advanceTime();

    await harness.restartApp();

    expect(await harness.selectScooter(scooter)).toEqual({
      status: 'codeRequired',
      reason: 'codeChangeInterrupted',
    });
  });
});

describe('a code change', () => {
  test.each(['888888', '246810', '12345'])('from 246810 to %s is not sent', async (newCode) => {
    const { scooter, session } = await createConnectedHarness({ code: '246810' });

    await session.changeCode({ currentCode: '246810', newCode, repeatedCode: newCode });

    expect(getReceivedCommands(scooter, 'setCode')).toEqual([]);
  });

  test('is not sent when the pending code cannot be stored', async () => {
    const { scooter, services, session } = await createConnectedHarness();
    services.secureStorage.setWriteFailure(true);

    const result = await session.changeCode(CHANGE);

    expect(result).toEqual({ ok: false, err: 'STORAGE_FAILED' });
    expect(scooter.state.code).toBe('888888');
  });

  test('keeps the saved code when the current code is wrong', async () => {
    const { session } = await createConnectedHarness();

    await session.changeCode({ ...CHANGE, currentCode: '111111' });

    expect(await session.readSavedCode()).toMatchObject({ code: '888888', pendingCode: null });
  });
});

describe.each([
  ['loseNextReply', 'new', '012345'],
  ['loseNextCommand', 'old', '888888'],
] as const)('a code change with fault %s', (fault, recoveredCode, expectedCode) => {
  async function startFaultyChange() {
    const context = await createConnectedHarness();
    context.scooter.faults[fault]('setCode');
    void context.session.changeCode(CHANGE);
    await advanceTime();
    return context;
  }

  test(`reports the ${recoveredCode} code after the reconnect`, async () => {
    const { harness } = await startFaultyChange();

    await advanceTime(3000);

    expect(harness.state).toMatchObject({ connection: { status: 'connected' }, recoveredCode });
  });

  test(`keeps the ${recoveredCode} code when the app is killed`, async () => {
    const { harness } = await startFaultyChange();

    await harness.restartApp();

    expect(await harness.session.readSavedCode()).toMatchObject({
      code: expectedCode,
      pendingCode: null,
    });
  });

  test('counts no failed attempt', async () => {
    const { harness } = await startFaultyChange();

    await advanceTime(3000);

    expect(harness.state.authAttempts.failures).toBe(0);
  });
});
