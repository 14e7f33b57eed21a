import {
  advanceTime,
  createConnectedHarness,
  createHarness,
  getReceivedCommands,
} from '../../../test/sessionHarness';

async function createHarnessWithFailures(failureCount: number) {
  const context = await createHarness();
  const { harness, scooter } = context;
  await harness.selectScooter(scooter);
  for (let index = 0; index < failureCount; index += 1) {
    await advanceTime(harness.session.getLockoutRemainingMs());
    await harness.session.submitCode('000000', true);
  }
  return context;
}

test.each([
  [4, 0],
  [5, 60],
  [6, 0],
  [10, 120],
  [15, 240],
  [20, 480],
  [25, 900],
  [30, 900],
])('%i wrong codes pause entry for %i s', async (failureCount, expectedSeconds) => {
  const { harness } = await createHarnessWithFailures(failureCount);

  expect(harness.session.getLockoutRemainingMs()).toBe(expectedSeconds * 1000);
});

test('sends no code during a lockout', async () => {
  const { harness, scooter } = await createHarnessWithFailures(5);

  const result = await harness.session.submitCode('888888', true);

  expect(result).toEqual({ ok: false, err: 'LOCKED_OUT' });
  expect(getReceivedCommands(scooter, 'auth')).toHaveLength(5);
});

test('survives a restart', async () => {
  const { harness, scooter } = await createHarnessWithFailures(5);
  await advanceTime(20_000);

  await harness.restartApp();
  await harness.selectScooter(scooter);

  expect(harness.session.getLockoutRemainingMs()).toBe(40_000);
});

test('survives forgetting the scooter', async () => {
  const { harness, scooter } = await createHarnessWithFailures(5);

  await harness.stores.forgetScooter(scooter.id);
  await harness.selectScooter(scooter);

  expect(harness.session.getLockoutRemainingMs()).toBe(60_000);
});

test('ends within 15 min after the clock is set back', async () => {
  const { harness } = await createHarnessWithFailures(25);
  jest.setSystemTime(Date.now() - 86_400_000);

  expect(harness.session.getLockoutRemainingMs()).toBe(900_000);
  await advanceTime(900_000);
  expect(harness.session.getLockoutRemainingMs()).toBe(0);
});

test('resets the failure count on a correct code', async () => {
  const { harness } = await createHarnessWithFailures(4);

  await harness.session.submitCode('888888', true);

  expect(harness.state.authAttempts.failures).toBe(0);
});

test('does not count a timeout as a wrong code', async () => {
  const { harness, scooter } = await createHarnessWithFailures(0);
  scooter.faults.loseNextReply();

  void harness.session.submitCode('000000', true);
  await advanceTime(3000);

  expect(harness.state.authAttempts.failures).toBe(0);
});

describe('a wrong current code in a code change', () => {
  const CHANGE = { currentCode: '000000', newCode: '123456', repeatedCode: '123456' };

  test('counts as a failure', async () => {
    const { harness, session } = await createConnectedHarness();

    await session.changeCode(CHANGE);

    expect(harness.state.authAttempts.failures).toBe(1);
  });

  test('is not sent during a lockout', async () => {
    const { scooter, session } = await createConnectedHarness();
    for (let index = 0; index < 5; index += 1) await session.changeCode(CHANGE);

    const result = await session.changeCode(CHANGE);

    expect(result).toEqual({ ok: false, err: 'LOCKED_OUT' });
    expect(getReceivedCommands(scooter, 'setCode')).toHaveLength(5);
  });

  test('still counts after a login with the saved code', async () => {
    const { harness, session } = await createConnectedHarness();
    await session.changeCode(CHANGE);

    await harness.restartApp();

    expect(harness.state.authAttempts.failures).toBe(1);
  });
});
