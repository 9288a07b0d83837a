import { PRODUCT_IDS } from '../../data/products';
import {
  BillingError,
  type BillingErrorReason,
  type Entitlement,
  type Plan,
  type PlanPeriod,
} from '../../types/billing';
import type { Billing, Clock, KeyValueStorage } from '../../types/services';
import { formatIsoDateTime } from '../../utils/calendar';
import type {
  Spec as StoreKitModule,
  VerifiedTransaction,
} from '../specs/NativeStoreKitBilling';
import { createPurchaseIdLoader } from './createPurchaseIdLoader';

const PLAN_PERIODS: PlanPeriod[] = ['monthly', 'yearly'];
const PREMIUM_PRODUCT_IDS = Object.values(PRODUCT_IDS);
const ERROR_CODES: BillingErrorReason[] = ['cancelled', 'refused', 'pending'];

function throwBillingError(error: unknown): never {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  const reason = ERROR_CODES.find(errorCode => errorCode === code);
  throw new BillingError(reason ?? 'unavailable');
}

async function loadPlans(storeKit: StoreKitModule): Promise<Plan[]> {
  const products = await storeKit.getProducts(PREMIUM_PRODUCT_IDS);
  return PLAN_PERIODS.map(period => {
    const productId = PRODUCT_IDS[period];
    const product = products.find(entry => entry.productId === productId);
    if (!product) {
      throw new Error(`The App Store has no product "${productId}"`);
    }
    return {
      productId,
      period,
      price: product.displayPrice,
      priceAmount: product.price,
    };
  });
}

function buildEntitlement(
  transaction: VerifiedTransaction | undefined,
  now: number,
): Entitlement {
  const expirationTime = transaction?.expirationTime;
  return {
    premium: transaction !== undefined,
    productId: transaction?.productId ?? null,
    expiresAt: expirationTime ? formatIsoDateTime(expirationTime) : null,
    checkedAt: formatIsoDateTime(now),
  };
}

export function createStoreKitBilling(
  storeKit: StoreKitModule,
  storage: KeyValueStorage,
  clock: Pick<Clock, 'getNow'>,
): Billing {
  const loadPurchaseId = createPurchaseIdLoader(storage);

  async function loadEntitlement(): Promise<Entitlement> {
    const transactions = await storeKit.getCurrentEntitlements();
    const transaction = transactions.find(({ productId }) =>
      PREMIUM_PRODUCT_IDS.includes(productId),
    );
    if (!transaction) {
      // Offline, StoreKit answers from a cache that can lack the latest renewal. A product request
      // rejects in that case, so the caller keeps its last entitlement.
      await storeKit.getProducts(PREMIUM_PRODUCT_IDS);
    }
    return buildEntitlement(transaction, clock.getNow());
  }

  async function purchaseProduct(productId: string): Promise<Entitlement> {
    const purchaseId = await loadPurchaseId();
    const transaction = await storeKit.purchaseProduct(productId, purchaseId);
    return buildEntitlement(transaction, clock.getNow());
  }

  async function restorePurchases(): Promise<Entitlement> {
    await storeKit.syncTransactions();
    return loadEntitlement();
  }

  return {
    getPlans: () => loadPlans(storeKit).catch(throwBillingError),
    purchase: productId => purchaseProduct(productId).catch(throwBillingError),
    restore: () => restorePurchases().catch(throwBillingError),
    getEntitlement: () => loadEntitlement().catch(throwBillingError),
    onEntitlementChange(listener) {
      const subscription = storeKit.onTransactionUpdate(productId =>
        loadEntitlement().then(listener, (error: unknown) => {
          console.warn(`Entitlement check for "${productId}" failed`, error);
        }),
      );
      storeKit.observeTransactions();
      return () => subscription.remove();
    },
  };
}
