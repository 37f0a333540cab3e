import { type CollectionOrder, sortListings } from '@lapidex/domain';
import { useMemo } from 'react';
import { useAppStore } from '@/hooks/useApplication';
import { useCatalog } from '@/hooks/useCatalog';
import { type CollectionEntry, getCollectionEntry } from '@/services/collection/collectionEntry';
import { selectLiveItems } from '@/store/collectionStore';

export function useCollectionEntries(order: CollectionOrder): CollectionEntry[] {
  const items = useAppStore('collection', (state) => state.items);
  const catalog = useCatalog();
  return useMemo(() => {
    const entries = selectLiveItems({ items }).map((item) => getCollectionEntry(item, catalog));
    return sortListings(entries, order);
  }, [items, catalog, order]);
}
