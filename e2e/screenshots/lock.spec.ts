import { test } from '../support/fixtures';

test.describe('Lock', { tag: '@landscape' }, () => {
  test.beforeEach(async ({ app, translations: { connection } }) => {
    await app.launch();
    await app.waitForText(connection.statuses.connected);
  });

  test('moving scooter', async ({ app, translations, saveScreenshot }) => {
    const { dashboard, connection } = translations;
    await app.updateScooter({ speedKmh: 2.1 });
    await app.pressButton(dashboard.lock);
    await app.waitForText(dashboard.confirmLockTitle);
    await saveScreenshot('confirmation');

    await app.updateScooter({ speedKmh: 10 });
    await app.pressButton(dashboard.confirmLock);
    await app.waitForText(connection.actionErrors.moving);
    await saveScreenshot('refused');
  });

  test('lost command', async ({ app, page, translations, saveScreenshot }) => {
    await page.evaluate(() => simulator.scooter.faults.loseNextCommand('lock'));
    await app.pressButton(translations.dashboard.lock);
    await saveScreenshot('pending');

    await app.waitForText(translations.connection.actionErrors.noReply);
    await saveScreenshot('no-reply');
  });
});
