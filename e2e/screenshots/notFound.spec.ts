import { test } from '../support/fixtures';

test('unknown link', async ({ app, translations: { connection }, saveScreenshot }) => {
  await app.launch({ path: '/unknown-route' });
  await app.waitForText(connection.statuses.connected);
  await saveScreenshot('redirected-to-start');
});
