import {
  createUpdateHarness,
  interruptTransferAt,
  recordPacketOffsets,
} from '../../../test/firmware/updateHarness';
import { advanceTime, getReceivedCommands } from '../../../test/sessionHarness';

// A multiple of the 240 image bytes in a packet.
const INTERRUPTION_OFFSET = 12_000;

/** Starts an update whose connection drops at `INTERRUPTION_OFFSET`. */
async function startInterruptedUpdate() {
  const context = await createUpdateHarness();
  const { scooter, getState, runUpdate } = context;
  interruptTransferAt(scooter, INTERRUPTION_OFFSET, () => scooter.dropConnection());
  const pendingUpdate = getState().startUpdate();
  await advanceTime(100);
  const resumedOffsets = recordPacketOffsets(scooter);
  return { ...context, resumedOffsets, finishUpdate: () => runUpdate(() => pendingUpdate) };
}

describe('resumption', () => {
  test('resumes at the scooter’s offset after a disconnect', async () => {
    const { resumedOffsets, finishUpdate } = await startInterruptedUpdate();

    expect(await finishUpdate()).toMatchObject({ state: 'done', attemptNumber: 2 });
    expect(resumedOffsets[0]).toBe(INTERRUPTION_OFFSET);
  });

  test('resumes at the scooter’s offset after a power cycle of 100 s', async () => {
    const { scooter, resumedOffsets, finishUpdate } = await startInterruptedUpdate();

    scooter.powerOff();
    await advanceTime(100_000);
    scooter.powerOn();

    expect(await finishUpdate()).toMatchObject({ state: 'done' });
    expect(resumedOffsets[0]).toBe(INTERRUPTION_OFFSET);
  });

  test('resumes when Bluetooth is switched on again', async () => {
    const { services, finishUpdate } = await startInterruptedUpdate();

    services.bluetoothAdapter.setStatus('poweredOff');
    await advanceTime(20_000);
    services.bluetoothAdapter.setStatus('ready');

    expect(await finishUpdate()).toMatchObject({ state: 'done', attemptNumber: 2 });
  });

  test('resumes offline at the scooter’s offset after an app restart', async () => {
    const { services, harness, resumedOffsets, startMonitoring, runUpdate } =
      await startInterruptedUpdate();
    services.network.setConnected(false);

    await harness.restartApp();
    await startMonitoring();

    expect(await runUpdate()).toMatchObject({ state: 'done' });
    expect(resumedOffsets[0]).toBe(INTERRUPTION_OFFSET);
    expect(services.server.downloadCount).toBe(1);
  });
});

describe('checks before each attempt', () => {
  test.each([
    { changes: { batteryPct: 49 }, error: 'scooterBattery' },
    { changes: { locked: false }, error: 'lock' },
    { changes: { speedKmh: 2 }, error: 'standstill' },
  ])('does not retry after $changes', async ({ changes, error }) => {
    const { scooter, finishUpdate } = await startInterruptedUpdate();

    scooter.update(changes);

    expect(await finishUpdate()).toMatchObject({ state: 'failed', error });
    expect(getReceivedCommands(scooter, 'beginUpdate')).toHaveLength(1);
  });

  test('does not retry when the phone battery has fallen below 20 %', async () => {
    const { services, finishUpdate } = await startInterruptedUpdate();

    services.phoneBattery.setBatteryPct(19);

    expect(await finishUpdate()).toMatchObject({ state: 'failed', error: 'phoneBattery' });
  });

  test('does not retry with an image that was corrupted in storage', async () => {
    const { services, resumedOffsets, finishUpdate } = await startInterruptedUpdate();

    services.firmwareFiles.entries.get('premiumA.bin')?.fill(0, 0, 8);

    expect(await finishUpdate()).toMatchObject({ state: 'failed', error: 'invalidFile' });
    expect(resumedOffsets).toEqual([]);
  });

  test.each([
    ['LOW_BATTERY', 'scooterBattery'],
    ['MOVING', 'standstill'],
    ['NOT_LOCKED', 'lock'],
    ['RANGE', 'rejected'],
    ['UNSUPPORTED', 'rejected'],
  ] as const)('does not retry after the reply %s', async (errorCode, error) => {
    const { scooter, runUpdate } = await createUpdateHarness();
    scooter.faults.failNextReply(errorCode, 'beginUpdate');

    expect(await runUpdate()).toMatchObject({ state: 'failed', error, attemptNumber: 1 });
  });
});

describe('connection priority', () => {
  test('is high only while packets are sent', async () => {
    const { services, getState } = await createUpdateHarness();

    void getState().startUpdate();
    await advanceTime(5);
    expect(services.scooterLink.requestedPriorities).toEqual(['high']);

    await advanceTime(100);
    expect(services.scooterLink.requestedPriorities).toEqual(['high', 'balanced']);
  });

  test('does not fail the update when it is refused', async () => {
    const { services, runUpdate } = await createUpdateHarness();
    jest.spyOn(services.scooterLink, 'setPriority').mockRejectedValue(new Error('Refused'));

    expect(await runUpdate()).toMatchObject({ state: 'done' });
  });
});

describe('commitUpdate', () => {
  test('stays in verifying until the restarted scooter reports its version', async () => {
    const { scooter, getState } = await createUpdateHarness();
    scooter.faults.restartDurationMs = 90_000;

    void getState().startUpdate();
    await advanceTime(89_000);
    expect(getState().job).toMatchObject({ state: 'verifying', isReconnecting: false });

    await advanceTime(5000);
    expect(getState().job).toMatchObject({ state: 'done', attemptNumber: 1 });
  });

  test('succeeds when its reply is lost', async () => {
    const { scooter, runUpdate } = await createUpdateHarness();
    scooter.faults.loseNextReply('commitUpdate');

    expect(await runUpdate()).toMatchObject({ state: 'done', attemptNumber: 1 });
  });

  test('is repeated without a second transfer when the command is lost', async () => {
    const { scooter, runUpdate } = await createUpdateHarness();
    const offsets = recordPacketOffsets(scooter);
    scooter.faults.loseNextCommand('commitUpdate');

    expect(await runUpdate()).toMatchObject({ state: 'done', attemptNumber: 2 });
    expect(new Set(offsets).size).toBe(offsets.length);
  });

  test('leads to a second transfer after BAD_IMAGE', async () => {
    const { scooter, image, runUpdate } = await createUpdateHarness();
    scooter.faults.interceptFirmwarePacket = jest
      .fn((packet) => packet)
      .mockImplementationOnce((packet) => packet.fill(0, 4));

    expect(await runUpdate()).toMatchObject({ state: 'done', attemptNumber: 2 });
    expect(scooter.installedImage).toEqual(image);
  });

  test('fails when the scooter accepts it but restarts with the old version', async () => {
    const { scooter, runUpdate } = await createUpdateHarness();
    scooter.onCommand(() => scooter.update({ firmwareVersion: '2.3.0' }));

    expect(await runUpdate()).toMatchObject({ state: 'failed', error: 'transferFailed' });
  });
});
