import { expect, test } from '../support/fixtures';

test('render error', async ({ app, page, translations, expectedErrors, saveScreenshot }) => {
  expectedErrors.push(/Simulated render error/);
  await app.launch();
  await expect(page.getByText('Commuter')).toBeVisible();

  // The Dashboard formats a number when it renders the next frame.
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error('Simulated render error');
      },
    });
  });
  await app.updateScooter({ speedKmh: 5 });

  await expect(page.getByText(translations.recovery.title)).toBeVisible();
  await saveScreenshot('render-error');
});
