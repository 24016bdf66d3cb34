import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** A new folder that goes when the process ends. */
export function folderUntilExit(): string {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'photo-organizer-'));
  process.setMaxListeners(process.getMaxListeners() + 1);
  process.once('exit', () => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}
