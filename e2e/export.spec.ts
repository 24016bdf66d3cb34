import sharp from 'sharp';
import { corners, UPRIGHT } from './support/corners';
import { testCard } from './support/feeds';
import { importFiles } from './support/importFiles';
import { takeExport, takeShared } from './support/outbox';
import { readCsv, readPdf, readZip } from './support/readers';
import { expect, test } from './support/test';

/** How to store the test card so that each orientation tag, 1 to 8, shows it upright: mirrored, then turned. */
const STORED = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
] as const;

/** A minute apart. Each is a pixel wider than the last, which tells them apart wherever they end up. */
const cards = (count: number) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) => {
      const [mirrored, turn] = STORED[index % 8];
      const card = await testCard(40 + index, 60)
        .flop(mirrored)
        .png()
        .toBuffer();
      const time = new Date(Date.UTC(2025, 2, 4, 10, index)).toISOString();
      const buffer = await sharp(card)
        .rotate(turn)
        .withMetadata({ orientation: (index % 8) + 1 })
        .jpeg()
        .toBuffer();
      return { name: `2025-03-04 ${time.slice(11, 19).replaceAll(':', '.')}.jpg`, buffer };
    }),
  );

async function openProject(app, name, files) {
  await app.createProject(name);
  await app.projectRow(name).click();
  await importFiles(app, files);
}

test('150 photos of all 8 orientations leave upright and in order, with their text intact', async ({
  app,
}) => {
  test.slow();
  const files = await cards(150);
  await openProject(app, 'Кухня: 12/B', files);

  await app.press('More', 'Export');
  const pdf = await takeExport(app, 'PDF report', '4');
  const { pages, pictures } = await readPdf(pdf.buffer);
  expect(pdf.name).toBe('Кухня- 12-B.pdf');
  expect(pages.map((page) => page.pictures.length)).toEqual([...Array(37).fill(4), 2]);
  expect(pages[0].text).toMatch(/^Кухня: 12\/B\nMar 4, 2025 · 150 photos\n1 · Mar 4, 2025, 10:00\sAM/);
  expect(pages[37].text).toMatch(/150 · Mar 4, 2025, 12:29\sPM\nКухня: 12\/B Page 38 of 38$/);
  const seen = await Promise.all(
    pictures.map(async (png) => [(await sharp(png).metadata()).width, await corners(png)]),
  );
  expect(seen).toEqual(files.map((_, index) => [40 + index, UPRIGHT]));

  await app.press('More', 'Export');
  const entries = await readZip((await takeExport(app, 'ZIP')).buffer);
  expect(entries.map(({ name }) => name)).toEqual(files.map(({ name }) => `Кухня- 12-B/${name}`));
  expect(entries[0].modifiedAt).toEqual(new Date('2025-03-04T10:00:00-07:00'));
  for (const { buffer } of entries.slice(0, 8)) {
    expect(await corners(await sharp(buffer).autoOrient().toBuffer())).toEqual(UPRIGHT);
  }

  await app.press('More', 'Export');
  const rows = readCsv((await takeExport(app, 'CSV')).buffer);
  expect(rows.map(({ File }) => File)).toEqual(entries.map(({ name }) => name));
});

test('a report of 50 photos that hardly compress fits in 10 MB', async ({ app }) => {
  test.slow();
  const noise = { type: 'gaussian', mean: 128, sigma: 80 } as const;
  const gravel = await sharp({ create: { width: 800, height: 600, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  expect(gravel.length * 50).toBeGreaterThan(15e6);
  await openProject(
    app,
    'Gravel',
    Array.from({ length: 50 }, (_, index) => Buffer.concat([gravel, Buffer.alloc(index)])),
  );

  await app.press('More', 'Export');
  const { buffer } = await takeExport(app, 'PDF report', '1');

  expect(buffer.length).toBeLessThan(10e6);
  expect(buffer.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(50);
});

test('a share goes to the share sheet or else to downloads, and leaves no copy', async ({ app, page }) => {
  const files = await cards(12);
  const names = files.map(({ name }) => name);
  await openProject(app, 'Shop', files);
  await app.press('Select', 'Select all');

  // Chromium on Linux has no share sheet. This one wants a press, and the first press is too old.
  await page.evaluate(() => {
    let presses = 0;
    addEventListener('pointerdown', () => presses++, true);
    Object.defineProperty(navigator.userActivation, 'isActive', { get: () => presses > 1 });
    Navigator.prototype.canShare = () => true;
    Navigator.prototype.share = async ({ files }) => {
      if (!navigator.userActivation.isActive || window.received)
        throw new DOMException('', 'NotAllowedError');
      window.received = await Promise.all(
        files.map(async (file) => [file.name, file.type, (await createImageBitmap(file)).width]),
      );
    };
  });
  await app.press('Share');
  await app.text('Ready to share').waitFor();
  await app.press('Share');
  await expect
    .poll(() => page.evaluate('window.received'))
    .toEqual(names.map((name, index) => [name, 'image/jpeg', 40 + index]));

  await expect.poll(() => app.storedFiles('scratch/')).toEqual([]);

  // The second time it refuses, as Chromium does with more than ten files.
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await app.tiles.first().click();
  await app.press('Share');
  await expect.poll(() => downloads.toSorted()).toEqual(names.slice(0, -1));

  await app.press('Cancel');
  await app.tiles.first().click();
  const [newest] = await takeShared(app, 1, () => app.press('Share'));
  expect(await corners(await sharp(newest.buffer).autoOrient().toBuffer())).toEqual(UPRIGHT);
  await expect.poll(() => app.storedFiles('scratch/')).toEqual([]);
});
