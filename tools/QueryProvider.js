import {QueryClient} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState} from 'react';

import {shouldRetryRequest} from './api/shouldRetryRequest';
import {createPersistOptions} from './queryPersistence';

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // Offline requests fail at once, so that screens can say why.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryRequest,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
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
