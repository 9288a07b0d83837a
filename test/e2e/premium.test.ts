import { openScenarioPage } from './browser';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

test('a purchase by touch unlocks Week on a small phone', async () => {
  const page = await openScenarioPage('paywall-plans', SMALL_PHONE);

  await page.getByRole('radio', { name: /^Monthly/ }).tap();
  await page.getByRole('button', { name: /a month$/ }).tap();
  await page.getByRole('button', { name: /^Best of the week/ }).waitFor();

  const dayCards = page.getByRole('button', { name: /Oct, Score/ });
  expect(await dayCards.count()).toBe(7);
});

test('the close button stays in view when Paywall is scrolled to its links', async () => {
  const page = await openScenarioPage('paywall-plans', SMALL_PHONE);
  const closeButton = page.getByRole('button', { name: 'Close' });
  const expectedBox = await closeButton.boundingBox();

  await page.getByRole('link', { name: 'Privacy' }).scrollIntoViewIfNeeded();

  expect(await closeButton.boundingBox()).toEqual(expectedBox);
});

test('a score of 100 fits its cell on a small phone', async () => {
  const page = await openScenarioPage('week-compare', SMALL_PHONE);
  const cell = page.getByRole('button', { name: /^Red deer, Saturday/ });

  const cellBox = await cell.boundingBox();
  const textBox = await cell.getByText('100').boundingBox();

  expect(textBox!.width).toBeLessThan(cellBox!.width);
});
