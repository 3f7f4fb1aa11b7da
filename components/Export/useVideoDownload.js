import {useMutation} from '@tanstack/react-query';

import {ApiError} from '../../tools/api/errors';
import {fetchRender} from '../../tools/api/renders';
import {getVideoFileName} from '../../tools/editing/labels';
import {useApi} from '../../tools/SessionContext';
import {useToast} from '../../tools/ToastContext';

const DEVICE_ERROR_MESSAGE =
  "The video didn't download. Check your connection and free space, then try again.";

/** Returns a mutation that passes the render's {url, fileName} to `deliverVideo`. */
export const useVideoDownload = ({renderId, title}, deliverVideo) => {
  const api = useApi();
  const {showToast} = useToast();
  return useMutation({
    mutationFn: async () => {
      // The URL on the screen may have expired.
      const {videoUrl} = await fetchRender(api, renderId);
      await deliverVideo({url: videoUrl, fileName: getVideoFileName(title)});
    },
    onError: error =>
      showToast(
        error instanceof ApiError ? error.message : DEVICE_ERROR_MESSAGE,
      ),
  });
};
