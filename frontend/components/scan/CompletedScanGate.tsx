import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { MissingCatalogState } from '@/components/catalogDownload/CatalogGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppStore } from '@/hooks/useApplication';
import { useCatalog } from '@/hooks/useCatalog';
import { isCompletedScan, type Scan } from '@/services/scan/scan';
import { IncompleteScan } from './IncompleteScan';
import { useRouteScan } from './useRouteScan';
import type { CompletedScanProps } from './useScanResult';

function ScanPlaceholder({ scan }: { scan: Scan | undefined }): ReactElement {
  const isHistoryLoaded = useAppStore('history', (state) => state.isLoaded);
  if (!isHistoryLoaded) return <ListSkeleton />;
  if (!scan) {
    return (
      <EmptyState
        artwork="granite"
        title="Scan not found"
        message="It was deleted, or it was made on another phone."
        action={{ label: 'Scan a stone', onPress: () => router.replace('/camera') }}
      />
    );
  }
  return scan.status === 'done' ? <MissingCatalogState /> : <IncompleteScan scan={scan} />;
}

/** Renders `Content` for the route's scan once that is complete and the catalog is loaded, and the reason until then. */
export function CompletedScanGate({ Content }: { Content: ComponentType<CompletedScanProps> }): ReactElement {
  const scan = useRouteScan();
  const catalog = useCatalog();
  if (scan && isCompletedScan(scan) && catalog) return <Content scan={scan} catalog={catalog} />;
  return (
    <Screen>
      <ScreenHeader title="Your scan" />
      <ScanPlaceholder scan={scan} />
    </Screen>
  );
}
