import { PREMIUM_PRODUCT_ID } from '@photo-organizer/api';
import * as v from 'valibot';
import { Refusal } from '../../Refusal';
import type { ServiceAccountKey } from '../../settings';
import { invalidPayment, refundedPayment } from '../refusals';
import type { Store } from '../Store';
import { createGoogleClient, GoogleError } from './createGoogleClient';

export const GOOGLE_PLAY_API = 'https://androidpublisher.googleapis.com';

const PURCHASED = 0;
const PENDING = 2;
const ACKNOWLEDGED = 1;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const millis = v.pipe(v.string(), v.toNumber(), v.toDate());

const purchaseSchema = v.object({
  purchaseState: v.number(),
  purchaseTimeMillis: millis,
  acknowledgementState: v.optional(v.number()),
  obfuscatedExternalProfileId: v.optional(v.string()),
});

const voidedPageSchema = v.object({
  voidedPurchases: v.optional(
    v.array(v.object({ purchaseToken: v.string(), purchaseTimeMillis: millis, voidedTimeMillis: millis })),
    [],
  ),
  tokenPagination: v.optional(v.object({ nextPageToken: v.optional(v.string()) })),
});

function refuse(cause: unknown): never {
  if (cause instanceof GoogleError && UNKNOWN_TOKEN_STATUSES.includes(cause.status))
    throw invalidPayment(cause);
  throw new Refusal('unavailable', "Google Play didn't answer. Try again.", { cause });
}

export function createGooglePlay(apiUrl: string, packageName: string, key: ServiceAccountKey): Store {
  const call = createGoogleClient(key);
  const purchases = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  return {
    name: 'google-play',

    async verify(token) {
      // It becomes a segment of the path, where ".." would survive escaping.
      if (!/^[\w-][\w.-]*$/.test(token)) throw invalidPayment();
      const url = `${purchases}/products/${PREMIUM_PRODUCT_ID}/tokens/${token}`;
      const purchase = await call(url).then(v.parser(purchaseSchema)).catch(refuse);
      if (purchase.purchaseState === PENDING)
        throw new Refusal('payment_pending', 'The payment is still pending. Premium starts when it clears.');
      if (purchase.purchaseState !== PURCHASED) throw refundedPayment();
      return {
        // A redeemed code has a token but no order number of Google's.
        transactionId: token,
        purchasedAt: purchase.purchaseTimeMillis,
        orderId: purchase.obfuscatedExternalProfileId,
        async acknowledge() {
          if (purchase.acknowledgementState !== ACKNOWLEDGED) await call(`${url}:acknowledge`, {});
        },
      };
    },

    // With no start time, the list covers the last 30 days, which is all that Google keeps.
    async *recentRefunds() {
      let pageToken: string | undefined;
      do {
        const query = pageToken ? `?token=${encodeURIComponent(pageToken)}` : '';
        const page = v.parse(voidedPageSchema, await call(`${purchases}/voidedpurchases${query}`));
        yield* page.voidedPurchases.map((voided) => ({
          transactionId: voided.purchaseToken,
          purchasedAt: voided.purchaseTimeMillis,
          refunded: true,
          reportedAt: voided.voidedTimeMillis,
        }));
        pageToken = page.tokenPagination?.nextPageToken;
      } while (pageToken);
    },
  };
}
