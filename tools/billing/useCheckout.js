import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {CREDITS_KEY} from '../api/credits';
import {reloadQueries} from '../api/reloadQueries';
import {useIsOnline} from '../connectivity';
import {useServices} from '../ServicesContext';
import {useSession} from '../SessionContext';
import {useAppStateChange} from '../useAppStateChange';
import {createCheckout} from './checkout';

/** `mutate(checkout => …)` runs one operation of createCheckout, then reloads the balance. */
export const useCheckout = () => {
  const {api, session} = useSession();
  const {billing} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: runOperation =>
      runOperation(createCheckout({api, billing, userId: session.userId})),
    onSuccess: () => reloadQueries(queryClient, CREDITS_KEY),
  });
};

const syncPurchases = checkout => checkout.syncPurchases();

/** Delivers purchases that the server may lack: at launch, on reconnection and on foreground. */
export const usePurchaseSync = () => {
  const isOnline = useIsOnline();
  const {mutate} = useCheckout();
  useEffect(() => {
    if (isOnline) {
      mutate(syncPurchases);
    }
  }, [isOnline, mutate]);
  useAppStateChange(isActive => {
    if (isActive && isOnline) {
      mutate(syncPurchases);
    }
  });
};
