import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { coalesceRuns } from '../coalesceRuns';
import type { NetworkMonitor } from '../services';

const HEALTH_TIMEOUT_MS = 15_000;
const OFFLINE_POLL_INTERVAL_MS = 5000;

async function isBackendReachable(backendUrl: string): Promise<boolean> {
  const response = await axios.get(`${backendUrl}/health`, { timeout: HEALTH_TIMEOUT_MS }).catch(() => null);
  // A captive portal answers 200.
  return response?.status === 204;
}

/**
 * Checks the backend after each change of connection, and repeatedly while it is unreachable. NetInfo's own
 * `isInternetReachable` is not used, because on Android it ignores the configured reachability URL.
 */
export function createDeviceNetworkMonitor(backendUrl: string): NetworkMonitor {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<(isOnline: boolean) => void>();
  let pollTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const checkReachability = coalesceRuns(async () => {
    clearTimeout(pollTimeoutId);
    if (listeners.size === 0) return;
    const isOnline = await isBackendReachable(backendUrl);
    if (!isOnline) pollTimeoutId = setTimeout(checkReachability, OFFLINE_POLL_INTERVAL_MS);
    for (const listener of listeners) listener(isOnline);
  });

  return {
    refreshReachability: () => void checkReachability(),

    subscribe(listener) {
      listeners.add(listener);
      const unsubscribeFromNetInfo = NetInfo.addEventListener(() => void checkReachability());
      return () => {
        listeners.delete(listener);
        clearTimeout(pollTimeoutId);
        unsubscribeFromNetInfo();
      };
    },
  };
}
