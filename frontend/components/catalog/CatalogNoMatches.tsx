import { type CatalogStone, type SearchIndex, searchStones, suggestSpellings } from '@lapidex/domain';
import type { ReactElement } from 'react';
import { useTabBarClearance } from '@/components/navigation/useTabBarClearance';
import { formatCount } from '@/utils/format';
import { NoMatchesState, UNKNOWN_NAME_MESSAGE } from './NoMatchesState';

interface CatalogNoMatchesProps {
  searchIndex: SearchIndex;
  query: string;
  onSelect: (stone: CatalogStone) => void;
  onClearQuery: () => void;
  onClearFilters: () => void;
}

/** Says whether the filters or the query emptied the list. Its button always brings stones back. */
export function CatalogNoMatches({
  searchIndex,
  query,
  onSelect,
  onClearQuery,
  onClearFilters,
}: CatalogNoMatchesProps): ReactElement {
  const unfilteredCount = searchStones(searchIndex, { query }).length;
  const isUnknownName = unfilteredCount === 0;

  function clearCriteria(): void {
    onClearFilters();
    if (isUnknownName) onClearQuery();
  }

  return (
    <NoMatchesState
      message={
        isUnknownName
          ? UNKNOWN_NAME_MESSAGE
          : `Remove a filter, or clear them all to see ${formatCount(unfilteredCount, 'stone')}.`
      }
      suggestions={isUnknownName ? suggestSpellings(searchIndex, query) : []}
      onSelect={onSelect}
      action={{ label: 'Clear filters', onPress: clearCriteria }}
      bottomPadding={useTabBarClearance()}
    />
  );
}
