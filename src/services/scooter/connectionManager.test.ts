import { advanceTime, createConnectedHarness, createHarness } from '../../../test/sessionHarness';

describe('first connection', () => {
  test('sends no command before the rider enters a code', async () => {
    const { scooter, harness } = await createHarness();

    const outcome = await harness.selectScooter(scooter);

    expect(outcome).toEqual({ status: 'codeRequired', reason: 'noCode' });
    expect(scooter.receivedCommands).toEqual([]);
  });

  test('times out after 10 s', async () => {
    const { scooter, harness } = await createHarness({ isPoweredOn: false });

    const outcome = harness.selectScooter(scooter);
    await advanceTime(9_999);
    expect(harness.state.connection.status).toBe('connecting');
    await advanceTime(1);

    expect(await outcome).toEqual({ status: 'disconnected', reason: 'connectionFailed' });
  });

  test.each([
    [29_999, { status: 'codeRequired', reason: 'noCode' }],
    [30_001, { status: 'disconnected', reason: 'pairingTimeout' }],
  ])('resolves pairing after %i ms to %j', async (pairingDelayMs, expectedOutcome) => {
    const { scooter, harness } = await createHarness();
    scooter.faults.pairingDelayMs = pairingDelayMs;

    const outcome = harness.selectScooter(scooter);
    await advanceTime(pairingDelayMs);

    expect(await outcome).toEqual(expectedOutcome);
  });

  test('accepts MTU 185', async () => {
    const { scooter, harness } = await createHarness();
    scooter.faults.maxMtu = 185;

    await harness.logIn(scooter);

    expect(harness.state.connection.status).toBe('connected');
  });

  test('connects again when the link dropped during code entry', async () => {
    const { scooter, harness } = await createHarness();
    await harness.selectScooter(scooter);
    scooter.dropConnection();

    await harness.session.submitCode('888888', true);

    expect(harness.state.connection.status).toBe('connected');
  });
});

describe('reconnection', () => {
  async function createDroppedSession(faults: object) {
    const context = await createConnectedHarness();
    await advanceTime(10_000);
    Object.assign(context.scooter.faults, faults);
    const connect = jest.spyOn(context.services.scooterLink, 'connect');
    context.scooter.dropConnection();
    await advanceTime();
    return { ...context, connect };
  }

  test('starts an attempt every 3 s', async () => {
    const { connect } = await createDroppedSession({ isRefusingConnections: true });

    await advanceTime(29_999);
    expect(connect).toHaveBeenCalledTimes(10);
    await advanceTime(1);
    expect(connect).toHaveBeenCalledTimes(11);
  });

  test('stops after 2 min', async () => {
    const { harness, connect } = await createDroppedSession({ isRefusingConnections: true });

    await advanceTime(600_000);

    expect(connect).toHaveBeenCalledTimes(40);
    expect(harness.state.connection).toEqual({
      status: 'disconnected',
      reason: 'connectionFailed',
    });
  });

  test.each([
    [{ pairingAnswer: 'declined' }, 'pairingDeclined'],
    [{ pairingAnswer: 'unanswered' }, 'pairingTimeout'],
    [{ protocolVersion: 2 }, 'unsupportedProtocol'],
    [{ maxMtu: 184 }, 'mtuTooSmall'],
  ])('stops after one attempt with fault %j', async (faults, reason) => {
    const { harness, connect } = await createDroppedSession(faults);

    await advanceTime(60_000);

    expect(connect).toHaveBeenCalledTimes(1);
    expect(harness.state.connection).toEqual({ status: 'disconnected', reason });
  });

  test('never overlaps attempts', async () => {
    const { scooter, services, session } = await createConnectedHarness();
    scooter.powerOff();

    await advanceTime(4_000);
    session.reconnect();
    await advanceTime(120_000);

    expect(services.scooterLink.maxOverlappingConnectCount).toBe(1);
  });

  test('restarts after the limit when the app returns to the foreground', async () => {
    const { scooter, services } = await createDroppedSession({ isRefusingConnections: true });
    services.appLifecycle.setForeground(false);
    await advanceTime(600_000);
    scooter.clearFaults();

    services.appLifecycle.setForeground(true);
    await advanceTime();

    expect(scooter.isConnected).toBe(true);
  });

  test('restarts after the limit when Bluetooth comes back on', async () => {
    const { scooter, services } = await createDroppedSession({ isRefusingConnections: true });
    await advanceTime(600_000);
    scooter.clearFaults();
    services.bluetoothAdapter.setStatus('poweredOff');
    await advanceTime();

    services.bluetoothAdapter.setStatus('ready');
    await advanceTime();

    expect(scooter.isConnected).toBe(true);
  });

  test('does not restart on foreground after the rider disconnected', async () => {
    const { scooter, services, session } = await createConnectedHarness();
    session.disconnect();

    services.appLifecycle.setForeground(false);
    services.appLifecycle.setForeground(true);
    await advanceTime(10_000);

    expect(scooter.isConnected).toBe(false);
  });

  test('reads the settings that another phone changed', async () => {
    const { scooter, harness } = await createConnectedHarness();

    scooter.dropConnection();
    scooter.update({ maxSpeedKmh: 10 });
    await advanceTime(3_000);

    expect(harness.state.settings?.maxSpeedKmh).toBe(10);
  });
});

describe('a connection without frames', () => {
  test('becomes stale after 5 s', async () => {
    const { scooter, harness } = await createConnectedHarness();
    scooter.faults.isTelemetryPaused = true;

    await advanceTime(4_999);
    expect(harness.state.isTelemetryLive).toBe(true);
    await advanceTime(1);
    expect(harness.state.isTelemetryLive).toBe(false);
  });

  test('is replaced after 10 s', async () => {
    const { scooter, services } = await createConnectedHarness();
    scooter.faults.isTelemetryPaused = true;

    await advanceTime(10_000);

    expect(services.scooterLink.connectAttemptCount).toBe(2);
  });
});
