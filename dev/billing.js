import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {Platform} from 'react-native';

const STORE = Platform.OS === 'android' ? 'google_play' : 'app_store';
const CUSTOMER_KEY = 'dev:storeCustomerId';
const DISPLAY_PRICES = {
  'takelark.plan.monthly': '$19.99',
  'takelark.pack.20': '$9.99',
  'takelark.pack.50': '$21.99',
  'takelark.pack.120': '$44.99',
};

/** Identifies the phone's store account, which outlives a Takelark session. */
const getCustomerId = async () => {
  const customerId = (await AsyncStorage.getItem(CUSTOMER_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(CUSTOMER_KEY, customerId);
  return customerId;
};

/** A Billing service that buys from the development server's fake store. */
export const createFakeBilling = apiUrl => {
  let outcome = 'purchased';

  const createTransaction = async (productId, accountId) => {
    const response = await fetch(`${apiUrl}/dev/store/orders`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({
        customerId: await getCustomerId(),
        productId,
        accountId,
        isPending: outcome === 'pending',
      }),
    });
    return {store: STORE, ...(await response.json())};
  };

  const listEntitlements = async () => {
    const response = await fetch(
      `${apiUrl}/dev/store/entitlements?customerId=${await getCustomerId()}`,
    );
    return (await response.json()).map(order => ({store: STORE, ...order}));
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
