import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../system';

export function createConnectivity(apiUrl: string): Connectivity {
  // The defaults probe a Google host on iOS and trust the system on Android.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  return {
    onChange: (handler) => {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const isOnline = isConnected && isInternetReachable;
        // The state is unknown during a probe, and repeats when only the signal strength changes.
        if (typeof isOnline !== 'boolean' || isOnline === wasOnline) return;
        wasOnline = isOnline;
        handler(isOnline);
      });
    },
  };
}
