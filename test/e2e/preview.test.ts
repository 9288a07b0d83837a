import { createPage, PREVIEW_URL } from './browser';

async function openWorkbench() {
  const page = await createPage({ viewport: { width: 1280, height: 900 } });
  await page.goto(PREVIEW_URL);
  return { page, app: page.frameLocator('iframe') };
}

async function finishOnboarding({
  app,
}: Awaited<ReturnType<typeof openWorkbench>>) {
  await app.getByRole('button', { name: 'Continue' }).click();
  await app.getByRole('button', { name: 'Use my position' }).click();
}

test('the location from onboarding survives a reload', async () => {
  const workbench = await openWorkbench();
  const speciesRow = workbench.app.getByRole('button', {
    name: /^Roe deer.*Score/,
  });
  await finishOnboarding(workbench);
  await speciesRow.waitFor();

  await workbench.page.reload();

  expect(await speciesRow.textContent()).toContain('Roe deer');
});

test('Reset returns to onboarding', async () => {
  const workbench = await openWorkbench();
  await finishOnboarding(workbench);
  await workbench.app.getByText('Roe deer').waitFor();

  await workbench.page.getByRole('button', { name: 'Reset' }).click();

  expect(
    await workbench.app.getByRole('button', { name: 'Continue' }).isEnabled(),
  ).toBe(true);
});

test('the panel sets the location permission', async () => {
  const workbench = await openWorkbench();
  await workbench.page.getByLabel('Position').selectOption('denied');

  await finishOnboarding(workbench);

  expect(await workbench.app.getByLabel('Latitude').inputValue()).toBe('');
});
