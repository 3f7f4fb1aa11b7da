import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {useApi} from '../SessionContext';

const CONNECTOR_KEY = ['connector'];
// The server cannot return a code twice, so the cache keeps it while the app runs.
const CODE_KEY = ['connectorCode'];

/** The query's data is {url, unusedCodeId, links}. */
export const useConnector = () => {
  const api = useApi();
  return useQuery({
    queryKey: CONNECTOR_KEY,
    queryFn: async () => (await api.GET('/connector')).data,
    meta: {shouldPersist: true},
  });
};

/** Returns this phone's latest {code, expiresAtMs}, or null once it is used or replaced. */
export const useUnusedCode = unusedCodeId => {
  const {data} = useQuery({queryKey: CODE_KEY, queryFn: skipToken});
  return data?.id === unusedCodeId ? data : null;
};

export const useCreateCode = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await api.POST('/connector/codes')).data,
    onSuccess: ({id, code, lifetimeSeconds}) => {
      // On this phone's clock, which may differ from the server's.
      const expiresAtMs = Date.now() + lifetimeSeconds * 1000;
      queryClient.setQueryData(CODE_KEY, {id, code, expiresAtMs});
      queryClient.setQueryData(CONNECTOR_KEY, connector => ({
        ...connector,
        unusedCodeId: id,
      }));
    },
  });
};

export const useRevokeLink = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: linkId =>
      api.DELETE('/connector/links/{link_id}', {
        params: {path: {link_id: linkId}},
      }),
    onSuccess: () => queryClient.invalidateQueries({queryKey: CONNECTOR_KEY}),
  });
};
