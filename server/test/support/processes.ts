import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

const start = (script: string, settings: Record<string, string>, args: string[] = []) =>
  spawn(process.execPath, ['--import', 'tsx', script, ...args], {
    cwd: new URL('../..', import.meta.url),
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', ...settings },
  });

/** Runs one of the server's scripts to its end, with these settings and no others. */
export async function run(script: string, settings: Record<string, string>, args?: string[]) {
  const child = start(script, settings, args);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { code: child.exitCode, stdout, stderr };
}

/** The production server as a process of its own. `stop` resolves with its exit code. */
export async function startProcess(settings: Record<string, string>) {
  const child = start('src/main.ts', { PORT: '0', ...settings });
  child.stderr.pipe(process.stderr);
  const exited = once(child, 'exit').then(() => child.exitCode);
  const lines = createInterface(child.stdout);
  const port = /"port":(\d+)/.exec(String(await Promise.race([once(lines, 'line'), exited])))?.[1];
  if (!port) throw new Error('The server did not start');
  return {
    url: `http://127.0.0.1:${port}`,
    lines,
    stop() {
      child.kill();
      return exited;
    },
  };
}
