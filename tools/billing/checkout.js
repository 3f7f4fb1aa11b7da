import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';

import {getAccountKey, listAccountKeys} from '../accountStorage';

const RECEIPT_KEY_PREFIX = 'receipt:';
const ACTIVE_STATES = ['paid', 'grace_period'];

const findError = results =>
  results.find(result => result.status === 'rejected')?.reason;

/** Connects the Billing service to the server, which credits each receipt once. */
export const createCheckout = ({api, billing, userId}) => {
  const redeemTransaction = async body =>
    (await api.POST('/purchases', {body})).data.state;

  /** The stored copy stays until the server has given a final answer. */
  const redeemStoredTransaction = async (key, transaction) => {
    try {
      const state = await redeemTransaction(transaction);
      await AsyncStorage.removeItem(key);
      return state;
    } catch (error) {
      if (!error.isTransient && error.status !== 401) {
        await AsyncStorage.removeItem(key);
      }
      throw error;
    }
  };

  /** Redeems `entitlements` and the stored receipts. One failure does not stop the others. */
  const redeemAll = async entitlements => {
    const keys = await listAccountKeys(userId, RECEIPT_KEY_PREFIX);
    return Promise.allSettled([
      ...keys.map(async key =>
        redeemStoredTransaction(
          key,
          JSON.parse(await AsyncStorage.getItem(key)),
        ),
      ),
      ...entitlements.map(redeemTransaction),
    ]);
  };

  return {
    /** Resolves with 'purchased', 'pending', 'cancelled', 'failed' or 'undelivered'. */
    purchaseProduct: async productId => {
      const {status, transaction} = await billing
        .purchase(productId, userId)
        .catch(() => ({status: 'failed'}));
      if (!transaction) {
        return status;
      }
      const key = getAccountKey(userId, RECEIPT_KEY_PREFIX + randomUUID());
      await AsyncStorage.setItem(key, JSON.stringify(transaction));
      try {
        const state = await redeemStoredTransaction(key, transaction);
        if (state === 'pending') {
          return 'pending';
        }
        return ACTIVE_STATES.includes(state) ? 'purchased' : 'failed';
      } catch (error) {
        if (error.isTransient) {
          return status === 'pending' ? 'pending' : 'undelivered';
        }
        throw error;
      }
    },

    /** Resolves with 'restored' or 'nothingToRestore'. */
    restorePurchases: async () => {
      const results = await redeemAll(await billing.restore());
      if (results.some(result => ACTIVE_STATES.includes(result.value))) {
        return 'restored';
      }
      const error = findError(results);
      if (error) {
        throw error;
      }
      return 'nothingToRestore';
    },

    /** Sends the stored receipts again. Resolves with 'purchased' or 'undelivered'. */
    deliverPurchases: async () => {
      const error = findError(await redeemAll([]));
      if (error && !error.isTransient) {
        throw error;
      }
      return error ? 'undelivered' : 'purchased';
    },

    syncPurchases: async () => redeemAll(await billing.getEntitlements()),
  };
};
