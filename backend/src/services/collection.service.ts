import { MAX_CLOCK_SKEW_MS, type CollectionItemPayload, type CollectionPage } from '@lapidex/domain';
import { max as getLatestDate } from 'date-fns/max';
import type { Dependencies } from '../dependencies.ts';
import type { CollectionModel, CollectionRecord, ItemRecord } from '../models/collection.model.ts';
import type { MediaModel } from '../models/media.model.ts';
import { ApiError } from '../utils/apiError.ts';
import { convertToPayload, convertToRecord } from './itemRecords.ts';

const EPOCH = new Date(0);

async function loadCollection(collections: CollectionModel, userId: string): Promise<CollectionRecord> {
  const collection = await collections.findCollection(userId);
  return collection ?? { userId, itemCount: 0, lastSyncedAt: EPOCH, purgedThrough: null };
}

function assertNotInFuture(updatedAt: string, now: Date): void {
  if (Date.parse(updatedAt) > now.getTime() + MAX_CLOCK_SKEW_MS) {
    const message = `updatedAt ${updatedAt} is later than the server time ${now.toISOString()}.`;
    throw new ApiError('future_timestamp', message, { field: 'updatedAt' });
  }
}

/** Marks the previous version's photos too, so that the retention period of a detached photo starts now. */
async function attachPhotos(
  media: MediaModel,
  item: ItemRecord,
  previousKeys: readonly string[],
): Promise<void> {
  const ownedKeys = await media.markUsed(item.userId, [...item.photoKeys, ...previousKeys], item.syncedAt);
  const unknownKeys = item.photoKeys.filter((key) => !ownedKeys.includes(key));
  if (unknownKeys.length > 0) {
    throw new ApiError('unknown_photo_key', 'photoKeys has keys that this account does not own.', {
      field: 'photoKeys',
      photoKeys: unknownKeys,
    });
  }
}

function countLiveItem(item: ItemRecord | undefined): number {
  return item && !item.deleted ? 1 : 0;
}

/** Stores `payload` when its `updatedAt` is later than the stored version's, and returns the winning version. */
export function putItem(
  { database, limits, getCurrentTime }: Dependencies,
  userId: string,
  payload: CollectionItemPayload,
): Promise<CollectionItemPayload> {
  // The lock makes commits follow the order of `syncedAt`, so a cursor never skips a write.
  return database.runExclusive([userId], async ({ collections, media }) => {
    const now = getCurrentTime();
    assertNotInFuture(payload.updatedAt, now);
    const storedItem = await collections.findItem(userId, payload.id);
    if (storedItem && storedItem.updatedAt >= new Date(payload.updatedAt))
      return convertToPayload(storedItem);

    const collection = await loadCollection(collections, userId);
    const syncedAt = getLatestDate([now, collection.lastSyncedAt.getTime() + 1]);
    const item = convertToRecord(payload, userId, syncedAt);
    const itemCount = collection.itemCount + countLiveItem(item) - countLiveItem(storedItem);
    if (itemCount > limits.collectionItemsPerUser) {
      throw new ApiError('storage_limit_exceeded', 'Your collection is full. Delete a stone to add another.');
    }

    await attachPhotos(media, item, storedItem?.photoKeys ?? []);
    await collections.saveItem(item);
    await collections.saveCollection({ ...collection, itemCount, lastSyncedAt: syncedAt });
    return convertToPayload(item);
  });
}

/** Returns the page after `since`, or the whole collection when a tombstone after `since` has been purged. */
export function listChanges(
  { database, limits }: Dependencies,
  userId: string,
  since: Date = EPOCH,
): Promise<CollectionPage> {
  return database.runExclusive([userId], async ({ collections }) => {
    const { lastSyncedAt, purgedThrough } = await loadCollection(collections, userId);
    const isFullSnapshot = purgedThrough !== null && since < purgedThrough;
    if (isFullSnapshot) {
      const allItems = await collections.listItemsSyncedAfter(userId, EPOCH, null);
      return {
        items: allItems.map(convertToPayload),
        cursor: lastSyncedAt.toISOString(),
        hasMore: false,
        isFullSnapshot,
      };
    }

    const pageSize = limits.collectionPageSize;
    const items = await collections.listItemsSyncedAfter(userId, since, pageSize + 1);
    const hasMore = items.length > pageSize;
    const cursor = hasMore ? items[pageSize - 1].syncedAt : lastSyncedAt;
    return {
      items: items.slice(0, pageSize).map(convertToPayload),
      cursor: cursor.toISOString(),
      hasMore,
      isFullSnapshot,
    };
  });
}

export async function purgeTombstones({ database }: Dependencies, cutoff: Date): Promise<void> {
  for (const userId of await database.models.collections.listUserIdsWithTombstonesBefore(cutoff)) {
    await database.runExclusive([userId], async ({ collections }) => {
      const purgedTimes = await collections.deleteTombstonesBefore(userId, cutoff);
      if (purgedTimes.length === 0) return;
      const collection = await loadCollection(collections, userId);
      await collections.saveCollection({ ...collection, purgedThrough: getLatestDate(purgedTimes) });
    });
  }
}
