import { SAMPLE_SCOOTERS } from '../../dev/simulator/sampleScooters';
import { MAX_NICKNAME_LENGTH } from '../../src/services/scooter/nickname';
import { test } from '../support/fixtures';
import { COMMUTER, LONGEST_NICKNAME } from '../support/seedStorage';

const path = '/my-scooters';

test('no saved scooter', async ({ app, translations: { myScooters }, saveScreenshot }) => {
  await app.launch({ path, scooters: [SAMPLE_SCOOTERS.standard] });
  await app.waitForText(myScooters.emptyTitle);
  await saveScreenshot('empty');
});

test.describe('saved scooters', () => {
  test.beforeEach(async ({ app, translations: { connection } }) => {
    const scooters = [
      COMMUTER,
      { ...SAMPLE_SCOOTERS.premiumAPlus, nickname: LONGEST_NICKNAME },
      { ...SAMPLE_SCOOTERS.standard, nickname: 'Самокат' },
    ];
    await app.launch({ path, scooters });
    await app.waitForText(connection.statuses.connected);
  });

  test('list', async ({ app, translations: { myScooters }, saveScreenshot }) => {
    await saveScreenshot('list');

    await app.pressButton(`${myScooters.forget}, ${LONGEST_NICKNAME}`);
    await app.waitForText(myScooters.forgetMessage);
    await saveScreenshot('forget');
  });

  test('forget with a corrupt ride database', async ({
    app,
    page,
    translations: { myScooters },
    saveScreenshot,
  }) => {
    await page.evaluate(() => simulator.services.rideDatabase.setFaults({ isCorrupt: true }));
    await app.pressButton(`${myScooters.forget}, ${COMMUTER.nickname}`);
    await app.pressButton(myScooters.confirmForget);
    await app.waitForText(myScooters.resetRidesMessage);
    await saveScreenshot('reset-rides');
  });

  test('rename', async ({ app, page, translations: { myScooters, common }, saveScreenshot }) => {
    await app.pressButton(`${myScooters.rename}, ${COMMUTER.nickname}`);
    await app.waitForText(myScooters.renameTitle);
    await saveScreenshot('rename');

    await page.getByRole('textbox').fill(`${LONGEST_NICKNAME}!`);
    await app.pressButton(common.save);
    await app.waitForText(myScooters.nicknameTooLong(MAX_NICKNAME_LENGTH));
    await saveScreenshot('rename-too-long');
  });

  test('disconnect', async ({ app, translations, saveScreenshot }) => {
    const { myScooters, common, connection } = translations;
    await app.pressButton(`${myScooters.disconnect}, ${COMMUTER.nickname}`);
    await saveScreenshot('disconnected');

    await app.pressButton(common.back);
    await app.waitForText(connection.disconnectedByRider);
    await saveScreenshot('disconnected-dashboard');
  });
});
