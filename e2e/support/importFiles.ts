import { expect } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';
import type { AppPage } from './AppPage';

type Offered = string | Buffer | { name: string; buffer: Buffer };

/** Presses the controls that lead to a file picker, and answers it. */
export async function pickFiles(app: AppPage, controls: string[], files: Offered[]) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press(...controls)]);
  if (files.every((file) => typeof file === 'string')) return chooser.setFiles(files);
  const named = files.map((file, index) => {
    if (typeof file === 'string') return { name: path.basename(file), buffer: fs.readFileSync(file) };
    return Buffer.isBuffer(file) ? { name: `${index + 1}.jpg`, buffer: file } : file;
  });
  return chooser.setFiles(named.map((file) => ({ ...file, mimeType: 'application/octet-stream' })));
}

/** From Project Detail: imports paths or buffers, which must all differ, and waits until they are in. */
export async function importFiles(app: AppPage, files: Offered[]) {
  const before = (await app.storedMedia()).length;
  await pickFiles(app, ['More', 'Import'], files);
  await app.text(new RegExp(`^Imported ${files.length} items?$`)).waitFor({ timeout: 120_000 });
  // That toast may be an earlier import's.
  await expect.poll(() => app.storedMedia(), { timeout: 60_000 }).toHaveLength(before + files.length);
}
