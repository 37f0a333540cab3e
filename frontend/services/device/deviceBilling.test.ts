import { PRODUCT_IDS } from '@lapidex/domain';
import { describe, expect, test, vi } from 'vitest';
import type { StoreBillingModule } from '@/modules/store-billing';
import { createDeviceBilling } from './deviceBilling';

const TRANSACTION = {
  productId: PRODUCT_IDS.yearly,
  signedTransaction: 'a.b.c',
  isActive: true,
  willRenew: true,
};
const EXPECTED_SUBSCRIPTION = {
  store: 'apple',
  receipt: 'a.b.c',
  plan: 'yearly',
  isActive: true,
  willRenew: true,
};

function createBilling(nativeFunctions: Partial<StoreBillingModule>) {
  return createDeviceBilling(nativeFunctions as StoreBillingModule);
}

describe('without the native module', () => {
  test('has no offers', async () => {
    expect(await createDeviceBilling(null).getOffers()).toEqual([]);
  });

  test('has no subscription', async () => {
    expect(await createDeviceBilling(null).entitlement()).toBeNull();
  });

  test('rejects a purchase', async () => {
    await expect(createDeviceBilling(null).purchase(PRODUCT_IDS.yearly)).rejects.toThrow('StoreBilling');
  });
});

test("offers both plans at the store's prices", async () => {
  const prices = { price: 5.99, displayPrice: '5,99 €' };
  const billing = createBilling({ getProducts: async (ids) => ids.map((id) => ({ id, ...prices })) });

  expect(await billing.getOffers()).toEqual([
    { id: PRODUCT_IDS.monthly, plan: 'monthly', ...prices },
    { id: PRODUCT_IDS.yearly, plan: 'yearly', ...prices },
  ]);
});

test("returns a purchase's signed transaction as its receipt", async () => {
  const billing = createBilling({
    purchaseProduct: async (productId) => ({
      status: 'purchased',
      transaction: { ...TRANSACTION, productId },
    }),
  });

  const result = await billing.purchase(PRODUCT_IDS.yearly);

  expect(result).toEqual({ status: 'purchased', subscription: EXPECTED_SUBSCRIPTION });
});

test.each(['cancelled', 'pendingApproval'] as const)('returns the purchase status %s', async (status) => {
  const billing = createBilling({ purchaseProduct: async () => ({ status }) });

  expect(await billing.purchase(PRODUCT_IDS.yearly)).toEqual({ status });
});

test('restores the transaction that the sync delivers', async () => {
  const syncTransactions = vi.fn(async () => true);
  const getLatestTransaction = vi.fn(async () => TRANSACTION);

  const result = await createBilling({ syncTransactions, getLatestTransaction }).restore();

  expect(result).toEqual({ status: 'restored', subscription: EXPECTED_SUBSCRIPTION });
  expect(getLatestTransaction).toHaveBeenCalledAfter(syncTransactions);
});

test('cancels a restore when the password prompt is dismissed', async () => {
  const billing = createBilling({ syncTransactions: async () => false });

  expect(await billing.restore()).toEqual({ status: 'cancelled' });
});

test('reports a missing renewal setting as null', async () => {
  const billing = createBilling({
    getLatestTransaction: async () => ({ ...TRANSACTION, willRenew: undefined }),
  });

  expect(await billing.entitlement()).toMatchObject({ willRenew: null });
});
