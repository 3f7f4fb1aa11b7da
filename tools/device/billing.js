/**
 * The Billing service sells through the phone's app store.
 * A transaction is {store: 'app_store' | 'google_play', productId, receipt}.
 *
 * - getProducts(productIds) resolves with [{id, store, displayPrice}] for those on sale.
 * - purchase(productId, accountId) resolves with {status, transaction}, and rejects on failure.
 *   `status` is 'purchased', 'pending' or 'cancelled'. `accountId` becomes the store's
 *   appAccountToken or obfuscatedAccountId, without which the server refuses the receipt.
 * - getEntitlements() resolves with the transactions of the plan and of each unfinished pack.
 * - restore() refreshes them from the store first, which may ask the owner to sign in.
 *
 * Never finish or consume a pack on the phone. The server does so once it has added the credits,
 * so the store keeps every paid pack until then, also if the app is killed or reinstalled.
 *
 * The app includes no native store module, so this implementation has nothing on sale.
 */
export const billing = {
  getProducts: async () => [],
  purchase: async productId => {
    throw new Error(`productId=${productId} is not on sale`);
  },
  getEntitlements: async () => [],
  restore: async () => [],
};
