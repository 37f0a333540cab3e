export {
  FILTER_FIELDS,
  type FilterField,
  getSelectedValues,
  setHardnessFilter,
  type StoneFilters,
  toggleFilterValue,
} from './filters.ts';
export { createSearchIndex, type SearchIndex, type StoneOrder } from './searchIndex.ts';
export { type SearchCriteria, type SearchResult, searchStones } from './searchStones.ts';
export * from './suggestSpellings.ts';
