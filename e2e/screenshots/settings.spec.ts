import type { Page } from '@playwright/test';

import { SAMPLE_SCOOTERS } from '../../dev/simulator/sampleScooters';
import type { Translations } from '../../src/i18n/locales/en';
import { expect, test } from '../support/fixtures';
import { COMMUTER } from '../support/seedStorage';

const SLOW_REPLY_MS = 2800;

async function submitCodeChange(page: Page, { changeCode }: Translations, codes: string[]) {
  for (const [index, label] of Object.values(changeCode.fields).entries()) {
    await page.getByLabel(label, { exact: true }).fill(codes[index]);
  }
  await page.getByRole('button', { name: changeCode.submit }).click();
}

test('settings @landscape', async ({ app, page, translations, saveScreenshot }) => {
  const { settings, connection } = translations;
  const slider = page.getByRole('slider', { name: settings.speedLimit });
  await app.launch({ path: '/settings' });
  await expect(slider).toBeEnabled();
  await saveScreenshot('premium');

  await app.pressButton(settings.savedCode.show);
  await expect(page.getByText(COMMUTER.code)).toBeInViewport();
  await saveScreenshot('saved-code');
  await app.pressButton(translations.common.done);

  await app.setFaults({ replyDelayMs: SLOW_REPLY_MS });
  await page.getByTestId('speed-limit-slider').click();
  await saveScreenshot('pending');

  await expect(slider).toHaveAttribute('aria-busy', 'false');
  await app.updateScooter({ speedKmh: 12 });
  await page.getByTestId('speed-limit-slider').click({ position: { x: 5, y: 24 } });
  await expect(page.getByText(connection.actionErrors.moving)).toBeInViewport();
  await saveScreenshot('moving');
});

test('settings of a standard model', async ({ app, page, saveScreenshot }) => {
  await app.launch({
    path: '/settings',
    scooters: [{ ...SAMPLE_SCOOTERS.standard, nickname: 'Weekend' }],
  });
  await expect(page.getByRole('slider')).toBeEnabled();
  await saveScreenshot('standard');

  await app.updateScooter({ isPoweredOn: false });
  await expect(page.getByRole('slider')).toBeDisabled();
  await saveScreenshot('disconnected');
});

test('settings in miles with a long nickname', async ({ app, page, saveScreenshot }) => {
  await app.launch({
    path: '/settings',
    scooters: [{ ...SAMPLE_SCOOTERS.premiumB, nickname: 'Wolfgangs Wochenend-Rennroller' }],
    preferences: { distanceUnit: 'mi' },
  });
  await expect(page.getByRole('slider')).toBeEnabled();
  await saveScreenshot('miles');
});

test('settings that were never read', async ({ app, page, translations, saveScreenshot }) => {
  await app.launch({ path: '/settings', scooters: [{ ...COMMUTER, isPoweredOn: false }] });
  await expect(page.getByText(translations.settings.notReadYet)).toBeVisible();
  await saveScreenshot('not-read');

  await app.pressButton(translations.rideTuning.title);
  await saveScreenshot('tuning-not-read');
});

test('ride tuning @landscape', async ({ app, page, translations, saveScreenshot }) => {
  const { zeroStart, safety } = translations.rideTuning;
  const zeroStartSwitch = page.getByRole('switch', { name: zeroStart });
  await app.launch({ path: '/ride-tuning', scooters: [{ ...COMMUTER, throttleLevel: 4 }] });
  await expect(zeroStartSwitch).toBeEnabled();
  await saveScreenshot('tuning');

  await zeroStartSwitch.click();
  await expect(page.getByText(safety.title)).toBeInViewport();
  await saveScreenshot('tuning-safety');

  await page.getByRole('checkbox').click();
  await saveScreenshot('tuning-safety-checked');

  await app.setFaults({ replyDelayMs: SLOW_REPLY_MS });
  await app.pressButton(safety.confirm);
  await saveScreenshot('tuning-pending');

  await expect(zeroStartSwitch).toHaveAttribute('aria-busy', 'false');
  await app.updateScooter({ isPoweredOn: false });
  await page.getByText(translations.settings.needsConnection).scrollIntoViewIfNeeded();
  await saveScreenshot('tuning-disconnected');
});

test('ride tuning without support', async ({ app, page, translations, saveScreenshot }) => {
  const noTuning = { throttleLevel: null, brakeLevel: null, indicatorSound: null, zeroStart: null };
  await app.launch({ path: '/ride-tuning', scooters: [{ ...COMMUTER, ...noTuning }] });
  await expect(page.getByText(translations.rideTuning.unsupported.title)).toBeVisible();
  await saveScreenshot('tuning-unsupported');
});

test('change code', async ({ app, page, translations, saveScreenshot }) => {
  await app.launch({ path: '/change-code' });
  await expect(page.getByRole('button', { name: translations.changeCode.submit })).toBeEnabled();
  await saveScreenshot('code-empty');

  await submitCodeChange(page, translations, ['2468', '888888', '123456']);
  await saveScreenshot('code-invalid');

  await submitCodeChange(page, translations, [COMMUTER.code, '123456', '123456']);
  await expect(page.getByText(translations.changeCode.success)).toBeInViewport();
  await saveScreenshot('code-changed');
});

test('change code with a wrong current code', async ({
  app,
  page,
  translations,
  saveScreenshot,
}) => {
  const codes = ['111111', '123456', '123456'];
  await app.launch({ path: '/change-code' });
  for (const remainingCount of [4, 3, 2, 1]) {
    await submitCodeChange(page, translations, codes);
    await expect(page.getByText(translations.codeEntry.wrongCode(remainingCount))).toBeVisible();
  }
  await saveScreenshot('code-wrong');

  await submitCodeChange(page, translations, codes);
  await expect(page.getByRole('timer')).toBeInViewport();
  await saveScreenshot('code-paused');
});

test('change code without a reply', async ({ app, page, translations, saveScreenshot }) => {
  await app.launch({ path: '/change-code' });
  await expect(page.getByRole('button', { name: translations.changeCode.submit })).toBeEnabled();
  await app.setFaults({ replyDelayMs: 10_000, isRefusingConnections: true });
  await submitCodeChange(page, translations, [COMMUTER.code, '123456', '123456']);
  await expect(page.getByText(translations.changeCode.unconfirmed.title)).toBeInViewport();
  await saveScreenshot('code-unconfirmed');
});

test('app settings', async ({ app, page, translations, saveScreenshot }) => {
  const { display, about, common } = translations;
  await app.launch({ path: '/settings', scooters: [SAMPLE_SCOOTERS.premiumA] });
  await expect(page.getByText(display.title)).toBeVisible();
  await saveScreenshot('app-no-scooter');

  await app.pressButton(display.title);
  await saveScreenshot('app-display');
  await app.pressButton(common.back);

  await app.pressButton(about.title);
  await saveScreenshot('app-about');

  await page.getByText(about.privacyHint).click();
  await saveScreenshot('app-privacy');
  await page.getByText(translations.privacy.topics.crashReports.title).scrollIntoViewIfNeeded();
  await saveScreenshot('app-privacy-sent');
  await app.pressButton(common.back);

  await page.getByText(about.licensesHint).click();
  await page.getByRole('button', { expanded: false }).nth(2).click();
  await saveScreenshot('app-licenses');
});
