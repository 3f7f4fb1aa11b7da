import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a third party's server. Failed API
// requests already show when a connected network has no route out.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /** Calls `listener` with the online state. Returns a function that removes it. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
