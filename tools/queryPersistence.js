import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';

import {getAccountKey} from './accountStorage';

// Android cannot read back an AsyncStorage value above about 2 MB.
const MAX_CACHE_LENGTH = 1_000_000;
const MAX_PERSISTED_PAGE_COUNT = 3;

const truncatePages = data =>
  data?.pages
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;

// The app cannot open offline without the brand.
const getPriority = ({queryKey, state}) =>
  queryKey[0] === 'brand' ? Infinity : state.dataUpdatedAt;

/** Serialises the most recently updated queries that fit in MAX_CACHE_LENGTH. */
const serializeCache = cache => {
  const sortedQueries = [...cache.clientState.queries].sort(
    (first, second) => getPriority(second) - getPriority(first),
  );
  const queries = [];
  let totalLength = 0;
  for (const query of sortedQueries) {
    const {length} = JSON.stringify(query);
    if (totalLength + length <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({...cache, clientState: {mutations: [], queries}});
};

export const createPersistOptions = userId => ({
  persister: createAsyncStoragePersister({
    storage: userId ? AsyncStorage : null,
    key: getAccountKey(userId, 'queries'),
    serialize: serializeCache,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    serializeData: truncatePages,
    shouldDehydrateQuery: query =>
      Boolean(query.meta?.shouldPersist) && query.state.data !== undefined,
  },
});
