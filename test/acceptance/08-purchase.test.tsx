import { PRODUCT_IDS } from '../../src/data/products';
import { readStoredSlice } from '../createTestStore';
import { navigateToLocations } from '../locationSteps';
import { listDayCardLabels } from '../premiumFlows';
import { pressControl, renderApp, typeText } from '../renderApp';

async function buyMonthlyPlan(): Promise<void> {
  await pressControl(/^Monthly/, 'radio');
  await pressControl('Buy for €2.99 a month');
}

test('the purchase stores the entitlement of the monthly plan', async () => {
  const device = await renderApp();
  await pressControl('Week');

  await buyMonthlyPlan();

  expect(readStoredSlice(device, 'entitlement')).toMatchObject({
    premium: true,
    productId: PRODUCT_IDS.monthly,
  });
});

test('Week fills at once, although the cache of the free tier is under 1 h old', async () => {
  await renderApp();
  await pressControl('Week');

  await buyMonthlyPlan();

  expect(listDayCardLabels('Score')).toHaveLength(7);
});

test('a second location can be added right after the purchase', async () => {
  const device = await renderApp();
  await navigateToLocations();
  await pressControl('Add a hunting ground');

  await buyMonthlyPlan();
  await typeText('Latitude', '51.75');
  await typeText('Longitude', '10.25');
  await typeText('Name', 'Harz Edge');
  await pressControl('Save');

  const names = readStoredSlice(device, 'locations').map(({ name }) => name);
  expect(names).toEqual(['Solling North', 'Harz Edge']);
});
