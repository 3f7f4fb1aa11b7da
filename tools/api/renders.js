import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';

import {useApi} from '../SessionContext';

// Socket.IO events normally arrive first. Polling covers a lost connection.
const UNFINISHED_REFETCH_INTERVAL_MS = 3000;

export const getRenderKey = renderId => ['render', renderId];

export const isRenderUnfinished = render =>
  ['queued', 'running'].includes(render?.state);

/** Resolves with the Render, which is an existing one when the timeline is unchanged. */
export const createRender = async (api, shootId, body) =>
  (
    await api.POST('/shoots/{shoot_id}/renders', {
      params: {path: {shoot_id: shootId}},
      body,
    })
  ).data;

export const fetchRender = async (api, renderId) =>
  (
    await api.GET('/renders/{render_id}', {
      params: {path: {render_id: renderId}},
    })
  ).data;

export const requestPrerender = (api, shootId, timeline) =>
  api.POST('/shoots/{shoot_id}/prerender', {
    params: {path: {shoot_id: shootId}},
    body: {timeline},
  });

/** Keeps a shoot's `latestRender` up to date. */
export const useLiveRender = latestRender => {
  const api = useApi();
  const renderId = latestRender?.id;
  const {data} = useQuery({
    queryKey: getRenderKey(renderId),
    queryFn: () => fetchRender(api, renderId),
    enabled: Boolean(renderId),
    refetchInterval: ({state}) =>
      isRenderUnfinished(state.data ?? latestRender) &&
      UNFINISHED_REFETCH_INTERVAL_MS,
  });
  return data ?? latestRender;
};

export const useSetRenderCover = renderId => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: coverFrame =>
      api.PATCH('/renders/{render_id}', {
        params: {path: {render_id: renderId}},
        body: {coverFrame},
      }),
    onSuccess: ({data}) =>
      queryClient.setQueryData(getRenderKey(renderId), data),
  });
};
