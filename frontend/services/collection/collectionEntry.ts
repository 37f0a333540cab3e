import { type CatalogStone, createItemListing, type ItemListing } from '@lapidex/domain';
import type { Catalog } from '../catalog/catalog';
import type { LocalItem } from './localItem';

/** An item, joined with its catalog stone. */
export interface CollectionEntry extends ItemListing {
  item: LocalItem;
  stone: CatalogStone | undefined;
}

const entriesByItem = new WeakMap<LocalItem, CollectionEntry>();

/** Memoized, so that a change to one item neither indexes nor renders the others again. */
export function getCollectionEntry(item: LocalItem, catalog: Catalog | null): CollectionEntry {
  const stone = item.stoneId === null ? undefined : catalog?.stonesById.get(item.stoneId);
  const cachedEntry = entriesByItem.get(item);
  if (cachedEntry && cachedEntry.stone === stone) return cachedEntry;
  const entry = { ...createItemListing(item, stone), item, stone };
  entriesByItem.set(item, entry);
  return entry;
}
