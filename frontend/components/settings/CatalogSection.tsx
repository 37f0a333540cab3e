import { format } from 'date-fns/format';
import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { CatalogDownloadBanner } from '@/components/catalogDownload/CatalogDownloadBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { useApplication, useAppStore } from '@/hooks/useApplication';
import { useCatalog } from '@/hooks/useCatalog';
import type { CatalogMeta } from '@/services/catalog/catalog';
import { selectHasUpdate } from '@/store/catalogStore';
import { formatCount, formatMegabytes } from '@/utils/format';
import { SettingsRow } from './SettingsRow';
import { SettingsSection } from './SettingsSection';

function describeVersion({ version, downloadedAt }: CatalogMeta): string {
  return `Saved ${format(downloadedAt, 'PP')}\nVersion ${version}`;
}

export function CatalogSection(): ReactElement {
  const { stores } = useApplication();
  const meta = useCatalog()?.meta;
  const status = useAppStore('catalog', (state) => state.status);
  const hasUpdate = useAppStore('catalog', selectHasUpdate);

  async function redownloadCatalog(): Promise<void> {
    await stores.catalog.getState().downloadCatalog();
    if (stores.catalog.getState().status === 'ready') stores.toast.getState().showToast('Catalog downloaded');
  }

  return (
    <SettingsSection title="Catalog">
      {status === 'loading' && <Skeleton className="h-20 rounded-card" />}
      {meta && (
        <SettingsRow
          icon={BookOpen}
          title={`${formatCount(meta.stoneCount, 'stone')} offline`}
          description={describeVersion(meta)}
        />
      )}
      {meta && status === 'ready' && !hasUpdate ? (
        <SettingsRow
          icon={RefreshCw}
          title="Download again"
          description={formatMegabytes(meta.bytes)}
          trailingIcon={null}
          onPress={redownloadCatalog}
        />
      ) : (
        <CatalogDownloadBanner />
      )}
    </SettingsSection>
  );
}
