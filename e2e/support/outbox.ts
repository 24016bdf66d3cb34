import { expect, type Download } from '@playwright/test';
import fs from 'node:fs';
import type { AppPage } from './AppPage';
import { takeSavedFile } from './savedFiles';

/** Does something that shares, and gives the files. Chromium on a desktop is made to download them. */
export async function takeShared(app: AppPage, count: number, share: () => Promise<unknown>) {
  await app.page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'canShare'));
  const downloads: Download[] = [];
  const collect = (download: Download) => downloads.push(download);
  app.page.on('download', collect);
  await share();
  await expect.poll(() => downloads.length, { timeout: 120_000, intervals: [20] }).toBe(count);
  app.page.off('download', collect);
  return Promise.all(
    downloads.map(async (download) => ({
      name: download.suggestedFilename(),
      buffer: fs.readFileSync(await download.path()),
    })),
  );
}

/** From the open Export sheet: chooses a format, presses any other controls, exports, and gives the file. */
export async function takeExport(app: AppPage, format: 'ZIP' | 'PDF report' | 'CSV', ...controls: string[]) {
  await app.press(format, ...controls);
  const start = () => app.press('Export');
  if (await app.control('Choose where to save').isChecked()) return takeSavedFile(app, start);
  const [file] = await takeShared(app, 1, start);
  return file;
}
