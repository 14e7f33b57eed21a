import { SAMPLE_SCOOTERS } from '../../dev/simulator/sampleScooters';
import { FACTORY_CODE } from '../../src/services/scooter/accessCode';
import { test } from '../support/fixtures';
import { COMMUTER, LONGEST_NICKNAME } from '../support/seedStorage';

test.describe('Dashboard', { tag: '@landscape' }, () => {
  test('live values', async ({ app, translations: { rides }, saveScreenshot }) => {
    await app.launch({ scooters: [{ ...COMMUTER, speedKmh: 15.2, powerW: 310 }] });
    await app.waitForText(rides.range.learning);
    await saveScreenshot('riding');

    await app.updateScooter({ speedKmh: 0, locked: true });
    await saveScreenshot('locked');

    await app.updateScooter({ speedKmh: 19.6, locked: false, boardTempC: 72.4, batteryPct: 18 });
    await saveScreenshot('hot-controller');
  });

  test('factory code', async ({ app, translations: { dashboard, rides }, saveScreenshot }) => {
    await app.launch({ scooters: [{ ...COMMUTER, code: FACTORY_CODE, locked: true }] });
    await app.waitForText(dashboard.factoryCodeTitle);
    await app.waitForText(rides.range.learning);
    await saveScreenshot('factory-code');
  });

  test('extreme values', async ({ app, translations: { dashboard, rides }, saveScreenshot }) => {
    const scooter = { ...SAMPLE_SCOOTERS.premiumB, code: COMMUTER.code, zeroStart: true };
    const distances = { tripM: 123_400, totalM: 12_345_600 };
    await app.launch({ scooters: [{ ...scooter, ...distances, nickname: LONGEST_NICKNAME }] });
    await app.waitForText(rides.range.learning);
    await app.updateScooter({ speedKmh: 8.4, currentA: -12.5, boardTempC: -15.5, batteryPct: 4 });
    await saveScreenshot('minimum-values');

    await app.updateScooter({ speedKmh: 48.8, powerW: 2480, boardTempC: 104.5, batteryPct: 100 });
    await app.getReading(dashboard.tiles.totalKm).evaluate((tile) => tile.scrollIntoView(false));
    await saveScreenshot('maximum-values');
  });

  test('imperial units', async ({ app, translations: { rides }, saveScreenshot }) => {
    await app.launch({
      scooters: [{ ...COMMUTER, speedKmh: 15.2 }],
      preferences: { distanceUnit: 'mi', temperatureUnit: 'fahrenheit' },
    });
    await app.waitForText(rides.range.learning);
    await saveScreenshot('imperial-units');
  });

  test('first connection', async ({ app, translations: { connection }, saveScreenshot }) => {
    await app.launch({ scooters: [{ ...COMMUTER, isPoweredOn: false, locked: true }] });
    await app.waitForText(connection.stayClose);
    await saveScreenshot('before-first-frame');

    await app.setFaults({ pairingAnswer: 'declined' });
    await app.updateScooter({ isPoweredOn: true });
    await app.waitForText(connection.failures.pairingDeclined.title);
    await saveScreenshot('pairing-declined');
  });

  test('stale telemetry', async ({ app, page, translations: { connection }, saveScreenshot }) => {
    await page.clock.install();
    await app.launch({ scooters: [{ ...COMMUTER, speedKmh: 15.2 }] });
    await app.waitForText(connection.statuses.connected);
    await app.setFaults({ isTelemetryPaused: true });
    await page.clock.fastForward(5000);
    await app.waitForText(connection.statuses.stale);
    await saveScreenshot('stale');
  });

  test('lost connection', async ({ app, page, translations, saveScreenshot }) => {
    const { connection, common } = translations;
    await page.clock.install();
    await app.launch();
    await app.waitForText(connection.statuses.connected);
    await app.updateScooter({ isPoweredOn: false });
    await app.waitForText(connection.statuses.reconnecting);
    await saveScreenshot('reconnecting');

    await page.clock.fastForward(120_000);
    // Times out the attempt that was scheduled within the limit.
    await page.clock.fastForward(10_000);
    await app.waitForText(common.retry);
    await saveScreenshot('reconnection-stopped');
  });

  test('Bluetooth off', async ({ app, page, translations: { connection }, saveScreenshot }) => {
    await app.launch();
    await app.waitForText(connection.statuses.connected);
    await page.evaluate(() => simulator.services.bluetoothAdapter.setStatus('poweredOff'));
    await app.waitForText(connection.bluetoothOff);
    await saveScreenshot('bluetooth-off');
  });

  test('recovered code', async ({ app, translations: { connection }, saveScreenshot }) => {
    await app.launch({
      scooters: [{ ...COMMUTER, savedCode: '135790', hasUnconfirmedCodeChange: true }],
    });
    await app.waitForText(connection.recoveredCode.new.title);
    await saveScreenshot('recovered-code');
  });
});
