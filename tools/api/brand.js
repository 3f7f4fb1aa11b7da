import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useApi} from '../SessionContext';

const BRAND_KEY = ['brand'];

/** The query's data is null until the owner has saved a brand. */
export const useBrand = () => {
  const api = useApi();
  return useQuery({
    queryKey: BRAND_KEY,
    queryFn: async () => (await api.GET('/brand')).data.brand,
    staleTime: 60_000,
    meta: {shouldPersist: true},
  });
};

export const useSaveBrand = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async body => (await api.PUT('/brand', {body})).data.brand,
    onSuccess: brand => queryClient.setQueryData(BRAND_KEY, brand),
  });
};
