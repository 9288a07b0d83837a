import { openPanelPage } from './browser';

async function openWidgetPreview(scenario: string) {
  const { page, app } = await openPanelPage(`?scenario=${scenario}`);
  await app.locator('body[data-ready]').waitFor();
  const widgets = page
    .getByRole('group', { name: 'Widgets' })
    .getByRole('button');
  await widgets.first().waitFor();
  return { app, smallWidget: widgets.first(), mediumWidget: widgets.last() };
}

test('the control panel shows three dates to a premium user', async () => {
  const { mediumWidget } = await openWidgetPreview('today-premium');

  expect(await mediumWidget.textContent()).toMatch(/Sat 9.*Sun 10.*Mon 11/);
});

test('a tap on a widget opens Today', async () => {
  const { app, smallWidget } = await openWidgetPreview('week-days');

  await smallWidget.click();

  const todayTab = app.getByRole('tab', { name: /Today/, selected: true });
  await expect(todayTab.waitFor()).resolves.toBeUndefined();
});
