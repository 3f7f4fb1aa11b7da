import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import {useState} from 'react';

import {getAccountKey} from './accountStorage';

// Android cannot read back an AsyncStorage value above about 2 MB.
const MAX_CACHE_LENGTH = 1_000_000;

const serializeCache = cache => {
  const text = JSON.stringify(cache);
  if (text.length > MAX_CACHE_LENGTH) {
    throw new Error(
      `length=${text.length} exceeds MAX_CACHE_LENGTH=${MAX_CACHE_LENGTH}`,
    );
  }
  return text;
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
    retry: removeOldestQuery,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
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
