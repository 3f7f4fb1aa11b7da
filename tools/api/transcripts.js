import {useQuery} from '@tanstack/react-query';

import {useServices} from '../ServicesContext';
import {useSession} from '../SessionContext';

/** Returns the server's transcript, or the copy on the phone until that arrives, and its `query`. */
export const useTranscript = shootId => {
  const {api, session} = useSession();
  const {fileCache} = useServices();
  const fileName = `transcript-${shootId}.json`;

  const query = useQuery({
    queryKey: ['transcript', shootId],
    queryFn: async () => {
      const {data} = await api.GET('/shoots/{shoot_id}/transcript', {
        params: {path: {shoot_id: shootId}},
      });
      // A full disk must not fail the query: it only costs offline access.
      fileCache
        .writeText(session.userId, fileName, JSON.stringify(data))
        .catch(() => {});
      return data;
    },
  });
  const cacheQuery = useQuery({
    queryKey: ['cachedTranscript', shootId],
    queryFn: async () =>
      JSON.parse(await fileCache.readText(session.userId, fileName)),
    enabled: !query.data,
    gcTime: 0,
  });

  return {transcript: query.data ?? cacheQuery.data, query};
};
