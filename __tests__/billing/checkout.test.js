import {ApiError, createOfflineError} from '../../tools/api/errors';
import {createCheckout} from '../../tools/billing/checkout';

const TRANSACTION = {store: 'app_store', productId: 'pack', receipt: 'signed'};
const FOREIGN_PURCHASE_ERROR = new ApiError({
  status: 409,
  code: 'foreign_purchase',
});

const createFixture = () => {
  const api = {POST: jest.fn().mockResolvedValue({data: {state: 'paid'}})};
  const billing = {
    purchase: jest
      .fn()
      .mockResolvedValue({status: 'purchased', transaction: TRANSACTION}),
    getEntitlements: jest.fn().mockResolvedValue([TRANSACTION]),
    restore: jest.fn().mockResolvedValue([TRANSACTION]),
  };
  return {
    api,
    billing,
    checkout: createCheckout({api, billing, userId: 'owner'}),
  };
};

test('a purchase is bound to the signed-in account', async () => {
  const {billing, checkout} = createFixture();

  await checkout.purchaseProduct('pack');

  expect(billing.purchase).toHaveBeenCalledWith('pack', 'owner');
});

test('a paid purchase that misses the server can be delivered again', async () => {
  const {api, checkout} = createFixture();
  api.POST.mockRejectedValueOnce(createOfflineError());
  const {outcome, transaction} = await checkout.purchaseProduct('pack');
  expect(outcome).toBe('undelivered');

  expect(await checkout.deliverPurchase(transaction)).toEqual({
    outcome: 'purchased',
  });
});

test('a pending purchase that misses the server is not reported as paid', async () => {
  const {api, billing, checkout} = createFixture();
  billing.purchase.mockResolvedValue({
    status: 'pending',
    transaction: TRANSACTION,
  });
  api.POST.mockRejectedValue(createOfflineError());

  expect(await checkout.purchaseProduct('pack')).toEqual({outcome: 'pending'});
});

test("a refused receipt rejects with the server's reason", async () => {
  const {api, checkout} = createFixture();
  api.POST.mockRejectedValue(FOREIGN_PURCHASE_ERROR);

  await expect(checkout.purchaseProduct('pack')).rejects.toBe(
    FOREIGN_PURCHASE_ERROR,
  );
});

test('a sync redeems the transactions that the store holds', async () => {
  const {api, checkout} = createFixture();

  await checkout.syncPurchases();

  expect(api.POST).toHaveBeenCalledWith('/purchases', {body: TRANSACTION});
});

test('restore succeeds when one of several receipts is refused', async () => {
  const {api, billing, checkout} = createFixture();
  billing.restore.mockResolvedValue([TRANSACTION, TRANSACTION]);
  api.POST.mockRejectedValueOnce(FOREIGN_PURCHASE_ERROR);

  expect(await checkout.restorePurchases()).toEqual({outcome: 'restored'});
});

test('an expired plan is nothing to restore', async () => {
  const {api, checkout} = createFixture();
  api.POST.mockResolvedValue({data: {state: 'expired'}});

  expect(await checkout.restorePurchases()).toEqual({
    outcome: 'nothingToRestore',
  });
});
