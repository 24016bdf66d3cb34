import type { Request } from '@playwright/test';

const ID = '[\\da-f-]{36}';
const API_PATHS = new RegExp(
  `^/api/(account/[a-z-]+|orders(/${ID}/confirmation)?|entitlement|dev/refund|ads(/${ID}/image)?)$`,
);
const API_FIELDS = ['email', 'password', 'code', 'store', 'proof'];

/** Whether a request leaves our site, or could carry anything but an account's or a payment's fields. */
export function isStray(request: Request, site: string): boolean {
  const { protocol, origin, pathname, search } = new URL(request.url());
  if (protocol === 'blob:' || protocol === 'data:') return false;
  if (origin !== site) return true;
  if (!pathname.startsWith('/api/')) return request.method() !== 'GET';

  const { authorization, cookie, referer } = request.headers();
  if (cookie || referer || (authorization && pathname.startsWith('/api/ads'))) return true;
  const fields = Object.keys(request.postDataJSON() ?? {});
  return !API_PATHS.test(pathname + search) || fields.some((name) => !API_FIELDS.includes(name));
}
