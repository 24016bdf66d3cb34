import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

type Workspace = 'app' | 'dev' | 'bench';

const buildOf = (workspace: Workspace) =>
  sirv(path.join(__dirname, '../..', workspace, 'dist/web'), { single: true, etag: true });

/**
 * Serves a workspace's browser build on a free port. A second build answers at `/?page=…` on the
 * same origin, so that its pages share the first one's storage.
 */
export async function serve(workspace: Workspace, beside: Workspace = workspace) {
  const [main, side] = [buildOf(workspace), buildOf(beside)];
  const server = http.createServer((request, response) => {
    if (request.url?.startsWith('/?page=')) side(request, response);
    else main(request, response, () => side(request, response));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    // WebAuthn takes a name, not an address.
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
