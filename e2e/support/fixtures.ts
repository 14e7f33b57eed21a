import path from 'node:path';

import { test as baseTest, type CDPSession, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { findInaccessibleControls } from './findInaccessibleControls';
import { waitForStableDom } from './waitForStableDom';
import { de } from '../../src/i18n/locales/de';
import { en, type Translations } from '../../src/i18n/locales/en';
import type { ColorScheme } from '../../src/theme';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

export interface PhoneOptions {
  safeAreaInsets: { top?: number; right?: number; bottom?: number; left?: number };
  /** Maps the suffix of each image that `saveScreenshot` writes to its colour scheme. */
  screenshotVariants: Record<string, ColorScheme>;
}

interface Fixtures {
  app: AppDriver;
  devTools: CDPSession;
  /** The app's text in the project's language. */
  translations: Translations;
  /** Writes `screenshots/<test file>/<stateName>.<variant>.png` for each variant, and checks the controls. */
  saveScreenshot(stateName: string): Promise<void>;
  /** Console and page errors fail the test unless they match a pattern that it adds here. */
  expectedErrors: RegExp[];
}

export const test = baseTest.extend<PhoneOptions & Fixtures>({
  safeAreaInsets: [{}, { option: true }],
  screenshotVariants: [{}, { option: true }],

  async devTools({ page, context }, provideFixture) {
    await provideFixture(await context.newCDPSession(page));
  },

  async app({ page, devTools, safeAreaInsets }, provideFixture) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provideFixture(new AppDriver(page));
  },

  async translations({ locale }, provideFixture) {
    await provideFixture(locale?.startsWith('de') ? de : en);
  },

  async saveScreenshot({ page, screenshotVariants }, provideFixture, { file }) {
    const outputDirectory = path.join(SCREENSHOT_DIRECTORY, path.basename(file, '.spec.ts'));
    await provideFixture(async (stateName) => {
      for (const [variant, colorScheme] of Object.entries(screenshotVariants)) {
        await page.emulateMedia({ colorScheme });
        await waitForStableDom(page);
        await page.screenshot({ path: path.join(outputDirectory, `${stateName}.${variant}.png`) });
      }
      expect.soft(await findInaccessibleControls(page), `controls of ${stateName}`).toEqual([]);
    });
  },

  expectedErrors: [
    async ({ page }, provideFixture) => {
      const patterns: RegExp[] = [];
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });
      await provideFixture(patterns);
      const unexpectedErrors = errors.filter((text) => !patterns.some((item) => item.test(text)));
      expect(unexpectedErrors, 'unexpected console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
