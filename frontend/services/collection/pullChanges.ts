import { type CollectionItemPayload, RETENTION_DAYS } from '@lapidex/domain';
import { subDays } from 'date-fns/subDays';
import type { LocalCollection } from './localCollection';
import { mergeServerItems } from './mergeServerItems';
import type { SyncContext } from './syncContext';

/** A synced item that the snapshot lacks was deleted, and its tombstone purged. An unsynced one is kept. */
function removeAbsentItems(
  collection: LocalCollection,
  snapshotItems: readonly CollectionItemPayload[],
): Promise<void> {
  const snapshotIds = new Set(snapshotItems.map(({ id }) => id));
  return collection.removeItems((item) => item.syncState === 'synced' && !snapshotIds.has(item.id));
}

function removeExpiredTombstones(collection: LocalCollection): Promise<void> {
  const cutoff = subDays(collection.clock.createTimestamp(null), RETENTION_DAYS);
  return collection.removeItems(
    (item) => item.deleted && item.syncState === 'synced' && new Date(item.updatedAt) < cutoff,
  );
}

/** Stores each page before its cursor, so an interrupted pull resumes without a gap. */
export async function pullChanges({ collection, api }: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await api.fetchChanges(collection.getCursor());
    await mergeServerItems(collection, page.items);
    if (page.isFullSnapshot) await removeAbsentItems(collection, page.items);
    await collection.saveCursor(page.cursor);
    hasMore = page.hasMore;
  }
  await removeExpiredTombstones(collection);
}
