import { z } from 'zod';

const TIERS = ['free', 'premium'] as const;
export type Tier = (typeof TIERS)[number];

const STORES = ['apple', 'google'] as const;
export type Store = (typeof STORES)[number];

/** The subscription products, which have the same ids in both stores. */
export const PRODUCT_IDS = {
  monthly: 'app.lapidex.premium.monthly',
  yearly: 'app.lapidex.premium.yearly',
} as const;

export const MAX_GUEST_INSTALLATIONS = 5;
const MAX_RECEIPT_LENGTH = 16_384;

/** The request of `POST /entitlement/verify`. `receipt` is Apple's signed transaction or Google's purchase token. */
export const verifyReceiptRequestSchema = z.object({
  store: z.enum(STORES),
  receipt: z
    .string()
    .max(MAX_RECEIPT_LENGTH)
    .regex(/^[\x21-\x7e]+$/, 'receipt must be printable ASCII without spaces.'),
});
export type VerifyReceiptRequest = z.infer<typeof verifyReceiptRequestSchema>;

/** The response of `POST /entitlement/verify`. `expiresAt` is null for the free tier. */
export const subscriptionStatusSchema = z.object({
  tier: z.enum(TIERS),
  expiresAt: z.iso.datetime().nullable(),
});
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

/** The free scans used in the UTC month that begins on `monthStart`. Premium scans are not counted. */
export const quotaUsageSchema = z.object({
  scansUsedThisMonth: z.int().nonnegative(),
  monthStart: z.iso.date(),
});
export type QuotaUsage = z.infer<typeof quotaUsageSchema>;

/** The response of `GET /entitlement`. */
export const entitlementSchema = subscriptionStatusSchema.extend(quotaUsageSchema.shape);
export type Entitlement = z.infer<typeof entitlementSchema>;
