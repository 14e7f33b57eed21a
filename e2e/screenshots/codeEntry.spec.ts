import { SAMPLE_SCOOTERS } from '../../dev/simulator/sampleScooters';
import { test } from '../support/fixtures';
import { COMMUTER } from '../support/seedStorage';

const { premiumB } = SAMPLE_SCOOTERS;

test.describe('new scooter', () => {
  test.beforeEach(async ({ app, page, translations: { codeEntry } }) => {
    await app.launch({ scooters: [premiumB] });
    await page.getByRole('button', { name: premiumB.serial }).click();
    await app.waitForText(codeEntry.title);
  });

  test('code input', async ({ app, page, translations: { codeEntry }, saveScreenshot }) => {
    await saveScreenshot('empty');

    await page.getByLabel(codeEntry.fieldLabel).fill('8888');
    await saveScreenshot('incomplete');

    await app.pressButton(codeEntry.forgotCode);
    await app.waitForText(codeEntry.serviceTitle);
    await saveScreenshot('forgot-code');
  });

  test('wrong codes', async ({ app, page, translations, saveScreenshot }) => {
    const { codeEntry, connection } = translations;
    async function submitWrongCode(expectedText: string) {
      await page.getByLabel(codeEntry.fieldLabel).fill('000000');
      await app.pressButton(connection.connect);
      await app.waitForText(expectedText);
    }

    await submitWrongCode(codeEntry.wrongCode(4));
    await saveScreenshot('wrong-code');

    for (const count of [3, 2, 1]) await submitWrongCode(codeEntry.wrongCode(count));
    await submitWrongCode(codeEntry.lockoutTitle);
    await saveScreenshot('lockout');
  });

  test('lost command', async ({ app, page, translations, saveScreenshot }) => {
    const { codeEntry, connection } = translations;
    await page.evaluate(() => simulator.scooter.faults.loseNextCommand('auth'));
    await page.getByLabel(codeEntry.fieldLabel).fill(premiumB.code);
    await app.pressButton(connection.connect);
    await saveScreenshot('pending');

    await app.waitForText(connection.actionErrors.noReply);
    await saveScreenshot('no-reply');
  });
});

test('rejected saved code', async ({ app, translations: { codeEntry }, saveScreenshot }) => {
  await app.launch({ scooters: [{ ...COMMUTER, savedCode: '135790' }] });
  await app.waitForText(codeEntry.reasons.savedCodeRejected);
  await saveScreenshot('saved-code-rejected');
});

test('interrupted code change', async ({ app, page, translations, saveScreenshot }) => {
  await app.launch({
    scooters: [{ ...COMMUTER, savedCode: null, hasUnconfirmedCodeChange: true }],
  });
  await page.getByRole('button', { name: COMMUTER.nickname }).click();
  await app.waitForText(translations.codeEntry.reasons.codeChangeInterrupted);
  await saveScreenshot('code-change-interrupted');
});
