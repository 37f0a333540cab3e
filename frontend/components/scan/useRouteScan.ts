import { useLocalSearchParams } from 'expo-router';
import { useAppStore } from '@/hooks/useApplication';
import type { Scan } from '@/services/scan/scan';
import { selectScan } from '@/store/historyStore';

/** Returns the scan that the route's `scanId` parameter names. */
export function useRouteScan(): Scan | undefined {
  const { scanId = '' } = useLocalSearchParams<{ scanId?: string }>();
  return useAppStore('history', (state) => selectScan(state, scanId));
}
