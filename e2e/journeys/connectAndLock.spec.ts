import { SAMPLE_SCOOTERS } from '../../dev/simulator/sampleScooters';
import { expect, test } from '../support/fixtures';

const { premiumB } = SAMPLE_SCOOTERS;

test('a new rider connects, locks, and is reconnected after a restart', async ({ app, page }) => {
  await test.step('scan', async () => {
    await page.goto('/');
    await app.pressButton('Continue');
    await page.getByRole('button', { name: `Premium B, No. ${premiumB.serial}` }).click();
  });

  await test.step('enter the code', async () => {
    await page.getByLabel('Scooter code').pressSequentially(premiumB.code);
    await app.pressButton('Connect');
    await expect(page.getByText('Change your code')).toBeVisible();
  });

  await test.step('read live values', async () => {
    await app.updateScooter({ speedKmh: 15.2, powerW: 310 });
    await expect(app.getReading('Speed')).toContainText('15.2');
    await expect(app.getReading('Power')).toContainText('310');
  });

  await test.step('lock', async () => {
    await app.updateScooter({ speedKmh: 0 });
    await app.pressButton('Lock');
    await expect(page.getByRole('button', { name: 'Unlock' })).toBeEnabled();
    expect(await page.evaluate(() => simulator.scooter.state.locked)).toBe(true);
  });

  await test.step('reload and reconnect', async () => {
    await page.reload();
    await expect(page.getByRole('button', { name: 'Premium B 7F21, Connected' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  });
});
