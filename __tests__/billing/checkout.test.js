import {ApiError, createOfflineError} from '../../tools/api/errors';
import {createCheckout} from '../../tools/billing/checkout';

const TRANSACTION = {store: 'app_store', productId: 'pack', receipt: 'signed'};
const FOREIGN_PURCHASE_ERROR = new ApiError({
  status: 409,
  code: 'foreign_purchase',
});

const createFixture = (userId = 'owner') => {
  const api = {POST: jest.fn().mockResolvedValue({data: {state: 'paid'}})};
  const billing = {
    purchase: jest
      .fn()
      .mockResolvedValue({status: 'purchased', transaction: TRANSACTION}),
    getEntitlements: jest.fn().mockResolvedValue([]),
    restore: jest.fn().mockResolvedValue([TRANSACTION]),
  };
  return {api, billing, checkout: createCheckout({api, billing, userId})};
};

test('a purchase is bound to the signed-in account', async () => {
  const {billing, checkout} = createFixture();

  await checkout.purchaseProduct('pack');

  expect(billing.purchase).toHaveBeenCalledWith('pack', 'owner');
});

test('an undelivered receipt is resent until the server accepts it', async () => {
  const {api, checkout} = createFixture();
  api.POST.mockRejectedValueOnce(createOfflineError());
  expect(await checkout.purchaseProduct('pack')).toBe('undelivered');

  expect(await checkout.deliverPurchases()).toBe('purchased');
  await checkout.syncPurchases();

  expect(api.POST).toHaveBeenCalledTimes(2);
});

test('a receipt survives an expired session', async () => {
  const {api, checkout} = createFixture();
  api.POST.mockRejectedValueOnce(new ApiError({status: 401}));
  await expect(checkout.purchaseProduct('pack')).rejects.toThrow();

  await checkout.syncPurchases();

  expect(api.POST).toHaveBeenNthCalledWith(2, '/purchases', {
    body: TRANSACTION,
  });
});

test('a refused receipt is not resent', async () => {
  const {api, checkout} = createFixture();
  api.POST.mockRejectedValueOnce(FOREIGN_PURCHASE_ERROR);
  await expect(checkout.purchaseProduct('pack')).rejects.toBe(
    FOREIGN_PURCHASE_ERROR,
  );

  await checkout.syncPurchases();

  expect(api.POST).toHaveBeenCalledTimes(1);
});

test("another account on the phone does not send the owner's receipt", async () => {
  const owner = createFixture();
  const other = createFixture('other');
  owner.api.POST.mockRejectedValueOnce(createOfflineError());
  await owner.checkout.purchaseProduct('pack');

  await other.checkout.syncPurchases();

  expect(other.api.POST).not.toHaveBeenCalled();
});

test('restore succeeds when one of several receipts is refused', async () => {
  const {api, billing, checkout} = createFixture();
  billing.restore.mockResolvedValue([TRANSACTION, TRANSACTION]);
  api.POST.mockRejectedValueOnce(FOREIGN_PURCHASE_ERROR);

  expect(await checkout.restorePurchases()).toBe('restored');
});

test('an expired plan is nothing to restore', async () => {
  const {api, checkout} = createFixture();
  api.POST.mockResolvedValue({data: {state: 'expired'}});

  expect(await checkout.restorePurchases()).toBe('nothingToRestore');
});
