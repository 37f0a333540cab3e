import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CatalogGate } from '@/components/catalogDownload/CatalogGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

/** The screen of a route whose stone is unavailable: the catalog is not installed, or does not have it. */
export function StoneNotFound({ title }: { title: string }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <CatalogGate>
        {() => (
          <EmptyState
            artwork="basalt"
            title="Stone not found"
            message="It isn't in the catalog on this phone. It may be listed under another name."
            action={{ label: 'Browse the catalog', onPress: () => router.dismissTo('/catalog') }}
          />
        )}
      </CatalogGate>
    </Screen>
  );
}
