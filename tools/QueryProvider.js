import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState} from 'react';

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
  let totalLength = 0;
  const queries = [...cache.clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter(query => {
      totalLength += JSON.stringify(query).length;
      return totalLength <= MAX_CACHE_LENGTH;
    });
  return JSON.stringify({...cache, clientState: {mutations: [], queries}});
};

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Offline requests fail at once, so that screens can say why.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });

const createPersistOptions = userId => ({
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

/** Caches one account's server data. A query with `meta.shouldPersist` survives a restart. */
export const QueryProvider = ({userId, children}) => {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(userId));
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
};
