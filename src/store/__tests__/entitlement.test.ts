import {
  buildEntitlement,
  buildPlan,
} from '../../../dev/fakes/createFakeBilling';
import { SAMPLE_NOW } from '../../../dev/sampleData';
import { createTestStore } from '../../../test/createTestStore';
import { checkEntitlement } from '../thunks/entitlement';
import { purchasePlan } from '../thunks/purchases';

const FREE_ENTITLEMENT = buildEntitlement(null, SAMPLE_NOW);
const MONTHLY_PLAN = buildPlan('monthly', 'en');

test('a check that started before a purchase does not revoke it', async () => {
  const { services, store } = await createTestStore();
  services.billing.getEntitlement = async () => {
    await store.dispatch(purchasePlan(MONTHLY_PLAN));
    return FREE_ENTITLEMENT;
  };

  await store.dispatch(checkEntitlement());

  expect(store.getState().entitlement.premium).toBe(true);
});

test('a purchase that grants no premium counts as refused', async () => {
  const { services, store } = await createTestStore();
  services.billing.purchase = async () => FREE_ENTITLEMENT;

  expect(await store.dispatch(purchasePlan(MONTHLY_PLAN))).toBe('refused');
});
