import sharp from 'sharp';
import { launchOnDisk } from './support/launchOnDisk';
import { AppPage } from './support/AppPage';
import { expectAccessible } from './support/expectAccessible';
import { importFiles } from './support/importFiles';
import { openCamera, readClip, startRecording } from './support/shooting';
import { test as base, expect } from './support/test';

// Storage on a real disk: that of Playwright's usual windows is in memory.
const test = base.extend({
  async context({ launchOptions }, provide) {
    const context = await launchOnDisk([...launchOptions.args, '--js-flags=--expose-gc']);
    await provide(context);
    await context.close();
  },
});

// expo-sqlite says this of a database that a test has damaged or filled.
test.use({ expectedConsole: /^Finalizing a statement during close failed/ });

async function newTab(context) {
  const app = new AppPage(await context.newPage());
  await app.page.goto('/');
  return app;
}

/** Kills the page's process, and opens the app again. */
async function crash({ page }) {
  const session = await page.context().newCDPSession(page);
  void session.send('Page.crash').catch(() => undefined);
  await page.waitForEvent('crash');
  await page.close();
  return newTab(page.context());
}

const filesWorker = ({ page }) => page.workers().find((worker) => worker.url().includes('/files-'));

/** Lets this many renames through and holds the rest, so that the crash comes in mid-work on any machine. */
function stallAfterMoves(app, count: number) {
  return filesWorker(app).evaluate((left) => {
    const { move } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.move = function (...target) {
      return left-- > 0 ? move.apply(this, target) : new Promise(() => undefined);
    };
  }, count);
}

async function expectCounts(app, counts: Record<string, number>) {
  for (const [name, count] of Object.entries(counts)) {
    await expect(app.projectRow(name)).toHaveAccessibleName(new RegExp(`, ${count} item`));
  }
}

async function expectCleanCheck(app) {
  await app.press('Settings', /^Check library/);
  await expect(app.text(/^Every item matches its file/)).toBeVisible({ timeout: 45_000 });
}

async function tinyJpeg(paddingBytes: number) {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  return Buffer.concat([await picture.jpeg().toBuffer(), Buffer.alloc(paddingBytes)]);
}

/** From Settings: changes one back and forth, until SQLite has used up the room that it was given in advance. */
function fillDatabaseLog({ page }) {
  return page.waitForFunction(
    () => {
      if (document.body.textContent.includes('out of space')) return true;
      document.querySelector('[role=radio][aria-checked=false]').click();
    },
    null,
    { polling: 10, timeout: 60_000 },
  );
}

test('a crash during a burst, and one during a recording, lose nothing that reached the disk', async ({
  app,
}) => {
  await openCamera(app, 'Kitchen');
  await app.shoot();
  await stallAfterMoves(app, 1);
  for (let shot = 0; shot < 5; shot++) await app.press('Take photo');
  await expect
    .poll(async () =>
      (await app.storedFiles('pending/')).filter(({ path, size }) => path.endsWith('.jpg') && size > 1000),
    )
    .toHaveLength(4);

  app = await crash(app);
  await expect(app.text(/^Saved 3 captures in Kitchen/)).toBeVisible();
  await app.press('OK');
  await expectCounts(app, { Kitchen: 6 });
  for (const { path } of await app.storedMedia()) {
    expect(
      (
        await sharp(await app.readStored(path))
          .raw()
          .toBuffer({ resolveWithObject: true })
      ).info.height,
    ).toBe(1280);
  }

  await app.press('Open camera', 'Video');
  await startRecording(app, 4);
  app = await crash(app);
  await expect(app.text(/^Saved 1 capture in Kitchen/)).toBeVisible();
  await app.press('OK');
  await expectCounts(app, { Kitchen: 7 });
  const clip = (await app.storedMedia()).find(({ path }) => !path.endsWith('.jpg'));
  expect((await readClip(await app.readStored(clip.path))).seconds).toBeGreaterThan(0.5);
  expect(await app.storedFiles('pending/')).toEqual([]);
  await expectCleanCheck(app);
});

