import type { Page } from 'playwright-core';
import { openScenarioPage } from './browser';

function listLoadedUrls(page: Page): Promise<string> {
  return page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(entry => entry.name)
      .join(),
  );
}

test('the app loads no licence text until the page opens', async () => {
  const page = await openScenarioPage('settings-free');
  await page.getByLabel('Licences').waitFor();
  expect(await listLoadedUrls(page)).not.toContain('LicenseList');

  await page.getByLabel('Licences').click();
  await page.getByText('Built with open source').waitFor();
  expect(await listLoadedUrls(page)).toContain('LicenseList');
});

test('the list scrolls to its last library without mounting all rows', async () => {
  const page = await openScenarioPage('about-licenses');
  await page.getByText('Built with open source').hover();

  while (!(await page.getByLabel('zod, MIT').isVisible())) {
    await page.mouse.wheel(0, 2000);
  }

  expect(await page.locator('[aria-expanded]').count()).toBeLessThan(100);
});
