import type { CatalogStone, SearchResult } from '@lapidex/domain';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { StoneRow } from './StoneRow';

interface StoneListProps extends Pick<
  FlashListProps<SearchResult>,
  'ListHeaderComponent' | 'refreshControl'
> {
  results: readonly SearchResult[];
  onSelect: (stone: CatalogStone) => void;
  bottomPadding: number;
}

/** A virtualized list of stones, which returns to its top when `results` changes. */
export function StoneList({ results, onSelect, bottomPadding, ...listProps }: StoneListProps): ReactElement {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ stone }) => stone.id}
      renderItem={({ item }) => (
        <StoneRow stone={item.stone} matchedAlias={item.matchedAlias} onSelect={onSelect} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      {...listProps}
    />
  );
}
