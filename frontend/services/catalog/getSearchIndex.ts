import { createSearchIndex, type SearchIndex } from '@lapidex/domain';
import type { Catalog } from './catalog';

const searchIndexes = new WeakMap<Catalog, SearchIndex>();

/** Builds the index of `catalog` on the first call, so that it does not delay the launch. */
export function getSearchIndex(catalog: Catalog): SearchIndex {
  const searchIndex = searchIndexes.get(catalog) ?? createSearchIndex(catalog.stones);
  searchIndexes.set(catalog, searchIndex);
  return searchIndex;
}
