import type { CollectionItemPayload, ErrorCode } from '@lapidex/domain';
import { forEachConcurrently } from './forEachConcurrently';
import type { LocalItem } from './localItem';
import { mergeServerItems } from './mergeServerItems';
import { isItemRejection, recordRejection } from './rejections';
import type { ServerClock } from './serverClock';
import type { SyncContext } from './syncContext';
import { findPhotoToUpload, uploadItemPhotos } from './transferPhotos';

const ITEM_CONCURRENCY = 4;
/** Photos share a weak connection's bandwidth, and each has to finish within the request timeout. */
const PHOTO_UPLOAD_CONCURRENCY = 2;

function convertToPayload(item: LocalItem): CollectionItemPayload {
  const { photos, syncState, serverUpdatedAt, rejection, ...fields } = item;
  return { ...fields, photoKeys: photos.flatMap(({ key }) => key ?? []) };
}

function restampItem(item: LocalItem, clock: ServerClock): LocalItem {
  return { ...item, updatedAt: clock.createTimestamp(item.serverUpdatedAt) };
}

function clearPhotoKeys(item: LocalItem, unknownKeys: readonly (string | null)[] = []): LocalItem {
  const photos = item.photos.map((photo) =>
    unknownKeys.includes(photo.key) ? { ...photo, key: null } : photo,
  );
  return { ...item, photos };
}

async function sendItem(context: SyncContext, itemId: string): Promise<void> {
  const item = await uploadItemPhotos(context, itemId);
  if (item) await mergeServerItems(context.collection, [await context.api.putItem(convertToPayload(item))]);
}

/** Sends the item, and repairs and resends it once for each repairable error code not in `repairedCodes`. */
async function pushItem(
  context: SyncContext,
  itemId: string,
  repairedCodes: readonly ErrorCode[] = [],
): Promise<void> {
  const { updateItem, clock } = context.collection;
  try {
    await sendItem(context, itemId);
  } catch (error) {
    if (!isItemRejection(error)) throw error;
    const { code, photoKeys } = error.details ?? {};
    const isRepairable = code === 'future_timestamp' || code === 'unknown_photo_key';
    if (!isRepairable || repairedCodes.includes(code)) {
      return updateItem(itemId, (item) => recordRejection(item, error));
    }
    // The repair is stored before it is sent, so a retry after a lost response repeats the same updatedAt.
    await updateItem(itemId, (item) =>
      code === 'future_timestamp' ? restampItem(item, clock) : clearPhotoKeys(item, photoKeys),
    );
    await pushItem(context, itemId, [...repairedCodes, code]);
  }
}

/** Sends the pending items, those with new photos last. Rejects on an outage, but not on an item's rejection. */
export async function pushChanges(context: SyncContext): Promise<void> {
  const pendingItems = context.collection.listItems().filter(({ syncState }) => syncState === 'pending');
  const itemsWithoutUploads = pendingItems.filter((item) => !findPhotoToUpload(item));
  const itemsWithUploads = pendingItems.filter(findPhotoToUpload);
  await forEachConcurrently(itemsWithoutUploads, ITEM_CONCURRENCY, ({ id }) => pushItem(context, id));
  await forEachConcurrently(itemsWithUploads, PHOTO_UPLOAD_CONCURRENCY, ({ id }) => pushItem(context, id));
}
