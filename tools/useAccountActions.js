import {useMutation, useQueryClient} from '@tanstack/react-query';

import {clearAccountStorage} from './accountStorage';
import {useUnsentEditCount} from './editing/EditsContext';
import {formatCount} from './format';
import {useServices} from './ServicesContext';
import {useSession} from './SessionContext';
import {useUnsentShootCount} from './shoots/ShootChangesContext';
import {useUnsentUploadCount, useUploads} from './uploads/UploadsContext';

/** Describes the work that exists only on this phone, as in ["2 uploads", "1 video edit"]. */
export const useUnsentWork = () =>
  [
    [useUnsentUploadCount(), 'upload'],
    [useUnsentShootCount(), 'changed shoot'],
    [useUnsentEditCount(), 'video edit'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun));

export const useSignOut = () => {
  const {api, endSession} = useSession();
  // The phone signs out at once, even if the server cannot be reached to revoke the token.
  return () => Promise.allSettled([api.DELETE('/auth/session'), endSession()]);
};

/** Deletes the account on the server, then everything that this phone holds for it. */
export const useDeleteAccount = () => {
  const {api, session, endSession} = useSession();
  const {fileCache} = useServices();
  const {clearUploads} = useUploads();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      await api.DELETE('/account').catch(error => {
        // After a lost response, the deleted account's token gets 401 on the retry.
        if (error.status !== 401) {
          throw error;
        }
      });
      // The account is gone, so a file that cannot be deleted must not stop the sign-out.
      await Promise.allSettled([
        clearUploads(),
        fileCache.clearAccount(session.userId),
      ]);
      // Emptied while its provider is mounted, so that a delayed write stores no data.
      queryClient.removeQueries();
      await endSession();
      await clearAccountStorage(session.userId);
    },
  });
};
