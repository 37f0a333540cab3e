import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useCatalog } from '@/hooks/useCatalog';
import type { Catalog } from '@/services/catalog/catalog';
import { useCatalogDownloadPrompt } from './useCatalogDownloadPrompt';

/** The loading or download state of a screen that needs the catalog. */
export function MissingCatalogState({ bottomPadding }: { bottomPadding?: number }): ReactElement {
  const prompt = useCatalogDownloadPrompt();
  if (!prompt) return <ListSkeleton />;
  const { title, message, action, progressFraction } = prompt;
  return (
    <EmptyState
      artwork="fluorite"
      title={title}
      message={message}
      action={action}
      bottomPadding={bottomPadding}
    >
      {progressFraction !== undefined && (
        <View className="mt-3 w-56">
          <ProgressBar fraction={progressFraction} accessibilityLabel="Catalog download" />
        </View>
      )}
    </EmptyState>
  );
}

interface CatalogGateProps {
  children: (catalog: Catalog) => ReactElement;
  bottomPadding?: number;
}

/** Renders the body of a screen that needs the catalog, or its loading or download state until it is there. */
export function CatalogGate({ children, bottomPadding }: CatalogGateProps): ReactElement {
  const catalog = useCatalog();
  return catalog ? children(catalog) : <MissingCatalogState bottomPadding={bottomPadding} />;
}
