import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// The default reachability check polls a third party's server. Failed API
// requests already show when a connected network has no route out.
NetInfo.configure({reachabilityShouldRun: () => false});

// iOS sends no event for a change that happens while the app is in the background.
const refreshOnForeground = appState => {
  if (appState === 'active') {
    NetInfo.refresh();
  }
};

export const network = {
  /** Calls `listener` with the online state. Returns a function that removes it. */
  subscribe: listener => {
    const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      refreshOnForeground,
    );
    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};
