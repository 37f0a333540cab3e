import { z } from 'zod';
import { collectionItemPayloadSchema } from './collectionItem.ts';

/** Limits per account. Tombstones do not count as items. */
export const MAX_COLLECTION_ITEMS = 20_000;
export const MAX_MEDIA_BYTES_PER_USER = 5 * 1024 ** 3;

/** The server keeps tombstones and unreferenced photos for this long. */
export const RETENTION_DAYS = 30;

/** The server refuses an `updatedAt` that is further ahead of its clock than this. */
export const MAX_CLOCK_SKEW_MS = 5000;

/** The response of `GET /collection`. `cursor` is the `since` of the next request. */
export const collectionPageSchema = z.object({
  items: z.array(collectionItemPayloadSchema),
  cursor: z.iso.datetime(),
  hasMore: z.boolean(),
  /** When true, `items` is the whole collection, and the phone drops the synced items that are absent. */
  isFullSnapshot: z.boolean(),
});
export type CollectionPage = z.infer<typeof collectionPageSchema>;

/** The request and the response of `POST /collection/batch`. */
export const collectionBatchSchema = z.object({ items: z.array(collectionItemPayloadSchema) });

/** The response of `POST /media`. The same user's repeated upload of a photo returns the same key. */
export const mediaResponseSchema = z.object({ key: z.string() });
