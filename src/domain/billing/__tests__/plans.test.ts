import { buildPlan } from '../../../../dev/fakes/createFakeBilling';
import { computeYearlySaving, sortPlans } from '../plans';

const monthlyPlan = buildPlan('monthly', 'en');
const yearlyPlan = buildPlan('yearly', 'en');

test('the yearly plan comes first', () => {
  expect(sortPlans([monthlyPlan, yearlyPlan])).toEqual([
    yearlyPlan,
    monthlyPlan,
  ]);
});

test.each([
  ['is the share of 12 monthly payments', 2.99, 19.99, 0.44],
  ['rounds 49.9 % down', 4.99, 29.99, 0.49],
  ['keeps an exact 20 %', 5, 48, 0.2],
  ['is null below 1 %', 3, 35.9, null],
  ['is null for a more expensive yearly plan', 1, 20, null],
  ['is null for prices of 0', 0, 0, null],
])('the saving %s', (_title, monthlyAmount, yearlyAmount, expectedSaving) => {
  const plans = [
    { ...monthlyPlan, priceAmount: monthlyAmount },
    { ...yearlyPlan, priceAmount: yearlyAmount },
  ];
  expect(computeYearlySaving(plans)).toBe(expectedSaving);
});

test('the saving is null without a monthly plan', () => {
  expect(computeYearlySaving([yearlyPlan])).toBeNull();
});
