import { router } from 'expo-router';

/** The `itemId` of the route that adds an item. */
export const NEW_ITEM_ID = 'new';

export function openItem(itemId: string): void {
  router.navigate({ pathname: '/item/[itemId]', params: { itemId } });
}

/** `source` is the scan or the catalog stone that prefills the editor. */
export function openNewItem(source?: { scanId: string } | { stoneId: string }): void {
  router.navigate({ pathname: '/item/[itemId]', params: { itemId: NEW_ITEM_ID, ...source } });
}
