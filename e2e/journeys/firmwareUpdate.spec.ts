import { writeFile } from 'node:fs/promises';

import { computeSha256 } from '../../test/firmware/FakeServer';
import { createRandomBytes } from '../../test/firmware/random';
import { expect, test } from '../support/fixtures';
import { REAL_SERVER_PORT, runServerCli } from '../support/realServer';
import { COMMUTER } from '../support/seedStorage';

const updateSettings = { server: 'real', realServerPort: REAL_SERVER_PORT } as const;

// The tests share one database, so each publishes for its own model.
async function publishRelease(modelCode: string, image: Uint8Array) {
  const imagePath = test.info().outputPath('image.bin');
  await writeFile(imagePath, image);
  const options = [`--model=${modelCode}`, '--version=2.10.0', '--notes=Quieter motor'];
  runServerCli('release', 'publish', ...options, imagePath);
}

test('installs a release that was published with the CLI', async ({ app, page }) => {
  const image = createRandomBytes(100_003, 7);
  await publishRelease('premiumA', image);
  await app.launch({ updateSettings });

  await app.pressButton('Settings');
  await page.getByRole('button', { name: /^Firmware/ }).click();
  await expect(page.getByText('Quieter motor')).toBeVisible();
  await app.pressButton('Update');
  await app.pressButton('Lock');
  await expect(page.getByLabel('Scooter locked, OK')).toBeVisible();
  await app.pressButton('Update');

  await expect(page.getByText('Sending to your scooter')).toBeVisible();
  await expect(page.getByText('Your scooter now runs version 2.10.0.')).toBeVisible();
  const installedImage = await page.evaluate(() => [...(simulator.scooter.installedImage ?? [])]);
  expect(computeSha256(Uint8Array.from(installedImage))).toBe(computeSha256(image));
});

test('stops offering a release that was withdrawn with the CLI', async ({
  app,
  page,
  expectedErrors,
}) => {
  expectedErrors.push(/404.*firmware\/latest/);
  await publishRelease('premiumB', createRandomBytes(1000));
  const scooters = [{ ...COMMUTER, modelCode: 'premiumB' as const }];
  await app.launch({ path: '/firmware', scooters, updateSettings });
  await expect(page.getByText('Update available')).toBeVisible();

  runServerCli('release', 'withdraw', '--model=premiumB', '--version=2.10.0');

  // The server caches the release for up to 2 s.
  await expect(async () => {
    await page.reload();
    await expect(page.getByText(/^No firmware is on offer/)).toBeVisible({ timeout: 5000 });
  }).toPass();
});

test('stores a crash report without the scooter’s ID, name or code', async ({ app, page }) => {
  await app.launch({ updateSettings });
  await expect(page.getByText('Commuter')).toBeVisible();

  await page.evaluate(() => {
    const { id, code } = simulator.scooter.state;
    return simulator.services.uncaughtErrors.emitError(new Error(`Commuter ${id} refused ${code}`));
  });

  expect(runServerCli('crash', 'list')).toContain('[redacted] [redacted] refused [redacted]');
});
