import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';

export const APP = path.join(import.meta.dirname, '../..');

const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1', CI: '1', ...process.env };

/** Runs one of the workspace's programs, and returns what it printed. */
export async function run(cwd, program, ...args) {
  const file = path.join(APP, '../node_modules/.bin', program);
  return (await promisify(execFile)(file, args, { cwd, env })).stdout;
}

/** Inside the workspace, where Expo finds its packages. It goes when the suite ends. */
export function scratchFolder() {
  fs.mkdirSync(path.join(APP, '.cache'), { recursive: true });
  const folder = fs.mkdtempSync(path.join(APP, '.cache/phone-'));
  after(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}
