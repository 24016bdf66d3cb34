import type { Route } from '@photo-organizer/api';
import * as v from 'valibot';

/** What the development app and server call their pretend store. The production server has no such store. */
export const STAND_IN_STORE = 'stand-in';

export const refundRoute = {
  method: 'POST',
  path: '/dev/refund',
  summary: "Refund the account's stand-in purchases",
  signedIn: true,
  reply: v.object({ refunded: v.number() }),
} as const satisfies Route;
