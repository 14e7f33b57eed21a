import { advanceTime, createConnectedHarness, createHarness } from '../../../test/sessionHarness';

test('posts an uncaught error with only its text and the app version', async () => {
  const { services } = await createHarness();

  await services.uncaughtErrors.emitError(new RangeError('Invalid offset'));

  expect(services.server.crashReports).toEqual([
    { errorText: expect.stringMatching(/^RangeError: Invalid offset\nat /), appVersion: '1.0.0' },
  ]);
});

test('removes the ID, nickname and code of a saved scooter', async () => {
  const { services, scooter, harness } = await createConnectedHarness();
  await harness.stores.savedScootersStore.getState().renameScooter(scooter.id, 'Commuter');

  await services.uncaughtErrors.emitError(`Commuter (${scooter.id}) refused 888888`);

  expect(services.server.crashReports).toMatchObject([
    { errorText: 'Thrown value: [redacted] ([redacted]) refused [redacted]' },
  ]);
});

test('drops a report when the post fails', async () => {
  const { services } = await createHarness();
  services.server.fixedResponse = { status: 503, body: null };

  await services.uncaughtErrors.emitError(new Error('Invalid offset'));
  services.server.fixedResponse = null;
  await advanceTime(60_000);

  expect(services.server.requests).toHaveLength(1);
});
