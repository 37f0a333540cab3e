import { z } from 'zod';
import { createAccessTokenProvider, GOOGLE_TIMEOUT_MS, type ServiceAccount } from './googleServiceAccount.ts';
import { assertReceipt } from './receiptVerifier.ts';

/** Google's statuses for a token that is malformed, unknown or long expired. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** Excludes the path segments `.` and `..`, which URL encoding leaves unchanged. */
const DOT_SEGMENT = /^\.+$/;

/** The fields of Google's `SubscriptionPurchaseV2` that the backend uses. */
const playSubscriptionSchema = z.object({
  subscriptionState: z.string().default('SUBSCRIPTION_STATE_UNSPECIFIED'),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).nullish(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.iso.datetime().optional() })),
});
export type PlaySubscription = z.infer<typeof playSubscriptionSchema>;

interface GooglePlayClient {
  getSubscription(purchaseToken: string): Promise<PlaySubscription>;
  acknowledgeSubscription(productId: string, purchaseToken: string): Promise<void>;
}

/** Error messages omit the URL, because it holds the purchase token. */
export function createGooglePlayClient(
  apiUrl: string,
  packageName: string,
  account: ServiceAccount,
): GooglePlayClient {
  const getAccessToken = createAccessTokenProvider(account);

  async function sendRequest(path: string, options: RequestInit = {}): Promise<Response> {
    return fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      ...options,
      headers: { Authorization: `Bearer ${await getAccessToken()}`, 'Content-Type': 'application/json' },
      signal: AbortSignal.timeout(GOOGLE_TIMEOUT_MS),
    });
  }

  return {
    async getSubscription(purchaseToken) {
      assertReceipt(!DOT_SEGMENT.test(purchaseToken), 'it is not a purchase token');
      const response = await sendRequest(`subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`);
      assertReceipt(
        !INVALID_TOKEN_STATUSES.includes(response.status),
        'Google Play does not recognize the purchase token',
      );
      if (!response.ok) throw new Error(`purchases.subscriptionsv2.get returned status ${response.status}.`);
      return playSubscriptionSchema.parse(await response.json());
    },

    async acknowledgeSubscription(productId, purchaseToken) {
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
      const response = await sendRequest(path, { method: 'POST', body: '{}' });
      if (!response.ok) {
        throw new Error(`purchases.subscriptions.acknowledge returned status ${response.status}.`);
      }
    },
  };
}
