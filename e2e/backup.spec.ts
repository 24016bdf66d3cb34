import { Decrypter } from 'age-encryption';
import fs from 'node:fs';
import path from 'node:path';
import { noise, sha256 } from '../app/test/support/bytes';
import { untar } from '../app/test/support/referenceTar';
import { AppPage } from './support/AppPage';
import { backupItems } from './support/backupItems';
import { fillBackupSheet, takeBackup } from './support/backups';
import { corners, UPRIGHT } from './support/corners';
import { expectAccessible } from './support/expectAccessible';
import { testCard } from './support/feeds';
import { importFiles, pickFiles } from './support/importFiles';
import { takeShared } from './support/outbox';
import { expect, test } from './support/test';
import { watch } from './support/watch';

/** Drags real files in from outside the browser. */
async function drag(app, files, ...steps) {
  const input = await app.page.context().newCDPSession(app.page);
  const data = { files, items: [], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', ...steps])
    await input.send('Input.dispatchDragEvent', { type, x: 200, y: 400, data });
}

test('a dropped folder is imported upright, and a browser without a Save dialog downloads the backup', async ({
  app,
}, { outputDir }) => {
  const folder = path.join(outputDir, 'Site visit');
  const sideways = await testCard(1200, 1600).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  fs.mkdirSync(path.join(folder, 'inner'), { recursive: true });
  fs.writeFileSync(path.join(folder, 'inner/IMG_20250304_101500.PNG'), sideways);
  fs.writeFileSync(path.join(folder, 'IMG_20250304_101500 copy.jpg'), sideways);
  fs.writeFileSync(path.join(folder, 'notes.txt'), 'Call the plumber');
  fs.writeFileSync(path.join(folder, '.DS_Store'), 'hidden');

  await app.createProject('Site');
  await drag(app, [path.join(folder, 'notes.txt')], 'drop');
  await app.projectRow('Site').click();
  await app.text('No photos yet').waitFor();
  expect(app.page.context().pages()).toHaveLength(1);
  await drag(app, [folder]);
  await expect(app.text('Drop to import')).toBeVisible();
  await drag(app, [folder], 'drop');
  await expect(app.text("Couldn't import 1 file")).toBeVisible();
  await expect(app.text('Imported 1 item; skipped 1 already in this project.')).toBeVisible();
  await expect(app.text(/^notes\.txt: It is not a JPEG/)).toBeVisible();
  await app.press('OK');
  await expect(app.text('March 2025').first()).toBeVisible();

  await app.open();
  await app.page.evaluate(() => delete window.showSaveFilePicker);
  await app.press('Settings');
  await fillBackupSheet(app);
  const [download] = await takeShared(app, 1, () => app.press('Back up'));
  const [{ width, height, file, thumbnail }] = await backupItems(download.buffer);
  expect([width, height, await corners(thumbnail), file]).toEqual([1200, 1600, UPRIGHT, sideways]);
  await expect.poll(() => app.storedFiles('scratch/')).toEqual([]);
});

test('an encrypted backup opens with the reference age and tar, and restores on a new install', async ({
  app,
  baseURL,
  browser,
}) => {
  const passphrase = 'crème brûlée';
  const photo = await testCard(120, 160).jpeg().toBuffer();
  await app.createProject('Site');
  await app.projectRow('Site').click();
  // The second is large enough to be hashed in pieces.
  const files = [photo, Buffer.concat([photo, noise(9e6)])];
  await importFiles(app, files);
  const backup = await takeBackup(app, passphrase.normalize('NFD'));
  await expect(app.text('No newer items')).toBeVisible();

  const age = new Decrypter();
  age.addPassphrase(passphrase);
  const entries = await untar(await age.decrypt(backup.buffer));
  for (const hash of files.map(sha256)) {
    const { name } = entries.find(({ content }) => sha256(content) === hash);
    expect(String(entries.at(-1).content)).toContain(`${hash}  ${name}\n`);
  }

  const fresh = new AppPage(await (await browser.newContext()).newPage());
  const complaints = watch(fresh.page.context(), baseURL);
  await fresh.open();
  await pickFiles(fresh, ['Settings', 'Restore backup'], [backup]);
  await fresh.field('Passphrase').fill('creme brulee');
  await fresh.press('Restore');
  await expect(fresh.text(/^Wrong passphrase/)).toBeVisible();
  await expectAccessible(fresh.page, 'a wrong passphrase');
  await fresh.field('Passphrase').fill(passphrase);
  await fresh.press('Restore');
  await expect(fresh.text('Restored 2 items')).toBeVisible();
  const restored = await fresh.storedMedia();
  expect(restored).toEqual(await app.storedMedia());
  for (const { path } of restored) expect(files.map(sha256)).toContain(sha256(await fresh.readStored(path)));
  expect(complaints).toEqual([]);
  await fresh.page.context().close();
});
