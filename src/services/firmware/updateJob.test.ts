import type { FakeScooter } from '../../../test/fakeScooter/FakeScooter';
import type { FakeServices } from '../../../test/fakeServices';
import { createUpdateHarness, interruptTransferAt } from '../../../test/firmware/updateHarness';
import { advanceTime, getReceivedCommands } from '../../../test/sessionHarness';

test('installs the byte-exact image', async () => {
  const { scooter, image, runUpdate } = await createUpdateHarness();

  expect(await runUpdate()).toMatchObject({ state: 'done', error: null, attemptNumber: 1 });
  expect(scooter.installedImage).toEqual(image);
});

test('enters the states downloading, transferring, verifying and done in order', async () => {
  const { harness, runUpdate } = await createUpdateHarness();
  const states = new Set();
  harness.stores.firmwareStore.subscribe(({ job }) => states.add(job?.state));

  await runUpdate();

  expect([...states]).toEqual(['downloading', 'transferring', 'verifying', 'done']);
});

test('sends nothing to the scooter when the hash is wrong', async () => {
  const { scooter, services, getState, runUpdate } = await createUpdateHarness();
  services.server.hasWrongHash = true;
  await getState().checkForUpdate();

  expect(await runUpdate()).toMatchObject({ state: 'failed', error: 'invalidFile' });
  expect(getReceivedCommands(scooter, 'beginUpdate')).toEqual([]);
});

test('succeeds on the third retry', async () => {
  const { scooter, runUpdate } = await createUpdateHarness();
  for (let count = 0; count < 3; count += 1) scooter.faults.loseNextCommand('beginUpdate');

  expect(await runUpdate()).toMatchObject({ state: 'done', attemptNumber: 4 });
});

test('fails after one attempt and three retries', async () => {
  const { scooter, runUpdate } = await createUpdateHarness();
  scooter.faults.interceptFirmwarePacket = () => null;

  expect(await runUpdate()).toMatchObject({ state: 'failed', error: 'transferFailed' });
  expect(getReceivedCommands(scooter, 'beginUpdate')).toHaveLength(4);
});

test('keeps the previous firmware after a failed transfer', async () => {
  const { scooter, runUpdate } = await createUpdateHarness();
  scooter.faults.interceptFirmwarePacket = () => null;

  await runUpdate();

  expect(scooter.state.firmwareVersion).toBe('2.3.0');
});

test('sends no rider command during the job', async () => {
  const { scooter, services, session, getState } = await createUpdateHarness();
  services.server.delayMs = 1000;
  void getState().startUpdate();

  expect(await session.controls.unlockScooter()).toEqual({ ok: false, err: 'UPDATE_IN_PROGRESS' });
  expect(getReceivedCommands(scooter, 'lock')).toEqual([]);
});

test('continues while the app is in the background', async () => {
  const { scooter, services, runUpdate } = await createUpdateHarness();
  interruptTransferAt(scooter, 10_000, () => services.appLifecycle.setForeground(false));

  expect(await runUpdate()).toMatchObject({ state: 'done', attemptNumber: 1 });
});

test('holds the wake lock from the download to the verification', async () => {
  const { services, getState } = await createUpdateHarness();

  void getState().startUpdate();
  expect(services.wakeLock.activeTags).toContain('firmwareUpdate');

  await advanceTime(500);
  expect(getState().job?.state).toBe('verifying');
  expect(services.wakeLock.activeTags).toContain('firmwareUpdate');
});

test.each<[string | null, (scooter: FakeScooter, services: FakeServices) => void]>([
  [null, () => {}],
  ['downloadFailed', (_scooter, { server }) => server.withdrawRelease()],
  ['storageFailed', (_scooter, { keyValueStorage }) => keyValueStorage.setWriteFailure(true)],
  ['rejected', ({ faults }) => faults.failNextReply('RANGE')],
  ['transferFailed', (scooter) => interruptTransferAt(scooter, 1, () => scooter.powerOff())],
  ['unconfirmed', ({ faults }) => (faults.restartDurationMs = 3_600_000)],
])('releases the wake lock and the session when error is %s', async (error, injectFault) => {
  const { scooter, services, harness, runUpdate } = await createUpdateHarness();
  injectFault(scooter, services);

  expect(await runUpdate()).toMatchObject({ error });
  expect(services.wakeLock.activeTags.size).toBe(0);
  expect(harness.state.isUpdatingFirmware).toBe(false);
});

test('fails and releases the wake lock after an unexpected exception', async () => {
  const { services, session, getState } = await createUpdateHarness();
  jest.spyOn(session.getConnection()!, 'sendCommand').mockRejectedValue(new Error('Unexpected'));

  await expect(getState().startUpdate()).rejects.toThrow('Unexpected');

  expect(getState().job?.state).toBe('failed');
  expect(services.wakeLock.activeTags.size).toBe(0);
});
