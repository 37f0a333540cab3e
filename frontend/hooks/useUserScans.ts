import { useMemo } from 'react';
import type { Scan } from '@/services/scan/scan';
import { selectUserScans } from '@/store/historyStore';
import { selectUserId } from '@/store/sessionStore';
import { useAppStore } from './useApplication';

/** Returns the current user's scans, newest first. */
export function useUserScans(): Scan[] {
  const scans = useAppStore('history', (state) => state.scans);
  const userId = useAppStore('session', selectUserId);
  return useMemo(() => selectUserScans({ scans }, userId), [scans, userId]);
}
