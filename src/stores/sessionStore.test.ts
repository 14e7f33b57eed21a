import { FakeScooter } from '../../test/fakeScooter/FakeScooter';
import { createFakeServices } from '../../test/fakeServices';
import { advanceTime, createConnectedHarness, SessionHarness } from '../../test/sessionHarness';

/** Logged in to `firstScooter`, with the unknown `secondScooter` in range. */
async function createTwoScooterHarness() {
  const firstScooter = new FakeScooter({ serial: '000A', code: '111111' });
  const secondScooter = new FakeScooter({ serial: '000B', code: '222222' });
  const services = createFakeServices({ scooters: [firstScooter, secondScooter] });
  const harness = await SessionHarness.create(services);
  await harness.logIn(firstScooter);
  await advanceTime(1000);
  return { firstScooter, secondScooter, harness };
}

describe('launch', () => {
  test('selects the most recently connected scooter', async () => {
    const { secondScooter, harness } = await createTwoScooterHarness();
    await harness.logIn(secondScooter);

    await harness.restartApp();

    expect(harness.session.scooterId).toBe(secondScooter.id);
  });

  test('selects no scooter without a saved code', async () => {
    const { harness } = await createConnectedHarness({}, { remember: false });

    await harness.restartApp();

    expect(harness.stores.sessionStore.getState().session).toBeNull();
  });
});

describe('selecting another scooter', () => {
  test('disconnects the previous scooter', async () => {
    const { firstScooter, secondScooter, harness } = await createTwoScooterHarness();

    await harness.selectScooter(secondScooter);
    await advanceTime(10_000);

    expect(firstScooter.isConnected).toBe(false);
  });

  test('inherits no state from a pending login', async () => {
    const { firstScooter, secondScooter, harness } = await createTwoScooterHarness();
    firstScooter.faults.replyDelayMs = 1000;
    await harness.restartApp();

    await harness.selectScooter(secondScooter);
    await advanceTime(10_000);

    expect(harness.state).toMatchObject({ telemetry: null, settings: null, lockState: null });
    expect(secondScooter.receivedCommands).toEqual([]);
  });

  test('returns to the previous scooter when the login is cancelled', async () => {
    const { firstScooter, secondScooter, harness } = await createTwoScooterHarness();
    await harness.selectScooter(secondScooter);

    harness.stores.sessionStore.getState().cancelLogin();
    await advanceTime();

    expect(harness.state.telemetry?.scooterId).toBe(firstScooter.id);
  });
});

test('does not reconnect a manually disconnected scooter after a cancelled login', async () => {
  const { firstScooter, secondScooter, harness } = await createTwoScooterHarness();
  harness.session.disconnect();
  await harness.selectScooter(secondScooter);

  harness.stores.sessionStore.getState().cancelLogin();
  await advanceTime(10_000);

  expect(firstScooter.isConnected).toBe(false);
});

test('keeps a code that is only in memory after a cancelled login to another scooter', async () => {
  const { firstScooter, secondScooter, harness } = await createTwoScooterHarness();
  await harness.logIn(secondScooter, { remember: false });
  firstScooter.faults.isRefusingConnections = true;

  await harness.selectScooter(firstScooter);
  await advanceTime();

  expect(harness.session.getConnection()?.scooterId).toBe(secondScooter.id);
});

test('reports a failed attempt although the pairing dialog backgrounded the app', async () => {
  const { secondScooter, harness } = await createTwoScooterHarness();
  secondScooter.faults.pairingAnswer = 'unanswered';
  const outcome = harness.selectScooter(secondScooter);
  await advanceTime(1000);
  harness.services.appLifecycle.setForeground(false);
  harness.services.appLifecycle.setForeground(true);

  secondScooter.dropConnection();

  expect(await outcome).toEqual({ status: 'disconnected', reason: 'connectionFailed' });
});

test('sets lastConnectedAt when the connection ends', async () => {
  const { scooter, harness } = await createConnectedHarness();
  await advanceTime(60_000);

  scooter.powerOff();

  expect(harness.stores.savedScootersStore.getState().scooters[0].lastConnectedAt).toBe(Date.now());
});
