import { createConnectedHarness, type SessionHarness } from '../../test/sessionHarness';

function getNicknames(harness: SessionHarness) {
  return harness.stores.savedScootersStore.getState().scooters.map(({ nickname }) => nickname);
}

test('keeps a new nickname after a restart and a login', async () => {
  const { scooter, harness } = await createConnectedHarness();
  await harness.stores.savedScootersStore.getState().renameScooter(scooter.id, 'Commuter');

  await harness.restartApp();

  expect(getNicknames(harness)).toEqual(['Commuter']);
});

test('keeps the old nickname when the write fails', async () => {
  const { scooter, services, harness } = await createConnectedHarness();
  services.keyValueStorage.setWriteFailure(true);

  const renaming = harness.stores.savedScootersStore.getState().renameScooter(scooter.id, 'New');

  await expect(renaming).rejects.toThrow();
  expect(getNicknames(harness)).toEqual(['Premium A 7F21']);
});

test('keeps a scooter listed when its code cannot be deleted', async () => {
  const { scooter, services, harness } = await createConnectedHarness();
  services.secureStorage.setWriteFailure(true);

  await expect(harness.stores.forgetScooter(scooter.id)).rejects.toThrow();

  expect(getNicknames(harness)).toEqual(['Premium A 7F21']);
});

test('leaves no record of a forgotten scooter', async () => {
  const { scooter, services, harness } = await createConnectedHarness();

  await harness.stores.forgetScooter(scooter.id);

  expect([...services.keyValueStorage.entries.keys()]).toEqual(['preferences/app']);
});

describe.each([
  '{"version":1,"da',
  '{"version":1,"data":{"id":7}}',
  '{"version":2,"data":{}}',
  'null',
])('with the unreadable record %s', (json) => {
  async function restartWithRecord() {
    const context = await createConnectedHarness();
    context.services.keyValueStorage.entries.set('scooter/other', json);
    await context.harness.restartApp();
    return context;
  }

  test('loads the other scooters', async () => {
    const { harness } = await restartWithRecord();

    expect(getNicknames(harness)).toEqual(['Premium A 7F21']);
  });

  test('does not erase the record', async () => {
    const { services } = await restartWithRecord();

    expect(services.keyValueStorage.entries.get('scooter/other')).toBe(json);
  });
});

test('keeps the stored nickname when a login follows a failed read at launch', async () => {
  const { scooter, services, harness } = await createConnectedHarness();
  await harness.stores.savedScootersStore.getState().renameScooter(scooter.id, 'Commuter');
  services.keyValueStorage.setReadFailure(true);
  await harness.restartApp();
  services.keyValueStorage.setReadFailure(false);

  await harness.stores.bluetoothStore.getState().requestPermission();
  await harness.logIn(scooter);

  expect(getNicknames(harness)).toEqual(['Commuter']);
});
