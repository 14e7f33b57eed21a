import { expect, test } from '../support/fixtures';

test('dragging the slider writes the speed limit once, on release', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await expect(page.getByRole('slider')).toBeEnabled();
  const slider = page.getByTestId('speed-limit-slider');

  await slider.dragTo(slider, { targetPosition: { x: 5, y: 24 }, steps: 10 });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '5 kilometres per hour');
  const commands = await page.evaluate(() => simulator.scooter.receivedCommands);
  expect(commands.filter(({ op }) => op === 'maxSpeed')).toEqual([{ op: 'maxSpeed', v: 5 }]);
});

test('the Safety sheet reopens unchecked after a tap on its backdrop', async ({ app, page }) => {
  const zeroStartSwitch = page.getByRole('switch', { name: 'Zero-start' });
  await app.launch({ path: '/ride-tuning' });
  await zeroStartSwitch.click();
  await page.getByRole('checkbox').click();

  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 200, y: 100 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await zeroStartSwitch.click();

  await expect(page.getByRole('checkbox')).not.toBeChecked();
});
