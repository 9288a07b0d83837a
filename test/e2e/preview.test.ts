import type { FrameLocator } from 'playwright-core';
import { openPanelPage } from './browser';

async function finishOnboarding(app: FrameLocator): Promise<void> {
  await app.getByRole('button', { name: 'Continue' }).click();
  await app.getByRole('button', { name: 'Use my position' }).click();
}

test('the location from onboarding persists across a reload', async () => {
  const { page, app } = await openPanelPage();
  const speciesRow = app.getByRole('button', {
    name: /^Roe deer.*Score/,
  });
  await finishOnboarding(app);
  await speciesRow.waitFor();

  await page.reload();

  expect(await speciesRow.textContent()).toContain('Roe deer');
});

test('Reset returns to onboarding', async () => {
  const { page, app } = await openPanelPage();
  await finishOnboarding(app);
  await app.getByText('Roe deer').waitFor();

  await page.getByRole('button', { name: 'Reset' }).click();

  expect(await app.getByRole('button', { name: 'Continue' }).isEnabled()).toBe(
    true,
  );
});

test('the panel sets the location permission', async () => {
  const { page, app } = await openPanelPage();
  await page.getByLabel('Position').selectOption('denied');

  await finishOnboarding(app);

  expect(await app.getByLabel('Latitude').inputValue()).toBe('');
});
