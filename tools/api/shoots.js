import {
  createDraftShoot,
  createListedShoot,
  isShootBusy,
} from '../shoots/shootModel';
import {getListQueryOptions} from './lists';

// Socket.IO events normally arrive first. Polling covers a lost connection.
const BUSY_REFETCH_INTERVAL_MS = 5000;
// A new draft opens without a request. An older one may exist on the server by now.
const DRAFT_STALE_TIME_MS = 10_000;

const SHOOT_LISTS_KEY = ['shoots'];

export const getShootKey = shootId => ['shoot', shootId];

export const getShootListKey = filter => [...SHOOT_LISTS_KEY, filter];

const getShootParams = shootId => ({path: {shoot_id: shootId}});

export const putShoot = (api, shootId, body) =>
  api.PUT('/shoots/{shoot_id}', {params: getShootParams(shootId), body});

export const deleteShoot = (api, shootId) =>
  api.DELETE('/shoots/{shoot_id}', {params: getShootParams(shootId)});

/** Returns the shoot as far as the cached lists describe it, or undefined. */
export const findListedShoot = (queryClient, shootId) => {
  const item = queryClient
    .getQueriesData({queryKey: SHOOT_LISTS_KEY})
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(shoot => shoot.id === shootId);
  return item && createListedShoot(item);
};

/** An id that the server does not have resolves with a draft. */
const fetchShoot = async (api, queryClient, shootId) => {
  try {
    const params = getShootParams(shootId);
    return (await api.GET('/shoots/{shoot_id}', {params})).data;
  } catch (error) {
    if (error.status !== 404) {
      throw error;
    }
    const cachedShoot = queryClient.getQueryData(getShootKey(shootId));
    return cachedShoot?.isDraft ? cachedShoot : createDraftShoot(shootId);
  }
};

export const getShootQueryOptions = (api, shootId) => ({
  queryKey: getShootKey(shootId),
  queryFn: ({client}) => fetchShoot(api, client, shootId),
  staleTime: ({state}) => (state.data?.isDraft ? DRAFT_STALE_TIME_MS : 0),
  refetchInterval: ({state}) =>
    state.data && isShootBusy(state.data) ? BUSY_REFETCH_INTERVAL_MS : false,
  meta: {shouldPersist: true},
});

export const getShootListQueryOptions = (api, filter) => ({
  ...getListQueryOptions(api, '/shoots', {filter}),
  queryKey: getShootListKey(filter),
  refetchInterval: ({state}) =>
    state.data?.pages[0].items.some(isShootBusy)
      ? BUSY_REFETCH_INTERVAL_MS
      : false,
  meta: {shouldPersist: true},
});

/** Records a change that the server has accepted. A fetch that began earlier would undo it, so it is cancelled. */
export const updateCachedShoot = async (queryClient, shootId, updater) => {
  const queryKey = getShootKey(shootId);
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(queryKey, shoot => shoot && updater(shoot));
};

export const refetchShoot = (queryClient, shootId) =>
  Promise.all([
    queryClient.invalidateQueries({queryKey: getShootKey(shootId)}),
    queryClient.invalidateQueries({queryKey: SHOOT_LISTS_KEY}),
  ]);
