const OUTCOME_BY_PURCHASE_STATE = {
  paid: 'purchased',
  grace_period: 'purchased',
  pending: 'pending',
};

/**
 * Connects the Billing service to the server, which credits each receipt once.
 * Each operation resolves with {outcome}. An 'undelivered' outcome comes with its `transaction`.
 */
export const createCheckout = ({api, billing, userId}) => {
  const redeemTransaction = async body => {
    const {data} = await api.POST('/purchases', {body});
    return OUTCOME_BY_PURCHASE_STATE[data.state] ?? 'failed';
  };

  const deliverPurchase = async transaction => {
    try {
      return {outcome: await redeemTransaction(transaction)};
    } catch (error) {
      if (error.isTransient) {
        return {outcome: 'undelivered', transaction};
      }
      throw error;
    }
  };

  const purchaseProduct = async productId => {
    const {status, transaction} = await billing
      .purchase(productId, userId)
      .catch(() => ({status: 'failed'}));
    if (!transaction) {
      return {outcome: status};
    }
    const result = await deliverPurchase(transaction);
    const isUnpaid = status === 'pending' && result.outcome === 'undelivered';
    return isUnpaid ? {outcome: 'pending'} : result;
  };

  /** One refused transaction does not stop the others. */
  const redeemEntitlements = async transactions => {
    const results = await Promise.allSettled(
      transactions.map(redeemTransaction),
    );
    if (results.some(result => result.value === 'purchased')) {
      return {outcome: 'restored'};
    }
    const rejection = results.find(result => result.status === 'rejected');
    if (rejection) {
      throw rejection.reason;
    }
    return {outcome: 'nothingToRestore'};
  };

  return {
    purchaseProduct,
    deliverPurchase,
    restorePurchases: async () => redeemEntitlements(await billing.restore()),
    syncPurchases: async () =>
      redeemEntitlements(await billing.getEntitlements()),
  };
};
