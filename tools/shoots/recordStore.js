import AsyncStorage from '@react-native-async-storage/async-storage';
import {replaceEqualDeep} from '@tanstack/react-query';
import {useRef, useSyncExternalStore} from 'react';

import {getAccountKey, listAccountKeys} from '../accountStorage';

/**
 * An observable map of records by `id`, each under its own AsyncStorage key.
 * A record whose write fails stays in memory, and `onWriteError` is called.
 */
export const createRecordStore = ({userId, name, onWriteError}) => {
  const listeners = new Set();
  let records = {};

  const getKey = id => getAccountKey(userId, `${name}:${id}`);
  const replaceRecords = recordList => {
    records = Object.fromEntries(recordList.map(record => [record.id, record]));
    listeners.forEach(listener => listener());
  };
  const listRecords = () => Object.values(records);
  /** Changes a record in memory only. */
  const setRecord = record => replaceRecords([...listRecords(), record]);

  return {
    getRecord: id => records[id],
    listRecords,
    setRecord,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    loadRecords: async () => {
      const keys = await listAccountKeys(userId, `${name}:`);
      const entries = await AsyncStorage.multiGet(keys);
      replaceRecords(entries.map(([, text]) => JSON.parse(text)));
    },
    saveRecord: record => {
      const text = JSON.stringify(record);
      const write = AsyncStorage.setItem(getKey(record.id), text);
      setRecord(record);
      return write.catch(onWriteError);
    },
    removeRecord: id => {
      const write = AsyncStorage.removeItem(getKey(id));
      replaceRecords(listRecords().filter(record => record.id !== id));
      return write.catch(onWriteError);
    },
  };
};

/** Returns `select(records)`, and renders again only when its content changes. */
export const useRecords = (store, select) => {
  const selectionRef = useRef(undefined);
  return useSyncExternalStore(store.subscribe, () => {
    selectionRef.current = replaceEqualDeep(
      selectionRef.current,
      select(store.listRecords()),
    );
    return selectionRef.current;
  });
};
