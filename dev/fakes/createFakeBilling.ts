import { PRODUCT_IDS } from '../../src/data/products';
import {
  BillingError,
  type Entitlement,
  type Plan,
  type PlanPeriod,
} from '../../src/types/billing';
import type { Billing } from '../../src/types/services';
import { formatIsoDateTime, MS_PER_DAY } from '../../src/utils/calendar';
import type { FakeDevice, FakeSubscription } from './createFakeDevice';
import { SLOW_RESPONSE_MS, waitForDelay } from './waitForDelay';

const PLAN_PERIODS = ['monthly', 'yearly'] as const;
const PRICE_AMOUNTS = { monthly: 2.99, yearly: 19.99 };

/** Formats the price for `languageCode`, as a store does. */
export function buildPlan(period: PlanPeriod, languageCode: string): Plan {
  const priceAmount = PRICE_AMOUNTS[period];
  const digits = priceAmount.toFixed(2);
  const price =
    languageCode === 'de' ? `${digits.replace('.', ',')}\u00A0€` : `€${digits}`;
  return { productId: PRODUCT_IDS[period], period, price, priceAmount };
}

export function buildSubscription(
  status: FakeSubscription['status'],
  now: number,
  productId = PRODUCT_IDS.yearly,
): FakeSubscription {
  const dayCount = productId === PRODUCT_IDS.yearly ? 365 : 30;
  const expiry = status === 'expired' ? now : now + dayCount * MS_PER_DAY;
  return { status, productId, expiresAt: formatIsoDateTime(expiry) };
}

export function buildEntitlement(
  subscription: FakeSubscription | null,
  now: number,
): Entitlement {
  const activeSubscription =
    subscription?.status === 'active' ? subscription : null;
  return {
    premium: activeSubscription !== null,
    productId: activeSubscription?.productId ?? null,
    expiresAt: activeSubscription?.expiresAt ?? null,
    checkedAt: formatIsoDateTime(now),
  };
}

export function createFakeBilling(device: FakeDevice): Billing {
  function readEntitlement(): Entitlement {
    return buildEntitlement(device.getState().subscription, device.getNow());
  }

  async function connectToStore(): Promise<void> {
    if (device.getState().billingMode === 'slow') {
      await waitForDelay(SLOW_RESPONSE_MS);
    }
    if (device.getState().billingMode === 'unavailable') {
      throw new BillingError('unavailable');
    }
  }

  return {
    async getPlans() {
      await connectToStore();
      return PLAN_PERIODS.map(period =>
        buildPlan(period, device.getState().languageCode),
      );
    },
    async purchase(productId) {
      await connectToStore();
      const { billingMode, purchaseCount } = device.getState();
      if (billingMode !== 'available' && billingMode !== 'slow') {
        throw new BillingError(billingMode);
      }
      device.updateState({
        subscription: buildSubscription('active', device.getNow(), productId),
        purchaseCount: purchaseCount + 1,
      });
      return readEntitlement();
    },
    async restore() {
      await connectToStore();
      const { billingMode, subscription } = device.getState();
      if (billingMode === 'cancelled') {
        throw new BillingError(billingMode);
      }
      if (subscription?.status === 'restorable') {
        device.updateState({
          subscription: { ...subscription, status: 'active' },
        });
      }
      return readEntitlement();
    },
    async getEntitlement() {
      await connectToStore();
      return readEntitlement();
    },
    onEntitlementChange: listener =>
      device.stateChanges.subscribe(changes => {
        if (
          'subscription' in changes &&
          device.getState().billingMode !== 'unavailable'
        ) {
          listener(readEntitlement());
        }
      }),
  };
}
