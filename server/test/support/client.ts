import { pathWithId, routes } from '@photo-organizer/api';
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import * as v from 'valibot';

export const PASSWORD = 'correct horse';

/** Calls a server over HTTP, and holds each success to the schema that the app reads it with. */
export function clientOf(url) {
  async function call(route, { token, id = '', body, from = `10.${randomBytes(3).join('.')}` } = {}) {
    const response = await fetch(url + pathWithId(route.path, id), {
      method: route.method,
      headers: { 'X-Forwarded-For': from, ...(token && { Authorization: `Bearer ${token}` }) },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const reply = await response.json();
    if (response.ok) assert.deepEqual(v.parse(route.reply, reply), reply);
    return { status: response.status, headers: response.headers, body: reply };
  }

  async function signUp(email = `${randomUUID()}@example.com`) {
    const { body: session, status } = await call(routes.signUp, { body: { email, password: PASSWORD } });
    assert.equal(status, 200);
    const { token } = session;
    const openOrder = async () =>
      (await call(routes.openOrder, { token, body: { store: 'app-store' } })).body.orderId;
    return {
      ...session,
      openOrder,
      confirm: async (body, id) => call(routes.confirmOrder, { token, body, id: id ?? (await openOrder()) }),
      plan: async () => (await call(routes.entitlement, { token })).body.plan,
      remove: (password = PASSWORD) => call(routes.deleteAccount, { token, body: { password } }),
    };
  }

  return { url, call, signUp };
}

export const assertRefused = (reply, status, code) =>
  assert.deepEqual([reply.status, reply.body.code], [status, code]);
