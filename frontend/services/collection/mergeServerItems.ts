import type { CollectionItemPayload } from '@lapidex/domain';
import type { LocalCollection } from './localCollection';
import { getPhotoPath, type ItemPhoto, type LocalItem } from './localItem';

/** The server's version wins a tie, as it does on the server. A tie is usually this phone's own upload. */
function hasLaterEdit(localItem: LocalItem, serverItem: CollectionItemPayload): boolean {
  return (
    localItem.syncState !== 'synced' && Date.parse(localItem.updatedAt) > Date.parse(serverItem.updatedAt)
  );
}

/** Returns the stored photo that has `key`, or else one that awaits its download. */
function resolvePhoto(collection: LocalCollection, itemId: string, key: string): ItemPhoto {
  const storedPhoto = collection.findItem(itemId)?.photos.find((photo) => photo.key === key);
  return storedPhoto ?? { path: getPhotoPath(collection.userId, itemId, key), key, hasLocalFile: false };
}

function isAlreadyMerged(collection: LocalCollection, serverItem: CollectionItemPayload): boolean {
  const localItem = collection.findItem(serverItem.id);
  return localItem?.syncState === 'synced' && localItem.updatedAt === serverItem.updatedAt;
}

function mergeItem(collection: LocalCollection, serverItem: CollectionItemPayload): LocalItem {
  const localItem = collection.findItem(serverItem.id);
  const serverUpdatedAt = serverItem.updatedAt;
  if (localItem && hasLaterEdit(localItem, serverItem)) return { ...localItem, serverUpdatedAt };

  const { photoKeys, ...fields } = serverItem;
  // Identical photos have the same key, and are kept once.
  const photos = [...new Set(photoKeys)].map((key) => resolvePhoto(collection, serverItem.id, key));
  return { ...fields, photos, serverUpdatedAt, syncState: 'synced', rejection: null };
}

/** Applies last-write-wins to the items of a pulled page or of an upload's response. */
export function mergeServerItems(
  collection: LocalCollection,
  serverItems: readonly CollectionItemPayload[],
): Promise<void> {
  return collection.saveItems(() =>
    serverItems
      .filter((serverItem) => !isAlreadyMerged(collection, serverItem))
      .map((serverItem) => mergeItem(collection, serverItem)),
  );
}
