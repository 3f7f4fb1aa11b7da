import {useQuery} from '@tanstack/react-query';

import {useServices} from '../ServicesContext';

/** Returns the server's thumbnail of an asset, until then one from its local file, or null. */
export const useThumbnailUri = ({kind, thumbnailUrl, localUri}) => {
  const {uploadFiles} = useServices();
  const isPhoto = kind === 'photo';
  const {data: frameUri = null} = useQuery({
    queryKey: ['localThumbnail', localUri],
    queryFn: () => uploadFiles.createThumbnail(localUri),
    enabled: Boolean(localUri) && !isPhoto && !thumbnailUrl,
    staleTime: 'static',
  });
  return thumbnailUrl ?? (isPhoto ? localUri : frameUri);
};
