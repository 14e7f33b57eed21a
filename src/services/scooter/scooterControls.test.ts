import {
  advanceTime,
  createConnectedHarness,
  getReceivedCommands,
} from '../../../test/sessionHarness';

describe('lock', () => {
  test.each([
    [0, false],
    [3, true],
  ])('locks at speedKmh %d with isConfirmed %s', async (speedKmh, isConfirmed) => {
    const { scooter, session } = await createConnectedHarness({ speedKmh });

    void session.controls.lockScooter({ isConfirmed });
    await advanceTime();

    expect(scooter.state.locked).toBe(true);
  });

  test.each([
    [0.1, false, 'CONFIRMATION_REQUIRED'],
    [3.1, false, 'MOVING'],
    [3.1, true, 'MOVING'],
  ])('sends nothing at speedKmh %d with isConfirmed %s', async (speedKmh, isConfirmed, err) => {
    const { scooter, session } = await createConnectedHarness({ speedKmh });

    const result = session.controls.lockScooter({ isConfirmed });
    await advanceTime(500);

    expect(await result).toEqual({ ok: false, err });
    expect(getReceivedCommands(scooter, 'lock')).toEqual([]);
  });

  test('refuses when the latest frame is older than 5 s', async () => {
    const { session } = await createConnectedHarness();
    jest.setSystemTime(Date.now() + 5001);

    expect(await session.controls.lockScooter()).toEqual({ ok: false, err: 'STALE_TELEMETRY' });
  });

  test('checks the speed when the command leaves the queue', async () => {
    const { scooter, session } = await createConnectedHarness();
    scooter.faults.delayNextReply(2000);
    void session.controls.changeSetting('maxSpeedKmh', 15);
    void session.controls.lockScooter();
    await advanceTime();

    scooter.update({ speedKmh: 10 });
    await advanceTime(3000);

    expect(getReceivedCommands(scooter, 'lock')).toEqual([]);
  });

  test('sends one command for two concurrent requests', async () => {
    const { scooter, session } = await createConnectedHarness();

    void session.controls.lockScooter();
    void session.controls.lockScooter();
    await advanceTime(1000);

    expect(getReceivedCommands(scooter, 'lock')).toHaveLength(1);
  });

  test('changes the lock state on the next frame, not on the reply', async () => {
    const { harness, session } = await createConnectedHarness();

    void session.controls.lockScooter();
    await advanceTime();
    expect(harness.state).toMatchObject({ lockState: { locked: false }, isLockPending: true });
    await advanceTime(500);
    expect(harness.state).toMatchObject({ lockState: { locked: true }, isLockPending: false });
  });

  test('refuses to unlock without an authenticated connection', async () => {
    const { session } = await createConnectedHarness({ locked: true });
    session.disconnect();

    expect(await session.controls.unlockScooter()).toEqual({ ok: false, err: 'NOT_CONNECTED' });
  });

  test('refuses to unlock during a firmware update', async () => {
    const { session } = await createConnectedHarness({ locked: true });
    session.reserveForUpdate();

    expect(await session.controls.unlockScooter()).toEqual({
      ok: false,
      err: 'UPDATE_IN_PROGRESS',
    });
  });
});

describe('settings', () => {
  test('holds a value as pending until the scooter confirms it', async () => {
    const { scooter, harness, session } = await createConnectedHarness();
    scooter.faults.delayNextReply(1000);

    void session.controls.changeSetting('maxSpeedKmh', 15);
    await advanceTime(999);
    expect(harness.state).toMatchObject({
      settings: { maxSpeedKmh: 20 },
      pendingSettings: { maxSpeedKmh: 15 },
    });
    await advanceTime(1);
    expect(harness.state).toMatchObject({
      settings: { maxSpeedKmh: 15 },
      pendingSettings: { maxSpeedKmh: undefined },
    });
  });

  test('keeps the newer value pending when an older write finishes', async () => {
    const { scooter, harness, session } = await createConnectedHarness();
    scooter.faults.replyDelayMs = 1000;

    void session.controls.changeSetting('maxSpeedKmh', 15);
    void session.controls.changeSetting('maxSpeedKmh', 10);
    await advanceTime(1500);

    expect(harness.state.pendingSettings).toEqual({ maxSpeedKmh: 10 });
  });

  test('keeps the confirmed value after RANGE', async () => {
    const { harness, session } = await createConnectedHarness();

    await session.controls.changeSetting('maxSpeedKmh', 30);

    expect(harness.state.settings?.maxSpeedKmh).toBe(20);
  });

  test('sends nothing when speedKmh exceeds 0', async () => {
    const { scooter, session } = await createConnectedHarness({ speedKmh: 0.1 });

    const result = await session.controls.changeSetting('maxSpeedKmh', 15);

    expect(result).toEqual({ ok: false, err: 'MOVING' });
    expect(getReceivedCommands(scooter, 'maxSpeed')).toEqual([]);
  });

  test('applies quick changes to both throttleLevel and brakeLevel', async () => {
    const { scooter, session } = await createConnectedHarness();

    void session.controls.changeSetting('throttleLevel', 5);
    await session.controls.changeSetting('brakeLevel', 4);

    expect(scooter.state).toMatchObject({ throttleLevel: 5, brakeLevel: 4 });
  });

  test('sets a setting to null after UNSUPPORTED', async () => {
    const { scooter, harness, session } = await createConnectedHarness();
    scooter.faults.failNextReply('UNSUPPORTED');

    await session.controls.changeSetting('indicatorSound', false);

    expect(harness.state.settings?.indicatorSound).toBeNull();
  });
});

describe('zero-start', () => {
  const REFUSAL = { ok: false, err: 'ACKNOWLEDGEMENT_REQUIRED' };

  test('is not switched on without an acknowledgement', async () => {
    const { session } = await createConnectedHarness();

    expect(await session.controls.changeSetting('zeroStart', true)).toEqual(REFUSAL);
  });

  test('is not switched on twice with one acknowledgement', async () => {
    const { session } = await createConnectedHarness();
    session.controls.acknowledgeSafetyNotes();
    await session.controls.changeSetting('zeroStart', true);

    expect(await session.controls.changeSetting('zeroStart', true)).toEqual(REFUSAL);
  });

  test('is not switched on with an acknowledgement older than 1 min', async () => {
    const { session } = await createConnectedHarness();
    session.controls.acknowledgeSafetyNotes();
    await advanceTime(60_001);

    expect(await session.controls.changeSetting('zeroStart', true)).toEqual(REFUSAL);
  });

  test('stores zeroStartAckAt', async () => {
    const { harness, session } = await createConnectedHarness();
    session.controls.acknowledgeSafetyNotes();
    await session.controls.changeSetting('zeroStart', true);

    await harness.restartApp();

    expect(harness.state.settings).toMatchObject({ zeroStart: true, zeroStartAckAt: Date.now() });
  });

  test('is switched off without an acknowledgement', async () => {
    const { scooter, session } = await createConnectedHarness({ zeroStart: true });

    await session.controls.changeSetting('zeroStart', false);

    expect(scooter.state.zeroStart).toBe(false);
  });
});
