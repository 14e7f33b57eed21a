import { createUpdateHarness } from '../../test/firmware/updateHarness';
import { advanceTime, getReceivedCommands } from '../../test/sessionHarness';

test('downloads nothing while a precondition is unmet', async () => {
  const { services, getState, runUpdate } = await createUpdateHarness({ locked: false });

  await runUpdate();

  expect(getState()).toMatchObject({ job: null, wasStartBlocked: true });
  expect(services.server.downloadCount).toBe(0);
});

test('installs from a phone that reports no battery level', async () => {
  const { services, runUpdate } = await createUpdateHarness();
  services.phoneBattery.setBatteryPct(null);
  await advanceTime(2000);

  expect(await runUpdate()).toMatchObject({ state: 'done' });
});

test('starts no job for a release that is not newer', async () => {
  const { runUpdate } = await createUpdateHarness({ firmwareVersion: '2.4.1' });

  expect(await runUpdate()).toBeNull();
});

test('starts one job for a double tap', async () => {
  const { scooter, getState } = await createUpdateHarness();

  void getState().startUpdate();
  void getState().startUpdate();
  await advanceTime(5000);

  expect(getReceivedCommands(scooter, 'beginUpdate')).toHaveLength(1);
});

test('checks again when the app returns to the foreground', async () => {
  const { services, getState } = await createUpdateHarness();
  services.appLifecycle.setForeground(false);
  services.server.withdrawRelease();

  services.appLifecycle.setForeground(true);
  await advanceTime();

  expect(getState().check?.failure).toBe('noRelease');
});

test('ignores the result of a superseded check', async () => {
  const { services, getState } = await createUpdateHarness();
  services.server.delayMs = 60_000;
  void getState().checkForUpdate();
  await advanceTime();

  services.server.delayMs = 0;
  await getState().checkForUpdate();
  await advanceTime(10_000);

  expect(getState().check?.failure).toBeNull();
});

test.each([
  { isCommitLost: false, expectedJob: { state: 'done', error: null } },
  { isCommitLost: true, expectedJob: { state: 'failed', error: 'transferFailed' } },
])(
  'resolves an unconfirmed job to $expectedJob.state when the scooter reconnects',
  async ({ isCommitLost, expectedJob }) => {
    const { scooter, session, getState, runUpdate } = await createUpdateHarness();
    if (isCommitLost) scooter.faults.loseNextCommand('commitUpdate');
    scooter.faults.isRefusingConnections = true;
    expect(await runUpdate()).toMatchObject({ error: 'unconfirmed' });

    scooter.clearFaults();
    session.reconnect();
    await advanceTime(3000);

    expect(getState().job).toMatchObject(expectedJob);
  },
);

describe('retryUpdate', () => {
  async function createFailedUpdate() {
    const context = await createUpdateHarness();
    context.scooter.faults.failNextReply('LOW_BATTERY', 'beginUpdate');
    await context.runUpdate();
    return context;
  }

  test('installs the stored image', async () => {
    const { services, getState, runUpdate } = await createFailedUpdate();

    expect(await runUpdate(getState().retryUpdate)).toMatchObject({ state: 'done' });
    expect(services.server.downloadCount).toBe(1);
  });

  test('reconnects first if reconnection has stopped', async () => {
    const { scooter, getState, runUpdate } = await createFailedUpdate();
    scooter.powerOff();
    await advanceTime(130_000);
    scooter.powerOn();

    expect(await runUpdate(getState().retryUpdate)).toMatchObject({ state: 'done' });
  });

  test('does not install a release that was withdrawn after the failure', async () => {
    const { services, getState, runUpdate } = await createFailedUpdate();
    services.server.withdrawRelease();

    expect(await runUpdate(getState().retryUpdate)).toBeNull();
  });

  test('starts no job when the screen closes during the check', async () => {
    const { services, getState, stopMonitoring } = await createFailedUpdate();
    services.server.delayMs = 1000;

    void getState().retryUpdate();
    stopMonitoring();
    await advanceTime(5000);

    expect(getState().job).toBeNull();
  });
});
