import { capitalizeText } from '../capitalizeText.ts';
import type { CatalogStone } from '../catalog/catalogStone.ts';
import { foldText } from '../catalog/slug.ts';
import type { CollectionItemFields } from './collectionItem.ts';

export type CollectionOrder = 'date' | 'name';

/** The texts by which an item is shown, sorted and searched. */
export interface ItemListing {
  title: string;
  nameKey: string;
  dateKey: string;
  searchText: string;
}

/** Numbers are padded to this width, so that "Pebble 2" sorts before "Pebble 10". */
const NUMBER_KEY_WIDTH = 10;

/** Derives the name from `stoneId` when `stone` is undefined, as on a new phone without the catalog. */
export function getStoneName(stoneId: string | null, stone: CatalogStone | undefined): string | null {
  if (stoneId === null) return null;
  return stone?.name ?? capitalizeText(stoneId.replaceAll('-', ' '));
}

export function createItemListing(
  item: CollectionItemFields & { updatedAt: string },
  stone: CatalogStone | undefined,
): ItemListing {
  const stoneName = getStoneName(item.stoneId, stone);
  const title = item.customName.trim() || stoneName || 'Unnamed stone';
  const names = [title, stoneName, ...(stone?.aliases ?? [])];
  return {
    title,
    nameKey: foldText(title).replace(/\d+/g, (digits) => digits.padStart(NUMBER_KEY_WIDTH, '0')),
    // Both values start with YYYY-MM-DD, so an item without a found date sorts by its last edit.
    dateKey: `${item.foundDate ?? item.updatedAt} ${item.updatedAt}`,
    searchText: foldText([...names, item.foundPlace, item.giftFrom, item.notes].join(' ')),
  };
}

function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Sorts from A to Z, or newest first. */
export function sortListings<Listing extends ItemListing>(
  listings: readonly Listing[],
  order: CollectionOrder,
): Listing[] {
  return [...listings].sort((first, second) => {
    const nameOrder = order === 'name' ? compareKeys(first.nameKey, second.nameKey) : 0;
    return nameOrder || compareKeys(second.dateKey, first.dateKey);
  });
}

/** Returns the listings that contain every word of `query`, regardless of case and accents. */
export function searchListings<Listing extends ItemListing>(
  listings: readonly Listing[],
  query: string,
): Listing[] {
  const words = foldText(query).split(/\s+/);
  return listings.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
