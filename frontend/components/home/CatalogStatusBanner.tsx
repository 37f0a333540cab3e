import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { CatalogDownloadBanner } from '@/components/catalogDownload/CatalogDownloadBanner';
import { useCatalogDownloadPrompt } from '@/components/catalogDownload/useCatalogDownloadPrompt';
import { Banner } from '@/components/ui/Banner';
import { useAppStore } from '@/hooks/useApplication';
import { useCatalog } from '@/hooks/useCatalog';

/** The state of an installed catalog. `HomeHero` shows the first download. */
export function CatalogStatusBanner(): ReactElement | null {
  const catalog = useCatalog();
  const prompt = useCatalogDownloadPrompt();
  const isOnline = useAppStore('network', (state) => state.isOnline);

  if (!catalog) return null;
  if (!isOnline)
    return (
      <Banner
        icon={WifiOff}
        tone="secondary"
        message="You're offline. The catalog works, and photos wait for a signal."
      />
    );
  if (prompt) return <CatalogDownloadBanner />;
  return <Banner icon={CircleCheck} tone="success" message="Catalog saved. It works without a signal." />;
}
