import NetInfo from '@react-native-community/netinfo';

export const network = {
  subscribe(serverUrl, listener) {
    // The default probes go to Google hosts, which are unreachable in China.
    // configure() removes all listeners, so it precedes addEventListener().
    NetInfo.configure({
      // NetInfo expects status 204, which /health returns.
      reachabilityUrl: `${serverUrl}/health`,
      useNativeReachability: false,
    });
    // Null means not yet known, and must not delay the first request.
    return NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
      listener(isConnected !== false && isInternetReachable !== false),
    );
  },
};
