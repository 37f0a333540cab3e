import { collectionItemPayloadSchema, DEFAULT_CURRENCY, type CollectionItemPayload } from '@lapidex/domain';
import { z } from 'zod';

const fieldSchemas = collectionItemPayloadSchema.shape;
const dateTimeSchema = z.iso.datetime({ offset: true, local: true });

/** UTF-8 replaces a lone surrogate with U+FFFD, so the result is the text that PostgreSQL stores. */
function normalizeText(text: string | null | undefined): string {
  return Buffer.from(text ?? '').toString();
}

/** Keeps the date of a date-time as written, because converting it to UTC can change the day. */
function removeTimeOfDay(value: unknown): unknown {
  return dateTimeSchema.safeParse(value).data?.split('T')[0] ?? value;
}

/**
 * An item as a client sends it. An omitted field is empty, so an unknown field is refused: ignoring a misspelled
 * name would lose its value.
 */
export const itemRequestSchema = z
  .strictObject({
    id: fieldSchemas.id,
    updatedAt: fieldSchemas.updatedAt,
    deleted: fieldSchemas.deleted.default(false),
    stoneId: fieldSchemas.stoneId.default(null),
    customName: fieldSchemas.customName.nullish().transform(normalizeText),
    photoKeys: fieldSchemas.photoKeys.default([]),
    foundPlace: fieldSchemas.foundPlace.nullish().transform(normalizeText),
    foundDate: z.preprocess(removeTimeOfDay, fieldSchemas.foundDate).default(null),
    cost: fieldSchemas.cost.default(null),
    currency: fieldSchemas.currency.or(z.literal('')).nullish(),
    giftFrom: fieldSchemas.giftFrom.nullish().transform(normalizeText),
    notes: fieldSchemas.notes.nullish().transform(normalizeText),
    sourceScanId: fieldSchemas.sourceScanId.default(null),
    userId: z.unknown().optional(),
    syncState: z.unknown().optional(),
  })
  .refine(({ cost, currency }) => cost === null || currency, {
    path: ['currency'],
    error: 'Choose a currency for the cost.',
  })
  .transform(({ userId: _userId, syncState: _syncState, currency, ...fields }): CollectionItemPayload => ({
    ...fields,
    currency: currency || DEFAULT_CURRENCY,
  }));

export const batchRequestSchema = z.object({
  items: z
    .array(itemRequestSchema)
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, 'items has a repeated id.'),
});

const INVALID_SINCE_MESSAGE = 'since must be an ISO 8601 date, or a date-time with Z or a UTC offset.';

/** Outputs undefined for an omitted or empty `since`. */
export const sinceSchema = z
  .string(INVALID_SINCE_MESSAGE)
  // A query string decodes the unescaped `+` of a UTC offset as a space.
  .overwrite((since) => since.replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(z.union([z.iso.datetime({ offset: true }), z.iso.date(), z.literal('')], INVALID_SINCE_MESSAGE))
  .optional()
  .transform((since) => (since ? new Date(since) : undefined));
