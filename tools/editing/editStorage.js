import AsyncStorage from '@react-native-async-storage/async-storage';

import {getAccountKey, listAccountKeys} from '../accountStorage';

const RECORD_PREFIX = 'edit:';

/** Stores one account's edit records, each under its own key. */
export const createEditStorage = userId => {
  const getRecordKey = shootId =>
    getAccountKey(userId, RECORD_PREFIX + shootId);
  return {
    loadRecords: async () => {
      const keys = await listAccountKeys(userId, RECORD_PREFIX);
      const entries = await AsyncStorage.multiGet(keys);
      return entries.map(([, text]) => JSON.parse(text));
    },
    saveRecord: record =>
      AsyncStorage.setItem(
        getRecordKey(record.shootId),
        JSON.stringify(record),
      ),
    removeRecord: shootId => AsyncStorage.removeItem(getRecordKey(shootId)),
  };
};
