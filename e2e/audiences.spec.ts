import sharp from 'sharp';
import { corners, UPRIGHT } from './support/corners';
import { days, openProjectWith } from './support/datedCards';
import { drag } from './support/gestures';
import { takeExport, takeShared } from './support/outbox';
import { readCsv, readPdf, readZip } from './support/readers';
import { expect, test } from './support/test';

/** The test card has no yellow, so any is a mark. */
async function isMarked(image) {
  const pixels = await sharp(image).resize(300).removeAlpha().raw().toBuffer();
  return pixels.some(
    (red, at) => at % 3 === 0 && red > 235 && Math.abs(pixels[at + 1] - 212) < 15 && pixels[at + 2] < 100,
  );
}

test('a contractor shoots a before, matches the after, marks a defect and sends the report', async ({
  app,
  page,
}) => {
  await app.createProject('12 Elm Street');
  await app.press('Open camera');
  await app.shoot();
  await app.press('Last capture', 'Shoot again');
  await expect(page.getByTestId('media-shown').filter({ visible: true })).toHaveCount(1);
  await app.shoot();
  await app.press('Close camera', '12 Elm Street, 2 items');
  const readOriginals = async () =>
    Promise.all((await app.storedMedia()).map(({ path }) => app.readStored(path)));
  const originals = await readOriginals();

  await app.tiles.first().click();
  await app.press('Edit', 'Circle', 'Yellow');
  await drag(page, [120, 400], [260, 540]);
  await app.press('Arrow', 'Add', 'Text');
  await app.field('Text').fill('Crack');
  await app.press('Add');
  await expect(page.getByRole('img', { name: 'The photo, with 3 marks' })).toBeVisible();
  await app.press('Save', 'Details');
  await app.field('Note').fill('Hairline crack above the sill');
  await app.press('Save', 'Compare');
  await expect(app.tiles).toHaveCount(2);
  await app.tiles.last().click();
  const [pair] = await takeShared(app, 1, () => app.press('Share'));
  expect(pair.name).toBe('12 Elm Street before and after.jpg');
  const halves = [32, 908].map((left) =>
    sharp(pair.buffer).extract({ left, top: 32, width: 844, height: 1500 }).toBuffer(),
  );
  expect(await Promise.all(halves.map((half) => half.then(isMarked)))).toEqual([false, true]);

  await app.press('Close', 'Close', 'More', 'Export');
  const report = await readPdf((await takeExport(app, 'PDF report')).buffer);
  expect(report.text).toContain('Hairline crack above the sill');
  expect(await Promise.all(report.pictures.map(isMarked))).toEqual([false, true]);
  expect(await readOriginals()).toEqual(originals);

  await app.tiles.first().click();
  await app.press('Edit', 'Revert to original', 'Save');
  await expect.poll(() => app.storedFiles('edits/')).toEqual([]);
});

test('a seller crops eight photos square and shares them at once', async ({ app, page }) => {
  await openProjectWith(app, 'Bike', days(8));
  await app.press(/^Photo, Jan 8/, 'Edit', 'Rotate', 'Square', 'Save', 'Next', 'Edit');
  await app.control('Rotate').hover();
  const { x, y, width, height } = await page.getByRole('img', { name: /^The photo/ }).boundingBox();
  await drag(page, [x + width, y + height], [x + width * 0.4, y + height * 0.4]);
  await app.press('Save', 'Close', 'All of January 2024', 'More', 'Crop square');
  await app.text('Cropped 8 photos square').waitFor();

  const shared = await takeShared(app, 8, () => app.press('Share'));
  for (const { buffer } of shared) {
    const size = await sharp(buffer).metadata();
    expect(size.width).toBe(size.height);
  }
  const cornersOn = (day) => corners(shared.find(({ name }) => name.includes(day)).buffer);
  expect(await cornersOn('2024-01-08')).toEqual(['blue', 'red', 'white', 'green']);
  expect(await cornersOn('2024-01-07')).toEqual(['red', 'red', 'red', 'red']);
  expect(await cornersOn('2024-01-01')).toEqual(UPRIGHT);
});

test("a freelancer enters a month's receipts and exports a CSV and a PDF whose totals agree", async ({
  app,
  page,
}) => {
  await openProjectWith(app, 'Receipts', [
    '2025-02-27',
    '2025-03-03',
    '2025-03-11',
    '2025-03-20',
    '2025-04-02',
  ]);
  await app.press(/^Photo, Apr 2/, 'Details');
  await app.field('Date').fill('31 March');
  await app.field('Note').fill('=Café crème');
  await app.field('Amount').focus();
  for (const [amount, next] of [
    ['12.5', 'Mar 20'],
    ['12,50', 'Mar 11'],
    ['$1,234.56', 'Mar 3'],
    ['-20', 'Feb 27'],
  ]) {
    await page.keyboard.type(`${amount}\n`);
    await app.text(`${next}, 2025`).waitFor();
  }
  await app.press('Close', 'All of March 2025');
  await expect(app.text('$1,239.56')).toBeVisible();

  const exported = async (format) => {
    await app.press('Export');
    return (await takeExport(app, format)).buffer;
  };
  const rows = readCsv(await exported('CSV'));
  expect(rows.map((row) => row.Amount)).toEqual(['-20.00', '1234.56', '12.50', '12.50']);
  expect(rows.at(-1)).toMatchObject({
    Note: "'=Café crème",
    Date: expect.stringContaining('2025-03-31'),
    Captured: expect.stringContaining('2025-04-02'),
  });
  expect((await readPdf(await exported('PDF report'))).text).toMatch(/March 2025\s+\$1,239\.56/);
  const names = (await readZip(await exported('ZIP'))).map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(rows.map((row) => row.File)));
});
