import { stoneIdSchema, DEFAULT_CURRENCY } from '@lapidex/domain';
import { NEW_ITEM_ID } from '@/components/collection/itemRoutes';
import { createEmptyDraft, type ItemDraft, type LocalItem } from '@/services/collection/localItem';
import { getScanStoneId } from '@/services/scan/scan';
import type { Application } from '@/store/application';
import { selectLiveItems, selectScanItem } from '@/store/collectionStore';
import { selectAccessibleScan } from '@/store/historyStore';
import { selectUserId } from '@/store/sessionStore';

export type ItemRouteParams = { itemId: string; scanId?: string; stoneId?: string };

function findLastUsedCurrency(items: readonly LocalItem[]): string | undefined {
  const itemsWithCost = items.filter(({ cost }) => cost !== null);
  if (itemsWithCost.length === 0) return undefined;
  return itemsWithCost.reduce((latest, item) => (item.updatedAt > latest.updatedAt ? item : latest)).currency;
}

/** Returns undefined when no item has `itemId`. A scan that is already in the collection yields its item. */
export function createInitialDraft(
  { services, stores }: Application,
  { itemId, scanId, stoneId }: ItemRouteParams,
): ItemDraft | undefined {
  const items = selectLiveItems(stores.collection.getState());
  if (itemId !== NEW_ITEM_ID) return items.find(({ id }) => id === itemId);

  const currency = findLastUsedCurrency(items) ?? services.getLocalCurrency() ?? DEFAULT_CURRENCY;
  const emptyDraft = createEmptyDraft(services.createUuid(), currency);
  const userId = selectUserId(stores.session.getState());
  const scan = scanId && selectAccessibleScan(stores.history.getState(), scanId, userId);
  if (!scan) return { ...emptyDraft, stoneId: stoneIdSchema.safeParse(stoneId).data ?? null };

  const existingItem = selectScanItem(stores.collection.getState(), scan.id);
  if (existingItem) return existingItem;
  return {
    ...emptyDraft,
    stoneId: getScanStoneId(scan),
    sourceScanId: scan.id,
    photos: scan.photoPaths.map((path) => ({ sourceUri: services.files.getUri(path) })),
  };
}
