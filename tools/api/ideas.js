import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import {useApi} from '../SessionContext';
import {setCalendarIdea} from './calendarCache';
import {getListQueryOptions} from './lists';

const IDEAS_KEY = ['ideas'];

export const refetchIdeas = queryClient =>
  Promise.all(
    [IDEAS_KEY, ['calendar'], ['suggestions']].map(queryKey =>
      queryClient.invalidateQueries({queryKey}),
    ),
  );

const replaceCachedIdea = (queryClient, idea) =>
  queryClient.setQueryData(
    IDEAS_KEY,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          items: page.items
            .map(item => (item.id === idea.id ? idea : item))
            .filter(item => !item.isDismissed),
        })),
      },
  );

/** The query's data is the list of loaded ideas, newest first. */
export const useIdeas = () =>
  useInfiniteQuery({
    ...getListQueryOptions(useApi(), '/ideas'),
    queryKey: IDEAS_KEY,
    meta: {shouldPersist: true},
  });

/** Creates or rewords the idea {id, title, summary}. */
export const useSaveIdea = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.POST('/ideas', {body}),
    onSuccess: () => refetchIdeas(queryClient),
  });
};

/** Changes the given fields of the idea with `id`. */
export const useUpdateIdea = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({id, ...body}) => {
      const params = {path: {idea_id: id}};
      return (await api.PATCH('/ideas/{idea_id}', {params, body})).data;
    },
    onSuccess: idea => {
      replaceCachedIdea(queryClient, idea);
      setCalendarIdea(queryClient, idea);
      refetchIdeas(queryClient);
    },
  });
};

/** Resolves with the id of the idea's shoot. */
export const createIdeaShoot = async (api, ideaId) => {
  const params = {path: {idea_id: ideaId}};
  return (await api.POST('/ideas/{idea_id}/shoot', {params})).data.shootId;
};
