import { SignJWT } from 'jose';
import * as v from 'valibot';
import type { ServiceAccountKey } from '../../settings';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 6000;
const RENEW_EARLY_SEC = 60;

const grantSchema = v.object({ access_token: v.string(), expires_in: v.number() });

/** Names no address, since a purchase's holds its token. */
export class GoogleError extends Error {
  constructor(readonly status: number) {
    super(`Google answered ${status}`);
  }
}

async function request(url: string, init: RequestInit): Promise<unknown> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const text = await response.text();
  if (!response.ok) throw new GoogleError(response.status);
  return text ? JSON.parse(text) : null;
}

async function signIn(key: ServiceAccountKey) {
  const now = Math.floor(Date.now() / 1000);
  const claims = { iss: key.client_email, aud: key.token_uri, scope: SCOPE, iat: now, exp: now + 3600 };
  const assertion = await new SignJWT(claims)
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .sign(key.private_key);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const reply = await request(key.token_uri, { method: 'POST', body }).catch((cause: unknown) => {
    throw new Error('The service account could not sign in', { cause });
  });
  const grant = v.parse(grantSchema, reply);
  return { token: grant.access_token, renewAt: (now + grant.expires_in - RENEW_EARLY_SEC) * 1000 };
}

/** Calls Google Play's developer API as a service account. */
export function createGoogleClient(key: ServiceAccountKey) {
  let access = { token: '', renewAt: 0 };

  return async (url: string, body?: object) => {
    if (Date.now() >= access.renewAt) access = await signIn(key);
    return request(url, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${access.token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
  };
}
