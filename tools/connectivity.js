import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

/** Reports the connection and the foreground state to TanStack Query, which refetches on both. */
export const useConnectivityMonitor = network => {
  useEffect(
    () => network.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [network],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
};

export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
