import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';

import {clearAccountStorage} from './accountStorage';
import {shouldRetryRequest} from './api/shouldRetryRequest';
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

/** Returns a function that deletes everything this phone holds for the account, and signs out. */
const useClearLocalData = () => {
  const {session, endSession} = useSession();
  const {fileCache} = useServices();
  const {clearUploads} = useUploads();
  const queryClient = useQueryClient();
  return async () => {
    // The account is gone, so a file that cannot be deleted must not stop the sign-out.
    await Promise.allSettled([
      clearUploads(),
      fileCache.clearAccount(session.userId),
    ]);
    // Emptied while its provider is mounted, so that a delayed write stores no data.
    queryClient.removeQueries();
    await endSession();
    await clearAccountStorage(session.userId);
  };
};

export const useDeleteAccount = () => {
  const {api} = useSession();
  const clearLocalData = useClearLocalData();
  return useMutation({
    mutationFn: () => api.DELETE('/account'),
    retry: shouldRetryRequest,
    onSuccess: clearLocalData,
  });
};

/** Clears the phone after a deletion whose response was lost, or that another phone made. */
export const useDeletedAccountCleanup = () => {
  const {isAccountDeleted} = useSession();
  const clearLocalData = useEffectEvent(useClearLocalData());
  useEffect(() => {
    if (isAccountDeleted) {
      clearLocalData();
    }
  }, [isAccountDeleted]);
};
