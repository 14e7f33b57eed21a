import { advanceTime, createConnectedHarness, createHarness } from '../../../test/sessionHarness';

describe('in the background', () => {
  test('keeps the connection to an unlocked scooter', async () => {
    const { scooter, services } = await createConnectedHarness();

    services.appLifecycle.setForeground(false);
    await advanceTime(60_000);

    expect(scooter.isConnected).toBe(true);
  });

  test('releases a locked scooter', async () => {
    const { scooter, services } = await createConnectedHarness({ locked: true });

    services.appLifecycle.setForeground(false);
    await advanceTime(60_000);

    expect(scooter.isConnected).toBe(false);
  });

  test('releases the scooter after a pending lock has succeeded', async () => {
    const { scooter, services, session } = await createConnectedHarness();
    scooter.faults.delayNextReply(2000);
    const result = session.controls.lockScooter();

    services.appLifecycle.setForeground(false);
    await advanceTime(2500);

    expect(await result).toEqual({ ok: true });
    expect(scooter.isConnected).toBe(false);
  });

  test('keeps the connection during a firmware update', async () => {
    const { scooter, services, session } = await createConnectedHarness({ locked: true });
    session.reserveForUpdate();

    services.appLifecycle.setForeground(false);
    await advanceTime(5000);

    expect(scooter.isConnected).toBe(true);
  });

  test('releases a scooter that waits for a code', async () => {
    const { scooter, services, harness } = await createHarness();
    await harness.selectScooter(scooter);

    services.appLifecycle.setForeground(false);

    expect(scooter.isConnected).toBe(false);
  });
});

describe('on return to the foreground', () => {
  test('reconnects to a released scooter', async () => {
    const { services, harness } = await createConnectedHarness({ locked: true });
    services.appLifecycle.setForeground(false);

    services.appLifecycle.setForeground(true);
    await advanceTime();

    expect(harness.state.connection.status).toBe('connected');
  });

  test('marks telemetry as stale although timers were paused', async () => {
    const { services, harness } = await createConnectedHarness();
    services.appLifecycle.setForeground(false);
    jest.setSystemTime(Date.now() + 60_000);

    services.appLifecycle.setForeground(true);

    expect(harness.state.isTelemetryLive).toBe(false);
  });
});

describe('after a restart without a connection', () => {
  test('restores the last confirmed lock state with its time', async () => {
    const { scooter, harness } = await createConnectedHarness({ locked: true });
    await advanceTime(10_000);
    const confirmedAt = Date.now();
    scooter.powerOff();
    await advanceTime(60_000);

    await harness.restartApp();

    expect(harness.state.lockState).toEqual({ locked: true, confirmedAt });
  });

  test('restores the last confirmed settings', async () => {
    const { scooter, harness, session } = await createConnectedHarness();
    await session.controls.changeSetting('maxSpeedKmh', 15);
    scooter.powerOff();

    await harness.restartApp();

    expect(harness.state.settings?.maxSpeedKmh).toBe(15);
  });
});

test('logs in when the scooter comes into range after the phone has locked secure storage', async () => {
  const { scooter, services, harness } = await createConnectedHarness();
  scooter.powerOff();
  await harness.restartApp();
  services.secureStorage.setReadFailure(true);

  scooter.powerOn();
  await advanceTime();

  expect(harness.state.connection.status).toBe('connected');
});

test('releases a scooter that rejects the saved code in the background', async () => {
  const { scooter, services } = await createConnectedHarness();
  services.appLifecycle.setForeground(false);
  scooter.update({ code: '654321' });

  scooter.dropConnection();
  await advanceTime(10_000);

  expect(scooter.isConnected).toBe(false);
});

test('takes the lock state from the reply when the link drops before the next frame', async () => {
  const { scooter, harness, session } = await createConnectedHarness({ locked: true });
  const result = session.controls.unlockScooter();
  await advanceTime();

  scooter.powerOff();
  await result;

  expect(harness.state.lockState?.locked).toBe(false);
});