test('a large move that a crash cuts short is finished at the next start', async ({ app }) => {
  // More than one batch, so that the crash comes inside one and before another.
  const COUNT = 110;
  await app.createProject('From');
  await app.createProject('To');
  await app.projectRow('From').click();
  // Each has a size of its own, by which it is known after the move.
  await importFiles(app, await Promise.all(Array.from({ length: COUNT }, (_, at) => tinyJpeg(at))));
  const before = await app.storedMedia();
  const from = before[0].path.split('/')[1];
  const moved = async () => (await app.storedMedia()).filter(({ path }) => !path.includes(from));

  await stallAfterMoves(app, 40);
  await app.press('Select', 'Select all', 'Move', /^To\b/);
  await expect.poll(moved, { timeout: 45_000 }).toHaveLength(40);
  app = await crash(app);

  await expect.poll(moved, { timeout: 45_000 }).toHaveLength(COUNT);
  await expectCounts(app, { From: 0, To: COUNT });
  const named = (files) => files.map(({ path, size }) => [path.split('/')[2], size]);
  expect(named(await app.storedMedia())).toEqual(named(before));
  await expectCleanCheck(app);
});

test('with the quota used up, saving fails with a message, and deleting makes room', async ({
  app,
  baseURL: origin,
}) => {
  await app.createProject('Kitchen');
  await app.projectRow('Kitchen').click();
  await importFiles(app, [await tinyJpeg(4_000_000)]);
  const before = await app.storedMedia();
  await app.open();
  const session = await app.page.context().newCDPSession(app.page);
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage });

  await app.press('Open camera', 'Take photo');
  await expect(app.text(/out of space/)).toBeVisible();
  expect([await app.storedMedia(), await app.storedFiles('pending/')]).toEqual([before, []]);

  await app.open();
  await app.press('Settings', 'Video');
  await fillDatabaseLog(app);
  await app.press('Back', 'Kitchen, 1 item', 'Select', 'Select all');
  await app.control('Select none').waitFor();
  await app.press('Delete');
  await app.text('Delete this item?').waitFor();
  await app.press('Delete');
  await expect(app.text('No photos yet')).toBeVisible();
  await session.send('Storage.overrideQuotaForOrigin', { origin });
  await app.press('Open camera', 'Photo');
  await app.shoot();

  app = await crash(app);
  await expectCounts(app, { Kitchen: 1 });
  expect(await app.storedMedia()).toEqual([expect.not.objectContaining(before[0])]);
  await expectCleanCheck(app);
});

test('a second tab waits for the first, and then has all that it saved', async ({ app, context }) => {
  const second = await newTab(context);
  await expect(second.text('Open in another tab')).toBeVisible();
  await expectAccessible(second.page, 'a second tab');
  await app.page.bringToFront();
  // Collecting garbage all the while shows a file handle that is let go too early, as a save that never ends.
  await filesWorker(app).evaluate(() => setInterval(globalThis.gc, 1));
  await app.createProject('Kitchen');
  await app.createProject('Garden');
  await app.page.close();
  await expectCounts(second, { Kitchen: 0, Garden: 0 });
});

test('a damaged database is set aside, and the library comes back from its files', async ({
  app,
  context,
}) => {
  await openCamera(app, 'Kitchen');
  await app.shoot(2);
  const before = await app.storedMedia();

  await app.page.goto('/metadata.json');
  await expect(() =>
    app.page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const file of pool.values()) {
        // Each file begins with 4096 bytes that name it.
        const data = new Uint8Array((await file.getFile()).size - 4096).fill(7);
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position: 4096, data });
        await writer.close();
      }
    }),
  ).toPass();
  const sizesIn = async (folder) => (await app.storedFiles(folder)).map(({ size }) => size);
  const largest = Math.max(...(await sizesIn('expo-sqlite/')));

  app = await newTab(context);
  await expect(app.text(/index was damaged/)).toBeVisible();
  await app.press('OK');
  await expectCounts(app, { Kitchen: 2 });
  expect(await app.storedMedia()).toEqual(before);
  expect(await sizesIn('set-aside/')).toContain(largest);
  await expectCleanCheck(app);
});
