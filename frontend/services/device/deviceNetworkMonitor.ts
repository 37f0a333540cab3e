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
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        // It is null while a check runs. Reporting that as online would restart every failed request in a loop.
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      }),
    refreshReachability: () => void NetInfo.refresh(),
  };
}
