import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';

import {useAppStateChange} from './useAppStateChange';

/** Reports the connection and the foreground state to TanStack Query, which refetches on both. */
export const useConnectivityMonitor = network => {
  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useAppStateChange(isActive => focusManager.setFocused(isActive));
};

export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
