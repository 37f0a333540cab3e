import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services';

export function createDeviceNetworkMonitor(backendUrl: string): NetworkMonitor {
  // Without this, NetInfo polls a Google address on iOS and ignores the backend's state on Android.
  NetInfo.configure({
    reachabilityUrl: `${backendUrl}/health`,
    useNativeReachability: false,
    reachabilityTest: async (response) => response.status === 204,
  });
  return {
    // Both fields are null until the first check ends, which must not delay a request.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
    refreshReachability: () => void NetInfo.refresh(),
  };
}
