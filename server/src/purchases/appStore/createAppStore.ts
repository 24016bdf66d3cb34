import { PREMIUM_PRODUCT_ID } from '@photo-organizer/api';
import type { X509Certificate } from 'node:crypto';
import * as v from 'valibot';
import { invalidPayment } from '../refusals';
import type { Store } from '../Store';
import { readSigned } from './readSigned';

const transactionSchema = v.object({
  bundleId: v.string(),
  productId: v.string(),
  // App Review buys in Sandbox, from the released build and against the real server.
  environment: v.picklist(['Production', 'Sandbox']),
  originalTransactionId: v.string(),
  originalPurchaseDate: v.number(),
  signedDate: v.number(),
  appAccountToken: v.optional(v.string()),
  revocationDate: v.optional(v.number()),
});

type Transaction = v.InferOutput<typeof transactionSchema>;

const notificationSchema = v.object({
  notificationType: v.string(),
  signedDate: v.number(),
  data: v.optional(v.object({ signedTransactionInfo: v.optional(v.string()) })),
});

/** REVOKE is the end of Family Sharing. */
const REFUNDED_AFTER: Record<string, boolean> = { REFUND: true, REVOKE: true, REFUND_REVERSED: false };

const purchaseOf = (transaction: Transaction) => ({
  transactionId: `${transaction.environment} ${transaction.originalTransactionId}`,
  purchasedAt: new Date(transaction.originalPurchaseDate),
});

/** Checks what the App Store signs. It makes no request. */
export function createAppStore(bundleId: string, root: X509Certificate): Store {
  const read = <Schema extends v.GenericSchema>(schema: Schema, jws: string) =>
    readSigned(jws, root)
      .then((payload) => v.parse(schema, payload))
      .catch((cause: unknown) => {
        throw invalidPayment(cause);
      });

  const isPremium = (transaction: Transaction) =>
    transaction.bundleId === bundleId && transaction.productId === PREMIUM_PRODUCT_ID;

  return {
    name: 'app-store',

    async verify(proof) {
      const transaction = await read(transactionSchema, proof);
      if (!isPremium(transaction)) throw invalidPayment(new Error('It is for another app or product'));
      const purchase = purchaseOf(transaction);
      const refunded = transaction.revocationDate !== undefined;
      // This makes up for a refund's reversal whose notification never arrived.
      const report = { ...purchase, refunded, reportedAt: new Date(transaction.signedDate) };
      return { ...purchase, orderId: transaction.appAccountToken, report };
    },

    async readNotification(signed) {
      const { notificationType, signedDate, data } = await read(notificationSchema, signed);
      const refunded = REFUNDED_AFTER[notificationType];
      if (refunded === undefined || !data?.signedTransactionInfo) return null;
      const transaction = await read(transactionSchema, data.signedTransactionInfo);
      if (!isPremium(transaction)) return null;
      return { ...purchaseOf(transaction), refunded, reportedAt: new Date(signedDate) };
    },
  };
}
