import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { CatalogDownloadBanner } from '@/components/catalogDownload/CatalogDownloadBanner';
import { useCatalogDownloadPrompt } from '@/components/catalogDownload/useCatalogDownloadPrompt';
import { Banner } from '@/components/ui/Banner';
import { useCatalog } from '@/hooks/useCatalog';

/** The state of an installed catalog. `HomeHero` shows the first download. */
export function CatalogStatusBanner(): ReactElement | null {
  const catalog = useCatalog();
  const prompt = useCatalogDownloadPrompt();

  if (!catalog) return null;
  if (prompt) return <CatalogDownloadBanner />;
  return <Banner icon={CircleCheck} tone="success" message="Catalog saved. It works without a signal." />;
}
