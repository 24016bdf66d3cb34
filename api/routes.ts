import * as v from 'valibot';
import {
  adSchema,
  appStoreNotificationSchema,
  confirmationSchema,
  deleteAccountSchema,
  entitlementSchema,
  openOrderSchema,
  orderSchema,
  resetCodeSchema,
  resetPasswordSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from './schemas';

export interface Route {
  method: 'GET' | 'POST';
  /** May hold `:id`, a UUID. */
  path: string;
  summary: string;
  /** Needs `Authorization: Bearer <session token>`. */
  signedIn?: true;
  body?: v.GenericSchema;
  reply: v.GenericSchema;
}

export type Reply<R extends Route> = v.InferOutput<R['reply']>;

const nothing = v.object({});

/** The JSON routes. The app's client, the server's handlers and the OpenAPI description all read this. */
export const routes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server reaches its database',
    reply: v.object({ status: v.literal('ok') }),
  },
  signUp: {
    method: 'POST',
    path: '/account/sign-up',
    summary: 'Create an account and sign in',
    body: signUpSchema,
    reply: sessionSchema,
  },
  signIn: {
    method: 'POST',
    path: '/account/sign-in',
    summary: 'Sign in',
    body: signInSchema,
    reply: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/account/sign-out',
    summary: 'Sign this device out',
    signedIn: true,
    reply: nothing,
  },
  sendResetCode: {
    method: 'POST',
    path: '/account/reset-code',
    summary: 'Email a reset code, if the address has an account',
    body: resetCodeSchema,
    reply: nothing,
  },
  resetPassword: {
    method: 'POST',
    path: '/account/reset-password',
    summary: 'Set a new password, end every session and sign in',
    body: resetPasswordSchema,
    reply: sessionSchema,
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/delete',
    summary: 'Delete the account and release its purchase',
    signedIn: true,
    body: deleteAccountSchema,
    reply: nothing,
  },
  openOrder: {
    method: 'POST',
    path: '/orders',
    summary: "Get the account's unpaid order, or a new one",
    signedIn: true,
    body: openOrderSchema,
    reply: orderSchema,
  },
  order: {
    method: 'GET',
    path: '/orders/:id',
    summary: "Read one of the account's orders",
    signedIn: true,
    reply: orderSchema,
  },
  confirmOrder: {
    method: 'POST',
    path: '/orders/:id/confirmation',
    summary: "Check a store's payment and grant Premium; safe to repeat",
    signedIn: true,
    body: confirmationSchema,
    reply: entitlementSchema,
  },
  entitlement: {
    method: 'GET',
    path: '/entitlement',
    summary: "Read the account's plan",
    signedIn: true,
    reply: entitlementSchema,
  },
  appStoreNotification: {
    method: 'POST',
    path: '/notifications/app-store',
    summary: 'Receive an App Store Server Notification, version 2',
    body: appStoreNotificationSchema,
    reply: nothing,
  },
  ads: {
    method: 'GET',
    path: '/ads',
    summary: 'List the banners',
    reply: v.object({ ads: v.array(adSchema) }),
  },
} as const satisfies Record<string, Route>;

export const AD_IMAGE_PATH = '/ads/:id/image';

export const pathWithId = (path: string, id: string) => path.replace(':id', encodeURIComponent(id));
