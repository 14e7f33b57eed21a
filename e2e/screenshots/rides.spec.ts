import { test } from '../support/fixtures';
import { loadSampleRides } from '../support/sampleRides';
import { COMMUTER } from '../support/seedStorage';

const MEASURED_RIDE_NAME = /\d:\d\d · /;
/** The position of the sample ride with a disconnect, among the measured rides. */
const INTERRUPTED_RIDE_INDEX = 3;

test('empty list', async ({ app, translations: { common, rides }, saveScreenshot }) => {
  await app.launch({ path: '/rides' });
  await app.waitForText(rides.list.emptyTitle);
  await saveScreenshot('empty');

  await app.pressButton(rides.options.title);
  await app.waitForText(common.done);
  await saveScreenshot('empty-options');
});

test('recording off', async ({ app, page, translations: { rides }, saveScreenshot }) => {
  await app.launch({ path: '/rides', preferences: { isRideRecordingEnabled: false } });
  await app.waitForText(rides.list.recordingOffTitle);
  await saveScreenshot('empty-recording-off');

  await loadSampleRides(page);
  await app.waitForText(rides.list.lastSevenDays);
  await saveScreenshot('list-recording-off');
});

test(
  'list',
  { tag: '@landscape' },
  async ({ app, page, translations: { rides }, saveScreenshot }) => {
    await app.launch({ path: '/rides' });
    await loadSampleRides(page);
    await app.waitForText(rides.list.lastSevenDays);
    await saveScreenshot('list');

    await page.getByText(rides.list.privacyNote).scrollIntoViewIfNeeded();
    await saveScreenshot('list-end');

    await app.pressButton(rides.options.title);
    await app.waitForText(rides.options.record);
    await saveScreenshot('options');

    await app.pressButton(rides.options.deleteAll);
    await app.waitForText(rides.options.deleteAllTitle);
    await saveScreenshot('delete-all');
  },
);

test(
  'detail',
  { tag: '@landscape' },
  async ({ app, page, translations: { common, rides }, saveScreenshot }) => {
    await app.launch({ path: '/rides' });
    await loadSampleRides(page);
    const measuredRides = page.getByRole('button', { name: MEASURED_RIDE_NAME });

    await page.getByText(rides.list.distanceOnly).click();
    await app.waitForText(rides.detail.distanceOnlyMessage);
    await saveScreenshot('detail-distance-only');

    await app.pressButton(common.back);
    await measuredRides.nth(INTERRUPTED_RIDE_INDEX).click();
    await page.getByText(rides.detail.gapTitle).scrollIntoViewIfNeeded();
    await saveScreenshot('detail-gap');

    await app.pressButton(common.back);
    await measuredRides.first().click();
    await app.waitForText(rides.detail.speed);
    await saveScreenshot('detail');

    await app.pressButton(rides.detail.delete);
    await app.waitForText(rides.detail.deleteTitle);
    await saveScreenshot('delete-ride');
  },
);

test('imperial units', async ({ app, page, translations: { rides }, saveScreenshot }) => {
  await app.launch({ path: '/rides', preferences: { distanceUnit: 'mi' } });
  await loadSampleRides(page);
  await page.getByRole('button', { name: /\d:\d\d\sh/ }).click();
  await app.waitForText(rides.detail.speed);
  await saveScreenshot('detail-imperial-units');
});

test('missing ride', async ({ app, translations: { rides }, saveScreenshot }) => {
  await app.launch({ path: '/rides/unknown' });
  await app.waitForText(rides.detail.missingTitle);
  await saveScreenshot('detail-missing');
});

test('unreadable ride', async ({ app, page, translations: { rides }, saveScreenshot }) => {
  await app.launch({ path: '/rides' });
  await loadSampleRides(page);
  await app.waitForText(rides.list.lastSevenDays);
  await page.evaluate(() => simulator.services.rideDatabase.setFaults({ isCorrupt: true }));
  await page.getByRole('button', { name: MEASURED_RIDE_NAME }).first().click();
  await app.waitForText(rides.detail.loadFailedTitle);
  await saveScreenshot('detail-load-failed');
});

test('failed write', async ({ app, page, translations: { rides }, saveScreenshot }) => {
  await app.launch({ path: '/rides' });
  await loadSampleRides(page);
  await app.waitForText(rides.list.lastSevenDays);
  await page.evaluate(() => simulator.services.rideDatabase.setFaults({ isDiskFull: true }));
  await app.updateScooter({ speedKmh: 5 });
  await app.updateScooter({ speedKmh: 0 });
  await app.waitForText(rides.list.saveFailedTitle);
  await saveScreenshot('save-failed');
});

test('failed read', async ({ app, page, translations: { dashboard, rides }, saveScreenshot }) => {
  await app.launch();
  await app.waitForText(rides.range.learning);
  await page.evaluate(() => simulator.services.rideDatabase.setFaults({ isCorrupt: true }));
  await app.pressButton(dashboard.openRides);
  await app.waitForText(rides.loadFailure.title);
  await saveScreenshot('load-failed');

  await app.pressButton(rides.loadFailure.reset);
  await app.waitForText(rides.loadFailure.resetTitle);
  await saveScreenshot('reset-history');
});

test(
  'range',
  { tag: '@landscape' },
  async ({ app, page, translations: { connection, rides }, saveScreenshot }) => {
    await app.launch({ scooters: [{ ...COMMUTER, speedKmh: 15.2, powerW: 310 }] });
    await app.waitForText(rides.range.learning);
    await saveScreenshot('range-learning');

    await loadSampleRides(page);
    await app.waitForText(rides.range.estimateLabel);
    await saveScreenshot('range');

    await app.updateScooter({ isPoweredOn: false });
    await app.waitForText(connection.stayClose);
    await saveScreenshot('range-disconnected');
  },
);

test(
  'warnings',
  { tag: '@landscape' },
  async ({ app, page, translations: { rides }, saveScreenshot }) => {
    await page.clock.install();
    await app.launch({ scooters: [{ ...COMMUTER, speedKmh: 15.2, batteryPct: 20 }] });
    await loadSampleRides(page);
    await app.waitForText(rides.range.estimateLabel);

    for (const [stateName, changes, title] of [
      ['warning-battery-low', { batteryPct: 20 }, rides.warnings.batteryLowTitle],
      ['warning-battery-critical', { batteryPct: 10 }, rides.warnings.batteryCriticalTitle],
      ['warning-controller-hot', { boardTempC: 72.4 }, rides.warnings.controllerHotTitle],
    ] as const) {
      await app.updateScooter(changes);
      await page.clock.runFor(16_000);
      await app.waitForText(title);
      await saveScreenshot(stateName);
    }
  },
);
