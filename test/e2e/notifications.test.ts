import { openScenarioPage } from './browser';

test('a tap on the switch itself toggles its row once', async () => {
  const page = await openScenarioPage('alerts-on');
  const row = page.getByRole('switch', { name: /^Fewer alerts/ });
  const { x, y, width, height } = (await row.locator('input').boundingBox())!;

  await page.touchscreen.tap(x + width / 2, y + height / 2);

  expect(await row.isChecked()).toBe(false);
});
