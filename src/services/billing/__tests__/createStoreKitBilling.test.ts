import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { PRODUCT_IDS } from '../../../data/products';
import { createPurchaseIdLoader } from '../createPurchaseIdLoader';
import { createStoreKitBilling } from '../createStoreKitBilling';

const { monthly, yearly } = PRODUCT_IDS;
const NOW = '2027-10-09T13:48:00.000Z';
const EXPIRY = '2027-11-09T13:48:00.000Z';
const TRANSACTION = { productId: monthly, expirationTime: Date.parse(EXPIRY) };
const PREMIUM_ENTITLEMENT = {
  premium: true,
  productId: monthly,
  expiresAt: EXPIRY,
  checkedAt: NOW,
};

function createNativeError(code: string): Error {
  return Object.assign(new Error('StoreKit request failed'), { code });
}

function createBilling(transactions: object[] = []) {
  const storeKit = {
    getProducts: jest.fn().mockResolvedValue([
      { productId: yearly, displayPrice: '19,99 €', price: 19.99 },
      { productId: monthly, displayPrice: '2,99 €', price: 2.99 },
    ]),
    purchaseProduct: jest.fn().mockResolvedValue(TRANSACTION),
    syncTransactions: jest.fn().mockResolvedValue(undefined),
    getCurrentEntitlements: jest.fn().mockResolvedValue(transactions),
    observeTransactions: jest.fn(),
    onTransactionUpdate: jest.fn(),
  };
  const storage = createAsyncStorage('test');
  const clock = { getNow: () => Date.parse(NOW) };
  const billing = createStoreKitBilling(storeKit, storage, clock);
  return { billing, storage, storeKit };
}

test("lists the monthly and the yearly plan at the store's prices", async () => {
  expect(await createBilling().billing.getPlans()).toEqual([
    {
      productId: monthly,
      period: 'monthly',
      price: '2,99 €',
      priceAmount: 2.99,
    },
    {
      productId: yearly,
      period: 'yearly',
      price: '19,99 €',
      priceAmount: 19.99,
    },
  ]);
});

test('reports the store as unavailable when it lacks the products', async () => {
  const { billing, storeKit } = createBilling();
  storeKit.getProducts.mockResolvedValue([]);

  await expect(billing.getPlans()).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

test('returns the entitlement of a completed purchase', async () => {
  const { billing } = createBilling();

  expect(await billing.purchase(monthly)).toEqual(PREMIUM_ENTITLEMENT);
});

test('passes the stored purchase identifier as appAccountToken', async () => {
  const { billing, storage, storeKit } = createBilling();
  const purchaseId = await createPurchaseIdLoader(storage)();

  await billing.purchase(monthly);

  expect(storeKit.purchaseProduct).toHaveBeenCalledWith(monthly, purchaseId);
});

test.each([
  ['cancelled', 'cancelled'],
  ['refused', 'refused'],
  ['pending', 'pending'],
  ['unavailable', 'unavailable'],
  ['EUNSPECIFIED', 'unavailable'],
])(
  'maps the rejection code "%s" to the reason "%s"',
  async (code, expectedReason) => {
    const { billing, storeKit } = createBilling();
    storeKit.purchaseProduct.mockRejectedValue(createNativeError(code));

    await expect(billing.purchase(monthly)).rejects.toMatchObject({
      reason: expectedReason,
    });
  },
);

test('restores a subscription that the synchronization downloads', async () => {
  const { billing, storeKit } = createBilling();
  storeKit.syncTransactions.mockImplementation(async () => {
    storeKit.getCurrentEntitlements.mockResolvedValue([TRANSACTION]);
  });

  expect(await billing.restore()).toEqual(PREMIUM_ENTITLEMENT);
});

test('returns a free entitlement without a transaction for a premium product', async () => {
  const { billing } = createBilling([{ productId: 'app.highseat.other' }]);

  expect(await billing.getEntitlement()).toEqual({
    premium: false,
    productId: null,
    expiresAt: null,
    checkedAt: NOW,
  });
});

test('returns a cached subscription while the store is unreachable', async () => {
  const { billing, storeKit } = createBilling([TRANSACTION]);
  storeKit.getProducts.mockRejectedValue(createNativeError('unavailable'));

  expect(await billing.getEntitlement()).toEqual(PREMIUM_ENTITLEMENT);
});

test('reports no expiry while the store is unreachable', async () => {
  const { billing, storeKit } = createBilling();
  storeKit.getProducts.mockRejectedValue(createNativeError('unavailable'));

  await expect(billing.getEntitlement()).rejects.toMatchObject({
    reason: 'unavailable',
  });
});

test('emits the entitlement after a transaction update', async () => {
  const { billing, storeKit } = createBilling([TRANSACTION]);
  storeKit.observeTransactions.mockImplementation(() => {
    const [emitUpdate] = storeKit.onTransactionUpdate.mock.calls[0];
    emitUpdate(monthly);
  });

  const entitlement = await new Promise(resolve =>
    billing.onEntitlementChange(resolve),
  );

  expect(entitlement).toEqual(PREMIUM_ENTITLEMENT);
});
