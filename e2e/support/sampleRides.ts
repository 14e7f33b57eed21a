import type { Page } from '@playwright/test';

/** Gives the simulator's selected scooter rides and a learned range, and reloads the app. */
export async function loadSampleRides(page: Page): Promise<void> {
  await page.evaluate(() =>
    simulator.services.rideDatabase.writeSampleRides(simulator.scooter.state),
  );
  await page.reload();
}
