import { router } from 'expo-router';

/** The `itemId` of the route that adds an item. It also takes a `scanId` or a `stoneId` to start from. */
export const NEW_ITEM_ID = 'new';

export function openItem(itemId: string): void {
  router.navigate({ pathname: '/item/[itemId]', params: { itemId } });
}

export function openNewItem(): void {
  openItem(NEW_ITEM_ID);
}
