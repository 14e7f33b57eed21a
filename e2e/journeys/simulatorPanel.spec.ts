import { spacing } from '../../src/theme/geometry';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const PHONE_WIDTH = 390;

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

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1366, height: 900 }, safeAreaInsets: {}, deviceScaleFactor: 1 });

  test('the Dashboard has its portrait layout', async ({ page }) => {
    const lockButtonBox = await page
      .getByRole('button', { name: 'Lock', exact: true })
      .boundingBox();

    expect(lockButtonBox?.width).toBe(PHONE_WIDTH - 2 * spacing.lg);
  });

  test('a sheet opens inside the app frame', async ({ app, page }) => {
    await app.updateScooter({ speedKmh: 2 });

    await app.pressButton('Lock');

    await expect(page.getByRole('button', { name: 'Lock scooter' })).toBeInViewport({ ratio: 1 });
  });
});
