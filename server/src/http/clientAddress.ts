import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

/** Each proxy of ours appends its caller to `X-Forwarded-For`. What comes before those is the client's own claim. */
export function clientAddress(context: Context, trustedProxies: number): string {
  const forwarded = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const hops = [...forwarded, getConnInfo(context).remote.address];
  const address = hops[Math.max(0, hops.length - 1 - trustedProxies)]?.trim() ?? '';
  if (!ipaddr.isValid(address)) return address;
  // One IPv6 subscriber has every address that shares its first 8 bytes.
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}
