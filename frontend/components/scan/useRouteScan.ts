import { useLocalSearchParams } from 'expo-router';
import { useAppStore } from '@/hooks/useApplication';
import type { Scan } from '@/services/scan/scan';
import { selectAccessibleScan } from '@/store/historyStore';
import { selectUserId } from '@/store/sessionStore';

/** Returns the scan that the route's `scanId` parameter names, unless it is another account's. */
export function useRouteScan(): Scan | undefined {
  const { scanId = '' } = useLocalSearchParams<{ scanId?: string }>();
  const userId = useAppStore('session', selectUserId);
  return useAppStore('history', (state) => selectAccessibleScan(state, scanId, userId));
}
