import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function getDisplayedSpeedKmh(app: AppDriver) {
  return parseFloat(await app.getReading('Speed').innerText());
}

test.beforeEach(async ({ app }) => {
  await app.launch({ hasPanel: true });
  await expect.poll(() => getDisplayedSpeedKmh(app)).toBe(0);
});

test('Ride moves the gauge', async ({ app }) => {
  await app.pressButton('Ride');

  await expect.poll(() => getDisplayedSpeedKmh(app)).toBeGreaterThan(5);
});

test('the expanded panel leaves the lock button usable', async ({ app, page }) => {
  await app.pressButton('Expand simulator');

  await app.pressButton('Lock');

  await expect(page.getByRole('radio', { name: 'Premium A' })).toContainText('Locked');
});

test('a selected fault applies to the next command', async ({ app, page }) => {
  await app.pressButton('Expand simulator');
  await app.pressButton('MOVING');

  await app.pressButton('Lock');

  await expect(page.getByText('Stop the scooter first.')).toBeVisible();
});

test('Reset returns the app to its first launch', async ({ app, page }) => {
  await app.pressButton('Expand simulator');

  await app.pressButton('Reset scooters and app data');

  await expect(page.getByText('Connect over Bluetooth')).toBeVisible();
});
