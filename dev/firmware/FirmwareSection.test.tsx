import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { createDevUpdateServices } from './devUpdateServices';
import { FirmwareSection } from './FirmwareSection';
import { FakeScooter } from '../../test/fakeScooter/FakeScooter';
import { createFakeStorage } from '../../test/fakeStorage';
import { advanceTime } from '../../test/sessionHarness';

async function pressOption(label: string) {
  await userEvent.setup().press(screen.getByText(label));
}

async function selectStandIn() {
  const services = createDevUpdateServices(createFakeStorage(), []);
  await advanceTime();
  await render(
    <FirmwareSection scooter={new FakeScooter()} settingsStore={services.updateSettingsStore} />,
  );
  await pressOption('Stand-in');
  expect(services.updateSettingsStore.getState().server).toBe('standIn');
  return services;
}

test.each([
  ['Serve version 2.4.1', { release: { version: '2.4.1', sizeBytes: 262_144 } }],
  ['Delay beyond the timeout', { kind: 'unavailable' }],
  ['Fail with status 503', { kind: 'unavailable' }],
  ['Return a wrong hash', { release: { sha256: '0'.repeat(64) } }],
  ['Withdraw the release', { kind: 'noRelease' }],
  ['Phone offline', { kind: 'unavailable' }],
])('"%s" determines the result of the check', async (label, expectedResult) => {
  const { apiClient } = await selectStandIn();
  await pressOption(label);

  const result = apiClient.getLatestRelease('premiumA');
  await advanceTime(10_000);

  expect(await result).toMatchObject(expectedResult);
});

test('the slider sets the phone battery level', async () => {
  const { phoneBattery } = await selectStandIn();

  await fireEvent(screen.getByLabelText('Phone battery'), 'valueChange', 15);

  expect(await phoneBattery.getBatteryPct()).toBe(15);
});
