import { z } from 'zod';
import { collectionItemPayloadSchema } from './collectionItem.ts';

/** Limits per account. Tombstones do not count as items. */
export const MAX_COLLECTION_ITEMS = 20_000;
export const MAX_MEDIA_BYTES_PER_USER = 5 * 1024 ** 3;

/** The server keeps tombstones and unreferenced photos for this long. */
export const RETENTION_DAYS = 30;

/** The server refuses an `updatedAt` that is further ahead of its clock than this. */
export const MAX_CLOCK_SKEW_MS = 5000;

/** The query of `GET /collection`. `since` is the `cursor` of the previous response. */
export const collectionQuerySchema = z.object({ since: z.iso.datetime({ offset: true }).optional() });

/** The response of `GET /collection`. */
export const collectionPageSchema = z.object({
  items: z.array(collectionItemPayloadSchema),
  cursor: z.iso.datetime(),
  hasMore: z.boolean(),
  /** When true, `items` is the whole collection, and the phone drops the synced items that are absent. */
  isFullSnapshot: z.boolean(),
});
export type CollectionPage = z.infer<typeof collectionPageSchema>;

/** The request and the response of `POST /collection/batch`. */
export const collectionBatchSchema = z.object({
  items: z
    .array(collectionItemPayloadSchema)
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, 'items has a repeated id.'),
});

/** The response of `POST /media`. The same user's repeated upload of a photo returns the same key. */
export const mediaResponseSchema = z.object({ key: z.string() });
export type MediaResponse = z.infer<typeof mediaResponseSchema>;
