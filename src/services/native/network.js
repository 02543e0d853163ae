import NetInfo from '@react-native-community/netinfo';

export const network = {
  subscribe(serverUrl, listener) {
    let isOnline = true;

    function reportState(newIsOnline) {
      isOnline = newIsOnline;
      listener(isOnline);
    }

    async function checkProbeResponse({status}) {
      const isReachable = status === 204;
      // After a network change NetInfo emits Android's own isInternetReachable,
      // and does not correct it if the probe's result is the same as before.
      if (isReachable && !isOnline) {
        reportState(true);
      }
      return isReachable;
    }

    // The default probes go to Google hosts, which are unreachable in China.
    // configure() removes all listeners, so it precedes addEventListener().
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityTest: checkProbeResponse,
      useNativeReachability: false,
    });
    // Null means not yet known, and must not delay the first request.
    const removeListener = NetInfo.addEventListener(
      ({isConnected, isInternetReachable}) =>
        reportState(isConnected !== false && isInternetReachable !== false),
    );
    return () => {
      removeListener();
      NetInfo.configure({reachabilityShouldRun: () => false});
    };
  },
};
