import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const made = [];

afterAll(() => made.forEach((folder) => fs.rmSync(folder, { recursive: true, force: true })));

/** A new folder that goes when the test file ends. */
export function tempFolder() {
  made.push(fs.mkdtempSync(path.join(os.tmpdir(), 'photo-organizer-')));
  return made.at(-1);
}
