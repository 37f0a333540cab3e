import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { impactAsync } from 'expo-haptics';
import { router, useScrollToTop } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useRef } from 'react';
import { useTabBarClearance } from '@/components/navigation/useTabBarClearance';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useAppStore } from '@/hooks/useApplication';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useUserScans } from '@/hooks/useUserScans';
import type { Scan } from '@/services/scan/scan';
import { HistoryRow } from './HistoryRow';

export function HistoryList(): ReactElement {
  const scans = useUserScans();
  const isLoaded = useAppStore('history', (state) => state.isLoaded);
  const hasHiddenScans = useAppStore('history', (state) => state.scans.length > scans.length);
  const isGuest = useAppStore('session', (state) => state.user === null);
  const deleteScan = useAppStore('history', (state) => state.deleteScan);
  const showError = useAppStore('toast', (state) => state.showError);
  const now = useCurrentTime();
  const bottomPadding = useTabBarClearance();
  const refreshControl = useRefreshControl();
  const listRef = useRef<FlashListRef<Scan>>(null);
  useScrollToTop(listRef);

  function handleDelete(scanId: string): void {
    void impactAsync();
    deleteScan(scanId).catch(showError);
  }

  if (!isLoaded) return <ListSkeleton />;
  if (scans.length === 0) {
    return (
      <EmptyState
        artwork="granite"
        title="No scans yet"
        message={
          isGuest && hasHiddenScans
            ? 'Sign in to see the scans you made with your account.'
            : 'Every stone you identify is listed here, on this phone only.'
        }
        action={{ label: 'Scan a stone', icon: ScanLine, onPress: () => router.navigate('/camera') }}
        bottomPadding={bottomPadding}
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={scans}
      keyExtractor={(scan) => scan.id}
      renderItem={({ item }) => <HistoryRow scan={item} now={now} onDelete={handleDelete} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListFooterComponent={
        <AppText variant="caption" tone="secondary" className="px-gutter pt-4 text-center">
          Swipe left on a scan to delete it.
        </AppText>
      }
    />
  );
}
