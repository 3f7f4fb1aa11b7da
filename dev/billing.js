import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

const STORE = Platform.OS === 'android' ? 'google_play' : 'app_store';
const SUBSCRIPTION_KEY = 'dev:storeSubscription';
const PLAN_ID = 'takelark.plan.monthly';
const DISPLAY_PRICES = {
  [PLAN_ID]: '$19.99',
  'takelark.pack.20': '$9.99',
  'takelark.pack.50': '$21.99',
  'takelark.pack.120': '$44.99',
};

// As in the real stores, a delivered pack is not an entitlement.
const listEntitlements = async () => {
  const subscription = await AsyncStorage.getItem(SUBSCRIPTION_KEY);
  return subscription ? [JSON.parse(subscription)] : [];
};

/** A Billing service that buys from the development server's fake store. */
export const createFakeBilling = apiUrl => {
  let outcome = 'purchased';

  const createTransaction = async (productId, accountId) => {
    const response = await fetch(`${apiUrl}/dev/store/orders`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({
        productId,
        accountId,
        isPending: outcome === 'pending',
      }),
    });
    const {receipt} = await response.json();
    return {store: STORE, productId, receipt};
  };

  return {
    getProducts: async productIds =>
      productIds.map(id => ({
        id,
        store: STORE,
        displayPrice: DISPLAY_PRICES[id],
      })),
    purchase: async (productId, accountId) => {
      if (outcome === 'failed') {
        throw new Error(`The fake store declined productId=${productId}`);
      }
      if (outcome === 'cancelled') {
        return {status: outcome};
      }
      const transaction = await createTransaction(productId, accountId);
      if (productId === PLAN_ID) {
        await AsyncStorage.setItem(
          SUBSCRIPTION_KEY,
          JSON.stringify(transaction),
        );
      }
      return {status: outcome, transaction};
    },
    getEntitlements: listEntitlements,
    restore: listEntitlements,
    /** Sets how later purchases end: 'purchased', 'pending', 'cancelled' or 'failed'. */
    setOutcome: nextOutcome => {
      outcome = nextOutcome;
    },
  };
};
