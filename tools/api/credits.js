import {useQuery} from '@tanstack/react-query';

import {useApi} from '../SessionContext';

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
