import { createPage, PREVIEW_URL } from './browser';

async function openWorkbench(scenario: string) {
  const page = await createPage({ viewport: { width: 1280, height: 900 } });
  await page.goto(`${PREVIEW_URL}?scenario=${scenario}`);
  const app = page.frameLocator('iframe');
  await app.locator('body[data-ready]').waitFor();
  const widgets = page
    .getByRole('group', { name: 'Widgets' })
    .getByRole('button');
  await widgets.first().waitFor();
  return { app, smallWidget: widgets.first(), mediumWidget: widgets.last() };
}

test('the control panel shows three dates to a premium user', async () => {
  const { mediumWidget } = await openWorkbench('today-premium');

  expect(await mediumWidget.textContent()).toMatch(/Sat 9.*Sun 10.*Mon 11/);
});

test('a tap on a widget opens Today', async () => {
  const { app, smallWidget } = await openWorkbench('week-days');

  await smallWidget.click();

  const todayTab = app.getByRole('tab', { name: /Today/, selected: true });
  await expect(todayTab.waitFor()).resolves.toBeUndefined();
});
