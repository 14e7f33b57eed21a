import { expect, test } from '../support/fixtures';

test('records a ride that survives a restart, and deletes it', async ({ app, page }) => {
  await page.clock.install();
  await app.launch();
  await app.waitForText('Still learning');
  await app.pressButton('Rides');
  await app.waitForText('No rides yet');

  await app.updateScooter({ speedKmh: 20 });
  await page.clock.runFor(30_000);
  await app.updateScooter({ speedKmh: 0, locked: true });
  const rideRow = page.getByRole('button', { name: /km, .* used/ });
  await expect(rideRow).toBeVisible();

  await page.reload();
  await rideRow.click();
  await expect(page.getByRole('img', { name: /Speed, Top 20\.0\skm\/h/ })).toBeVisible();

  await app.pressButton('Delete ride');
  await app.pressButton('Delete');
  await app.waitForText('No rides yet');
});
