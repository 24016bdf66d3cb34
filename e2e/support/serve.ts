import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

type Workspace = 'app' | 'dev' | 'bench';

const buildOf = (workspace: Workspace) =>
  sirv(path.join(__dirname, '../..', workspace, 'dist/web'), { single: true, etag: true });

/** As a reverse proxy does. Each site calls from an address of its own, so that tests do not throttle each other. */
function proxyTo(apiUrl: string): http.RequestListener {
  const client = `10.${randomBytes(3).join('.')}`;
  return (request, response) => {
    const options = {
      method: request.method,
      headers: { ...request.headers, 'x-forwarded-for': client },
      agent: false,
    };
    const onward = http.request(apiUrl + (request.url ?? '').slice('/api'.length), options, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers)),
    );
    request.pipe(onward).on('error', () => response.destroy());
  };
}

/**
 * Serves a workspace's browser build on a free port. A second build answers at `/?page=…` on the
 * same origin, so that its pages share the first one's storage. The builds look for our server at
 * `/api`, where there is none unless `apiUrl` is given.
 */
export async function serve(workspace: Workspace, beside: Workspace = workspace, apiUrl?: string) {
  const [main, side] = [buildOf(workspace), buildOf(beside)];
  const api = apiUrl && proxyTo(apiUrl);
  const server = http.createServer((request, response) => {
    if (api && request.url?.startsWith('/api/')) api(request, response);
    else if (request.url?.startsWith('/?page=')) side(request, response);
    else main(request, response, () => side(request, response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    // WebAuthn takes a name, not an address.
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
