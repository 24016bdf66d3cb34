import { pathWithId, refusalSchema, type Reply, type Route } from '@photo-organizer/api';
import * as v from 'valibot';
import { UserError } from '../../domain/errors';
import { RefusedPaymentError } from '../../domain/RefusedPaymentError';

const TIMEOUT_MS = 20_000;
const PAYMENT_VERDICTS = ['payment_invalid', 'payment_refunded', 'purchase_taken'];

// 10.0.2.2 is the computer, as Android's emulator sees it.
const LOCAL_HOSTS = ['localhost', '127.0.0.1', '[::1]', '10.0.2.2'];

function isSafe(address: string): boolean {
  // A path such as /api is on the site that served the app.
  if (/^\/\w/.test(address)) return true;
  if (!URL.canParse(address)) return false;
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && LOCAL_HOSTS.includes(hostname));
}

function whyUnavailable(address: string): string | null {
  if (!address) return 'Accounts are unavailable: this build has no server.';
  return isSafe(address) ? null : "Accounts are unavailable: this build's server address is not https.";
}

async function exchange(url: string, request: RequestInit) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...request, credentials: 'omit', signal });
    return { ok: response.ok, text: await response.text() };
  } catch (cause) {
    const message = signal.aborted
      ? 'The server is taking too long. Try again.'
      : "Couldn't reach the server. Check your connection and try again.";
    throw new UserError(message, { cause });
  }
}

const read = <Output>(schema: v.GenericSchema<unknown, Output>, text: string) =>
  v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);

interface Call<R extends Route> {
  token?: string;
  id?: string;
  body?: R extends { body: infer Body extends v.GenericSchema } ? v.InferInput<Body> : never;
}

/** Calls our server's routes. `onSignedOut` is given each token that the server no longer takes. */
export function createClient(address: string, onSignedOut: (token?: string) => Promise<void>) {
  const baseUrl = address.trim().replace(/\/+$/, '');
  const unavailable = whyUnavailable(baseUrl);
  const urlOf = (path: string, id = '') => baseUrl + pathWithId(path, id);

  async function call<R extends Route>(route: R, { token, id, body }: Call<R> = {}): Promise<Reply<R>> {
    if (unavailable) throw new UserError(unavailable);
    const { ok, text } = await exchange(urlOf(route.path, id), {
      method: route.method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(route.body && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });

    const reply = read(route.reply, text);
    if (ok && reply.success) return reply.output;
    const refusal = read(refusalSchema, text);
    // Such as a captive portal's page, or a proxy's.
    if (!refusal.success) throw new UserError("The server's answer couldn't be read. Try again.");
    const { code, message } = refusal.output;
    if (code === 'signed_out') await onSignedOut(token);
    throw PAYMENT_VERDICTS.includes(code) ? new RefusedPaymentError(message) : new UserError(message);
  }

  return { call, urlOf, unavailable };
}

export type Client = ReturnType<typeof createClient>;
