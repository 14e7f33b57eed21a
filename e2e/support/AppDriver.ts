import { expect, type Locator, type Page } from '@playwright/test';

import { createStorageEntries, type StorageSeed } from './seedStorage';
import type { Faults } from '../../test/fakeScooter/Faults';
import type { StateChanges } from '../../test/fakeScooter/scooterState';

/** Starts the dev entry, and controls the simulator through its global handle, `simulator`. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  async launch({ path = '/', ...seed }: StorageSeed & { path?: string } = {}): Promise<void> {
    await this.page.addInitScript(
      (entries) => {
        // An init script also runs on a reload, which must keep the stored data.
        if (sessionStorage.getItem('isSeeded')) return;
        sessionStorage.setItem('isSeeded', 'true');
        for (const [key, value] of entries) localStorage.setItem(key, value);
      },
      await createStorageEntries(seed),
    );
    await this.page.goto(path);
    await this.page.waitForFunction(() => 'simulator' in globalThis);
  }

  /** Presses the button whose accessible name is exactly `name`. */
  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Ignores screens below the top of the navigation stack, which stay in the DOM. */
  async waitForText(text: string): Promise<void> {
    const matches = this.page.getByText(text, { exact: true }).filter({ visible: true });
    await expect(matches.first()).toBeVisible();
  }

  /** Finds a value by the start of its spoken phrase, as in "Power, 310 watts". */
  getReading(label: string): Locator {
    return this.page.locator(`[aria-label^="${label}, "]`);
  }

  /** Changes the scooter that the app last connected to, and sends a frame at once. */
  async updateScooter(changes: StateChanges): Promise<void> {
    await this.page.evaluate((stateChanges) => {
      simulator.scooter.holdValues(stateChanges);
      simulator.scooter.sendFrame();
    }, changes);
  }

  async setFaults(faults: Partial<Faults>): Promise<void> {
    await this.page.evaluate((changes) => simulator.scooter.setFaults(changes), faults);
  }
}
