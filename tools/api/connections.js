import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useServices} from '../ServicesContext';
import {useApi} from '../SessionContext';
import {reloadQueries} from './reloadQueries';

const CONNECTIONS_KEY = ['connections'];

/** Lists the five platforms, each with its limits and its account, if connected. */
export const useConnections = () => {
  const api = useApi();
  return useQuery({
    queryKey: CONNECTIONS_KEY,
    queryFn: async () => (await api.GET('/connections')).data.items,
    meta: {shouldPersist: true},
  });
};

export const isReconnectDue = account =>
  account.status === 'expired' || account.isExpiring;

/** Returns {text, color} for a line such as "1 needs attention". */
export const useConnectionSummary = () => {
  const connections = useConnections().data ?? [];
  const accounts = connections.flatMap(({account}) => account ?? []);
  const dueCount = accounts.filter(isReconnectDue).length;
  if (dueCount > 0) {
    const verb = dueCount === 1 ? 'needs' : 'need';
    return {text: `${dueCount} ${verb} attention`, color: 'warning'};
  }
  const text =
    accounts.length > 0 ? `${accounts.length} connected` : 'Social accounts';
  return {text, color: 'textMuted'};
};

/** Opens the platform's consent page, which returns to Connections by a deep link. */
export const useStartConnection = () => {
  const api = useApi();
  const {links} = useServices();
  return useMutation({
    mutationFn: async platform => {
      const {data} = await api.POST('/connections/start', {body: {platform}});
      await links.openUrl(data.authorizationUrl);
    },
  });
};

const useConnectionMutation = mutationFn => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      // A post's retry depends on the status of its accounts.
      reloadQueries(queryClient, ['posts']);
      return reloadQueries(queryClient, CONNECTIONS_KEY);
    },
  });
};

/** Takes {token, remoteId?}. Resolves with the Pages to choose from, or none once connected. */
export const useCompleteConnection = () => {
  const api = useApi();
  return useConnectionMutation(
    async body =>
      (await api.POST('/connections/complete', {body})).data.choices,
  );
};

export const useDisconnectAccount = () => {
  const api = useApi();
  return useConnectionMutation(accountId =>
    api.DELETE('/connections/{account_id}', {
      params: {path: {account_id: accountId}},
    }),
  );
};

/** TikTok requires current creator details each time the form shows. */
export const useTikTokCreator = accountId => {
  const api = useApi();
  const params = {path: {account_id: accountId}};
  return useQuery({
    queryKey: [...CONNECTIONS_KEY, accountId, 'creator'],
    queryFn: async () =>
      (await api.GET('/connections/{account_id}/creator', {params})).data,
    enabled: Boolean(accountId),
    gcTime: 0,
  });
};
