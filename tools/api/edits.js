import {useQuery} from '@tanstack/react-query';

import {useApi} from '../SessionContext';

const EDIT_PATH = '/shoots/{shoot_id}/edit';

const createParams = shootId => ({path: {shoot_id: shootId}});

export const createEditsApi = api => ({
  /** Resolves with {version, content}. `content` is null before the first save. */
  fetchEdit: async shootId =>
    (await api.GET(EDIT_PATH, {params: createParams(shootId)})).data,
  sendEdit: (shootId, body) =>
    api.PUT(EDIT_PATH, {params: createParams(shootId), body}),
});

export const useRemoteEdit = shootId => {
  const api = useApi();
  return useQuery({
    queryKey: ['edit', shootId],
    queryFn: () => createEditsApi(api).fetchEdit(shootId),
  });
};
