import { idSchema, type Reply, type Route, type Session } from '@photo-organizer/api';
import type { Context, Hono } from 'hono';
import * as v from 'valibot';
import { Refusal } from '../Refusal';
import { clientAddress } from './clientAddress';

interface CheckedRequest<R extends Route> {
  session: R extends { signedIn: true } ? Session : undefined;
  body: R extends { body: infer Body extends v.GenericSchema } ? v.InferOutput<Body> : undefined;
  id: R['path'] extends `${string}:id${string}` ? string : undefined;
  client: string;
}

export type Router = <R extends Route>(
  route: R,
  answer: (request: CheckedRequest<R>) => Promise<Reply<R>>,
) => void;

export function idIn(context: Context): string {
  const id = context.req.param('id');
  if (!v.is(idSchema, id)) throw new Refusal('invalid', 'The id in the path must be a UUID.');
  return id;
}

async function bodyIn(context: Context, schema: v.GenericSchema) {
  const json = await context.req.json().catch(() => {
    throw new Refusal('invalid', 'The body must be JSON.');
  });
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Refusal('invalid', `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
}

/** Mounts handlers that get a request only once it is all that its route declares. */
export function createRouter(
  app: Hono,
  authenticate: (token: string) => Promise<Session>,
  trustedProxies: number,
): Router {
  return (route, answer) => {
    app.on(route.method, route.path, async (context) => {
      const token = /^Bearer +(\S+)$/i.exec(context.req.header('Authorization') ?? '')?.[1] ?? '';
      const request = {
        session: route.signedIn && (await authenticate(token)),
        body: route.body && (await bodyIn(context, route.body)),
        id: route.path.includes(':id') ? idIn(context) : undefined,
        client: clientAddress(context, trustedProxies),
      };
      const reply: unknown = await answer(request as CheckedRequest<typeof route>);
      return context.json(reply, 200, { 'Cache-Control': 'no-store' });
    });
  };
}
