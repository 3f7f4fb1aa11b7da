import {useQueries} from '@tanstack/react-query';

import {useServices} from '../ServicesContext';
import {useSession} from '../SessionContext';
import {isPhoto} from '../timeline/frames';

const combineQueries = queries => ({
  uris: Object.assign({}, ...queries.map(query => query.data)),
  hasFailed: queries.some(query => query.isError && !query.isFetching),
  retryDownloads: () => queries.forEach(query => query.refetch()),
});

/** Caches the proxies of `assets` on the phone. `uris` maps the id of each cached asset to its file. */
export const useProxies = assets => {
  const {fileCache} = useServices();
  const {userId} = useSession().session;
  const downloadProxy = async asset => {
    // iOS recognises a video by its extension, and a picture by its content.
    const name = `proxy-${asset.id}.${isPhoto(asset) ? 'image' : 'mp4'}`;
    // The proxy of an animated photo is only its first frame.
    const url = asset.isAnimated ? asset.sourceUrl : asset.proxyUrl;
    return {
      [asset.id]: await fileCache.downloadFile(userId, name, url),
    };
  };
  return useQueries({
    queries: assets
      .filter(asset => asset.proxyUrl)
      .map(asset => ({
        queryKey: ['proxy', asset.id],
        queryFn: () => downloadProxy(asset),
        // The file may be evicted once nothing shows it.
        gcTime: 0,
      })),
    combine: combineQueries,
  });
};
