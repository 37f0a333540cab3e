import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { verifyAppleSignedData } from './appleSignedData.ts';
import {
  assertReceipt,
  isKnownProduct,
  type PurchasePolicy,
  type ReceiptVerifier,
  type VerifiedPurchase,
} from './receiptVerifier.ts';

/** The fields of Apple's `JWSTransactionDecodedPayload` that the backend uses. Dates are in milliseconds. */
const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().optional(),
});

/** The fields of Apple's `responseBodyV2DecodedPayload` that the backend uses. */
const notificationSchema = z.object({ data: z.object({ signedTransactionInfo: z.string() }) });

/** Verifies StoreKit 2 transactions and App Store Server Notifications offline. `rootCertificate` is PEM or DER. */
export function createAppleReceiptVerifier(policy: PurchasePolicy, rootCertificate: Buffer): ReceiptVerifier {
  const root = new X509Certificate(rootCertificate);
  const acceptedEnvironments = policy.acceptsSandbox ? ['Production', 'Sandbox'] : ['Production'];

  async function verifyReceipt(receipt: string): Promise<VerifiedPurchase> {
    const transaction = transactionSchema.safeParse(await verifyAppleSignedData(receipt, root)).data;
    assertReceipt(transaction, 'it is not a subscription transaction');
    const { bundleId, environment, productId } = transaction;
    assertReceipt(bundleId === policy.applicationId, `bundleId "${bundleId}" is not this app's`);
    assertReceipt(acceptedEnvironments.includes(environment), `environment "${environment}" is not accepted`);
    assertReceipt(isKnownProduct(productId), `productId "${productId}" is unknown`);

    const grantsAccess = transaction.revocationDate === undefined && !transaction.isUpgraded;
    return {
      subscriptionId: transaction.originalTransactionId,
      transaction: {
        id: transaction.transactionId,
        expiresAt: grantsAccess ? transaction.expiresDate : null,
        signedAt: transaction.signedDate,
      },
    };
  }

  async function verifyNotification(signedPayload: string): Promise<VerifiedPurchase | null> {
    const notification = notificationSchema.safeParse(await verifyAppleSignedData(signedPayload, root)).data;
    return notification ? verifyReceipt(notification.data.signedTransactionInfo) : null;
  }

  return { verifyReceipt, verifyNotification };
}
