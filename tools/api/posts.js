import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {getTimeZone} from '../posts/dates';
import {useApi} from '../SessionContext';
import {removeCalendarPost, setCalendarPost} from './calendarCache';
import {getListQueryOptions} from './lists';
import {fetchRender, getRenderKey} from './renders';
import {shouldRetryRequest} from './shouldRetryRequest';

const POST_QUERY_NAMES = ['posts', 'calendar', 'suggestions'];
const PUBLISHING_POLL_INTERVAL_MS = 5000;
const SCHEDULED_POLL_INTERVAL_MS = 60_000;

/** Polls in case a Push message is lost. */
const getPollInterval = (posts = []) => {
  const hasState = state => posts.some(post => post.state === state);
  if (hasState('publishing')) {
    return PUBLISHING_POLL_INTERVAL_MS;
  }
  return hasState('scheduled') && SCHEDULED_POLL_INTERVAL_MS;
};

const createPathParams = postId => ({path: {post_id: postId}});

/** `range` is {startDate, endDate}. The data is {posts, ideas}. */
export const useCalendar = range => {
  const api = useApi();
  const query = {...range, timeZone: getTimeZone()};
  return useQuery({
    queryKey: ['calendar', query],
    queryFn: async () => (await api.GET('/calendar', {params: {query}})).data,
    refetchInterval: ({state}) => getPollInterval(state.data?.posts),
    meta: {shouldPersist: true},
  });
};

/** `initialPost` is a copy from a list, shown while the post loads and when offline. */
export const usePost = (postId, initialPost) => {
  const api = useApi();
  const params = createPathParams(postId);
  return useQuery({
    queryKey: ['posts', postId],
    queryFn: async () => (await api.GET('/posts/{post_id}', {params})).data,
    enabled: Boolean(postId),
    initialData: initialPost,
    refetchInterval: ({state}) => getPollInterval(state.data && [state.data]),
    gcTime: 0,
  });
};

export const useFailedPosts = () => {
  const api = useApi();
  return useQuery({
    queryKey: ['posts', 'failed'],
    queryFn: async () => (await api.GET('/failed-posts')).data.items,
  });
};

export const useSuggestion = () => {
  const api = useApi();
  const query = {timeZone: getTimeZone()};
  return useQuery({
    queryKey: ['suggestions', query],
    queryFn: async () => (await api.GET('/suggestion', {params: {query}})).data,
  });
};

export const useFinishedVideos = () =>
  useInfiniteQuery({
    ...getListQueryOptions(useApi(), '/finished-videos'),
    queryKey: ['suggestions', 'videos'],
  });

export const useFinishedVideo = renderId => {
  const api = useApi();
  return useQuery({
    queryKey: getRenderKey(renderId),
    queryFn: () => fetchRender(api, renderId),
    enabled: Boolean(renderId),
    // Keeps the form mounted when saving it changes the post's video.
    placeholderData: keepPreviousData,
  });
};

/** The mutation takes {id, body?}. */
const usePostMutation = (method, path, {retry} = {}) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({id, body}) =>
      (await api[method](path, {params: createPathParams(id), body})).data,
    retry,
    onSuccess: (post, {id}) => {
      if (post) {
        queryClient.setQueryData(['posts', id], post);
        setCalendarPost(queryClient, post);
      } else {
        removeCalendarPost(queryClient, id);
      }
    },
    onSettled: () => {
      for (const name of POST_QUERY_NAMES) {
        queryClient.invalidateQueries({queryKey: [name]});
      }
    },
  });
};

export const useSavePost = () =>
  usePostMutation('PUT', '/posts/{post_id}', {retry: shouldRetryRequest});
export const useDeletePost = () =>
  usePostMutation('DELETE', '/posts/{post_id}');
export const useMovePost = () =>
  usePostMutation('POST', '/posts/{post_id}/move', {retry: shouldRetryRequest});
export const useCancelPost = () =>
  usePostMutation('POST', '/posts/{post_id}/cancel');
export const useRetryPost = () =>
  usePostMutation('POST', '/posts/{post_id}/retry');
export const useDismissPostFailures = () =>
  usePostMutation('POST', '/posts/{post_id}/dismiss');
