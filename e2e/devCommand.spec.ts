import { expect, test } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';

async function listen() {
  const server = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: server.address().port, close: () => server.close() };
}

// Expo takes a project's page only from that project's own folder.
test("the development project's page is the app's", () => {
  const pageOf = (project) => fs.readFileSync(`${__dirname}/../${project}/public/index.html`, 'utf8');
  expect(pageOf('dev')).toBe(pageOf('app'));
});

test('without PostgreSQL, npm run dev says so in one line, serves the app, and stops on Ctrl-C', async () => {
  const [deafDatabase, spare] = [await listen(), await listen()];
  spare.close();
  const url = `http://localhost:${spare.port}`;
  const dev = spawn(process.execPath, ['--import', 'tsx', 'dev/scripts/dev.mts'], {
    cwd: path.join(__dirname, '..'),
    env: {
      ...process.env,
      APP_PORT: spare.port,
      DATABASE_URL: `postgres://pat@127.0.0.1:${deafDatabase.port}/x`,
    },
  });
  const exited = once(dev, 'exit');
  let output = '';
  for (const stream of [dev.stdout, dev.stderr]) stream.on('data', (text) => (output += text));

  try {
    await expect(async () => expect((await fetch(url)).status).toBe(200)).toPass();
    expect(output).toMatch(new RegExp(`^PostgreSQL did not answer .*\\nApp: +${url}$`, 'm'));
    // A small bundle, twice: the second request takes the path of every reload.
    const bundle = `${url}/api/index.bundle?platform=web&dev=true`;
    expect([(await fetch(bundle)).status, (await fetch(bundle)).status]).toEqual([200, 200]);
  } finally {
    deafDatabase.close();
    dev.kill('SIGINT');
  }
  await exited;
  await expect(fetch(url)).rejects.toThrow();
});
