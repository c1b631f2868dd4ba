import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe calls a Google URL. The sync engine's requests show whether our server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `listener(isConnected)` when the network changes. Returns the unsubscribe function. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
