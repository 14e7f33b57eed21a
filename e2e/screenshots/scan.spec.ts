import { SAMPLE_SCOOTERS } from '../../dev/simulator/sampleScooters';
import { MODEL_CODES } from '../../src/types/scooter';
import { test } from '../support/fixtures';
import { COMMUTER, LONGEST_NICKNAME } from '../support/seedStorage';

const { premiumB, standard } = SAMPLE_SCOOTERS;

test('Bluetooth explanation', async ({ app, translations: { scan }, saveScreenshot }) => {
  await app.launch({ scooters: [premiumB], preferences: { hasRequestedBluetooth: false } });
  await app.waitForText(scan.blockers.notRequested.title);
  await saveScreenshot('explanation');
});

test('nearby scooters', async ({ app, translations: { scan }, saveScreenshot }) => {
  await app.launch({ scooters: [{ ...COMMUTER, savedCode: null }, premiumB, standard] });
  await app.waitForText(scan.known);
  await saveScreenshot('nearby');
});

test('20 scooters', async ({ app, page, translations: { scan }, saveScreenshot }) => {
  const unknownScooters = Array.from({ length: 19 }, (_, index) => ({
    modelCode: MODEL_CODES[index % MODEL_CODES.length],
    serial: `D${100 + index}`,
    rssi: -50 - 2 * index,
  }));
  const knownScooter = { ...COMMUTER, nickname: LONGEST_NICKNAME, savedCode: null };
  await app.launch({ scooters: [knownScooter, ...unknownScooters], path: '/scan' });
  await app.waitForText(scan.known);
  await saveScreenshot('twenty-scooters');

  await page.getByRole('button', { name: scan.serial('D118') }).scrollIntoViewIfNeeded();
  await saveScreenshot('twenty-scooters-end');
});

test('no scooter', async ({ app, page, translations: { scan }, saveScreenshot }) => {
  await page.clock.install();
  await app.launch({ scooters: [{ ...premiumB, isPoweredOn: false }] });
  await app.waitForText(scan.searching);
  await saveScreenshot('searching');

  await page.clock.fastForward(7000);
  await app.waitForText(scan.empty);
  await saveScreenshot('empty');
});

test('blocked scan', async ({ app, page, translations: { scan }, saveScreenshot }) => {
  await app.launch({ scooters: [{ ...COMMUTER, savedCode: null }] });
  await page.evaluate(() =>
    simulator.services.systemSettings.locationStore.setState({ isEnabled: false }),
  );
  await app.waitForText(scan.blockers.locationOff.title);
  await saveScreenshot('location-off');

  for (const [stateName, status] of [
    ['bluetooth-off', 'poweredOff'],
    ['bluetooth-unsupported', 'unsupported'],
    ['permission-denied', 'permissionDenied'],
    ['permission-blocked', 'permissionBlocked'],
  ] as const) {
    await page.evaluate((value) => simulator.services.bluetoothAdapter.setStatus(value), status);
    await app.waitForText(scan.blockers[status].title);
    await saveScreenshot(stateName);
  }
});

test('failed scan', async ({ app, page, translations: { scan }, saveScreenshot }) => {
  await app.launch({ scooters: [premiumB], preferences: { hasRequestedBluetooth: false } });
  await page.evaluate(() =>
    simulator.services.scooterLink.faultStore.setState({ isScanFailing: true }),
  );
  await app.pressButton(scan.continue);
  await app.waitForText(scan.blockers.scanFailed.title);
  await saveScreenshot('scan-failed');
});

test('failed connection', async ({ app, page, translations, saveScreenshot }) => {
  await app.launch({ scooters: [premiumB, standard] });

  for (const [stateName, failure, faults] of [
    ['connection-failed', 'connectionFailed', { isRefusingConnections: true }],
    ['pairing-declined', 'pairingDeclined', { pairingAnswer: 'declined' }],
    ['unsupported-protocol', 'unsupportedProtocol', { protocolVersion: 2 }],
    ['mtu-too-small', 'mtuTooSmall', { maxMtu: 23 }],
  ] as const) {
    await page.evaluate(() => simulator.scooter.clearFaults());
    await app.setFaults(faults);
    await page.getByRole('button', { name: premiumB.serial }).click();
    await app.waitForText(translations.connection.failures[failure].title);
    await saveScreenshot(stateName);
  }
});

test('unanswered pairing', async ({ app, page, translations: { connection }, saveScreenshot }) => {
  await page.clock.install();
  await app.launch({ scooters: [premiumB, standard] });
  await app.setFaults({ pairingAnswer: 'unanswered' });
  await page.getByRole('button', { name: premiumB.serial }).click();
  await app.waitForText(connection.statuses.connecting);
  await saveScreenshot('connecting');

  await page.clock.fastForward(30_000);
  await app.waitForText(connection.failures.pairingTimeout.title);
  await saveScreenshot('pairing-timeout');
});
