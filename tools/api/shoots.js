import {createDraftShoot, isShootBusy} from '../shoots/shootModel';

// Socket.IO events normally arrive first. Polling covers a lost connection.
const BUSY_REFETCH_INTERVAL_MS = 5000;

export const SHOOT_LISTS_KEY = ['shoots'];

export const getShootKey = shootId => ['shoot', shootId];

export const getShootListKey = filter => [...SHOOT_LISTS_KEY, filter];

const getShootParams = shootId => ({path: {shoot_id: shootId}});

export const putShoot = (api, shootId, body) =>
  api.PUT('/shoots/{shoot_id}', {params: getShootParams(shootId), body});

export const deleteShoot = (api, shootId) =>
  api.DELETE('/shoots/{shoot_id}', {params: getShootParams(shootId)});

const findListedShoot = (queryClient, shootId) =>
  queryClient
    .getQueriesData({queryKey: SHOOT_LISTS_KEY})
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(page => page.items)
    .find(shoot => shoot.id === shootId);

/**
 * An id that the server does not have resolves with a draft. Offline, a shoot that was
 * never opened resolves with its list item, marked `isPartial` because that has no assets.
 */
const fetchShoot = async (api, queryClient, shootId) => {
  try {
    const params = getShootParams(shootId);
    return (await api.GET('/shoots/{shoot_id}', {params})).data;
  } catch (error) {
    const cachedShoot = queryClient.getQueryData(getShootKey(shootId));
    if (error.status === 404) {
      return cachedShoot?.isDraft ? cachedShoot : createDraftShoot(shootId);
    }
    const listedShoot = findListedShoot(queryClient, shootId);
    if (error.code === 'offline' && !cachedShoot && listedShoot) {
      return createDraftShoot(shootId, {
        ...listedShoot,
        isDraft: false,
        isPartial: true,
      });
    }
    throw error;
  }
};

export const getShootQueryOptions = (api, shootId) => ({
  queryKey: getShootKey(shootId),
  queryFn: ({client}) => fetchShoot(api, client, shootId),
  refetchInterval: ({state}) =>
    state.data && isShootBusy(state.data) ? BUSY_REFETCH_INTERVAL_MS : false,
  meta: {shouldPersist: true},
});

export const getShootListQueryOptions = (api, filter) => ({
  queryKey: getShootListKey(filter),
  queryFn: async ({pageParam}) => {
    const params = {query: {filter, cursor: pageParam}};
    return (await api.GET('/shoots', {params})).data;
  },
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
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
