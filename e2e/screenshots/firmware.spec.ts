import type { Page } from '@playwright/test';

import type { UpdateSettings } from '../../dev/firmware/updateSettings';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { COMMUTER, type ScooterSeed } from '../support/seedStorage';

const LONG_NOTES = [
  '• Smoother brake curve, above all on wet roads and at walking pace.',
  '• The battery percentage no longer jumps after a steep climb in cold weather.',
  '• Regenerative braking recovers more energy on long descents.',
  '• The indicator sound is quieter between 22:00 and 06:00.',
  '• The scooter reconnects faster after it has been switched off.',
  '',
  'Your code, speed limit and ride tuning stay as they are.',
].join('\n');

function openFirmware(
  app: AppDriver,
  scooter: ScooterSeed = {},
  updateSettings: Partial<UpdateSettings> = {},
) {
  const scooters = [{ ...COMMUTER, locked: true, ...scooter }];
  return app.launch({ path: '/firmware', scooters, updateSettings });
}

async function waitForText(page: Page, text: string) {
  await expect(page.getByText(text).last()).toBeVisible({ timeout: 30_000 });
}

async function waitForReceivedBytes(page: Page, byteCount: number) {
  await page.waitForFunction(
    (minimum) => simulator.scooter.firmwareReceiver.receivedBytes >= minimum,
    byteCount,
  );
}

test('checking', async ({ app, page, translations: { firmware }, saveScreenshot }) => {
  await openFirmware(app, {}, { standInFault: 'timeout' });
  await waitForText(page, firmware.checking);
  await saveScreenshot('checking');
});

test('up to date', async ({ app, page, translations: { firmware }, saveScreenshot }) => {
  await openFirmware(app, { firmwareVersion: '2.4.1' });
  await waitForText(page, firmware.upToDate.title);
  await saveScreenshot('up-to-date');
});

test('cannot check', async ({ app, page, translations: { firmware }, saveScreenshot }) => {
  await openFirmware(app, {}, { isOffline: true });
  await waitForText(page, firmware.cannotCheck);
  await saveScreenshot('cannot-check');
});

test('available', async ({ app, page, translations: { firmware }, saveScreenshot }) => {
  await openFirmware(app);
  await waitForText(page, firmware.updateAvailable);
  await saveScreenshot('available');

  await page.evaluate(() => simulator.scooter.powerOff());
  await saveScreenshot('disconnected');
});

test('long notes', async ({ app, page, translations: { firmware }, saveScreenshot }) => {
  await openFirmware(app, {}, { isOffline: true });
  await waitForText(page, firmware.cannotCheck);
  await page.evaluate((notes) => {
    simulator.services.standInServer.publishRelease({ version: '12.10.100', notes });
    simulator.services.updateSettingsStore.setState({ isOffline: false });
  }, LONG_NOTES);
  await app.pressButton(firmware.checkAgain);
  await waitForText(page, firmware.showMore);
  await saveScreenshot('long-notes');

  await app.pressButton(firmware.showMore);
  await saveScreenshot('long-notes-expanded');
});

test('blocked', async ({ app, page, translations: { firmware }, saveScreenshot }) => {
  await openFirmware(app, { batteryPct: 30 });
  await app.pressButton(firmware.update);
  await waitForText(page, firmware.errors.scooterBattery.title);
  await saveScreenshot('blocked-battery');

  await app.updateScooter({ batteryPct: 78, locked: false });
  await waitForText(page, firmware.errors.lock.title);
  await saveScreenshot('blocked-unlocked');
});

test('wrong hash', async ({ app, page, translations: { firmware }, saveScreenshot }) => {
  await openFirmware(app, {}, { standInFault: 'wrongHash' });
  await app.pressButton(firmware.update);
  await waitForText(page, firmware.errors.invalidFile.title);
  await saveScreenshot('failed-download');
});

test('successful update', async ({ app, page, translations: { firmware }, saveScreenshot }) => {
  await openFirmware(app, {}, { standInFault: 'delay' });
  await app.setFaults({ restartDurationMs: 5000 });
  await app.pressButton(firmware.update);
  await waitForText(page, firmware.phases.downloading.title);
  await saveScreenshot('downloading');

  await waitForReceivedBytes(page, 90_000);
  await saveScreenshot('transferring');

  await waitForText(page, firmware.phases.verifying.title);
  await saveScreenshot('verifying');

  await waitForText(page, firmware.done.title);
  await saveScreenshot('done');
});

test('failed update', async ({ app, page, translations: { firmware }, saveScreenshot }) => {
  await openFirmware(app);
  await app.pressButton(firmware.update);
  await waitForReceivedBytes(page, 100_000);
  await page.evaluate(() => simulator.scooter.powerOff());
  await waitForText(page, firmware.phases.reconnecting.message);
  await saveScreenshot('retrying');

  await page.evaluate(() => {
    simulator.scooter.faults.interceptFirmwarePacket = () => null;
    simulator.scooter.powerOn();
  });
  await waitForText(page, firmware.errors.transferFailed.title);
  await saveScreenshot('failed');

  await page.evaluate(() => simulator.services.updateSettingsStore.setState({ isOffline: true }));
  await page.reload();
  await waitForText(page, firmware.readyToInstall);
  await saveScreenshot('installable-offline');
});
