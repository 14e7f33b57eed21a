import { advanceTime, createHarness, type SessionHarness } from '../../test/sessionHarness';

async function updatePreferences(harness: SessionHarness, changes: object) {
  harness.stores.preferencesStore.getState().updatePreferences(changes);
  await advanceTime();
}

test('keeps stored values when a change follows a failed read at launch', async () => {
  const { harness, services } = await createHarness();
  await updatePreferences(harness, { isRideRecordingEnabled: false });
  services.keyValueStorage.setReadFailure(true);
  await harness.restartApp();
  services.keyValueStorage.setReadFailure(false);

  await updatePreferences(harness, { theme: 'dark' });
  await harness.restartApp();

  expect(harness.stores.preferencesStore.getState().preferences).toMatchObject({
    isRideRecordingEnabled: false,
    theme: 'dark',
  });
});
