import {useQuery} from '@tanstack/react-query';

import {useApi} from '../SessionContext';

export const useAccount = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['account'],
    queryFn: async () => (await api.GET('/account')).data,
    staleTime: Infinity,
    meta: {shouldPersist: true},
  });
};
