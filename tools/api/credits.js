import {useInfiniteQuery, useQuery} from '@tanstack/react-query';

import {useApi} from '../SessionContext';
import {getListQueryOptions} from './lists';

export const CREDITS_KEY = ['credits'];

/** The balances, the plan, and the cost of each paid action. */
export const useCredits = () => {
  const api = useApi();
  return useQuery({
    queryKey: CREDITS_KEY,
    queryFn: async () => (await api.GET('/credits')).data,
    staleTime: 10_000,
    meta: {shouldPersist: true},
  });
};

export const useCreditHistory = () =>
  useInfiniteQuery({
    ...getListQueryOptions(useApi(), '/credits/history'),
    queryKey: [...CREDITS_KEY, 'history'],
  });

/** False only once the server has said that it has no script writer. */
export const useIsWritingAvailable = () =>
  useCredits().data?.isWritingAvailable ?? true;

/** The products, the stores that the server verifies, and the operator's legal pages. */
export const useCatalog = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['catalog'],
    queryFn: async () => (await api.GET('/products')).data,
  });
};
