import { defineConfig } from '@playwright/test';

import { BASE_URL, E2E_PORT, findChromiumPath } from './e2e/support/environment';
import type { PhoneOptions } from './e2e/support/fixtures';
import { REAL_SERVER } from './e2e/support/realServer';

const EXPORT_DIRECTORY = `dist/${E2E_PORT}`;

export default defineConfig<PhoneOptions>({
  outputDir: `test-results/${E2E_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromiumPath(), args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 34 },
    deviceScaleFactor: 2,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    {
      name: 'screenshots-phone',
      testDir: 'e2e/screenshots',
      use: {
        contextOptions: { reducedMotion: 'reduce' },
        screenshotVariants: { light: 'light', dark: 'dark' },
      },
    },
    {
      name: 'screenshots-german',
      testDir: 'e2e/screenshots',
      use: {
        contextOptions: { reducedMotion: 'reduce' },
        screenshotVariants: { german: 'dark' },
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20 },
        locale: 'de-DE',
      },
    },
    {
      name: 'screenshots-landscape',
      testDir: 'e2e/screenshots',
      grep: /@landscape/,
      use: {
        contextOptions: { reducedMotion: 'reduce' },
        screenshotVariants: { landscape: 'dark' },
        viewport: { width: 844, height: 390 },
        safeAreaInsets: { left: 47, right: 47, bottom: 21 },
      },
    },
    {
      name: 'benchmark',
      testDir: 'bench/dashboard',
      testMatch: 'run.ts',
      timeout: 30 * 60_000,
      workers: 1,
    },
  ],
  webServer: [
    {
      command: [
        `npx expo export --platform web --output-dir ${EXPORT_DIRECTORY} dev`,
        `npx serve dev/${EXPORT_DIRECTORY} --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${E2E_PORT}`,
      ].join(' && '),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
      url: BASE_URL,
      timeout: 300_000,
    },
    REAL_SERVER,
  ],
});
