import ExifReader from 'exifreader';
import sharp from 'sharp';
import { corners, UPRIGHT } from './support/corners';
import { captured, openCamera, readClip, recordClip, startRecording, takePhoto } from './support/shooting';
import { expect, test } from './support/test';
import { setVisible } from './support/visibility';

test('Photo stays out of the gallery', async ({ app, page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await openCamera(app);
  await captured(app, () => app.press('Take photo', 'Close camera'));
  await expect(app.projectRow('Receipts')).toHaveAccessibleName(/1 item/);
  await page.reload();
  await expect(app.projectRow('Receipts')).toHaveAccessibleName(/1 item/);
  const pictures = (await app.storedFiles()).filter(({ path }) => path.endsWith('.jpg'));
  expect(pictures.map(({ path }) => path.split('/')[0])).toEqual(['media', 'thumbs']);
  expect(downloads).toEqual([]);
});

test.describe('east of Greenwich', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('Portrait orientation', async ({ app, page }) => {
    await openCamera(app);
    const began = Date.now() - 1000;
    const photo = await takePhoto(app);
    expect(await sharp(photo).metadata()).toMatchObject({ width: 720, height: 1280 });
    const [thumbnail] = await app.storedFiles('thumbs/');
    expect([await corners(photo), await corners(await app.readStored(thumbnail.path))]).toEqual([
      UPRIGHT,
      UPRIGHT,
    ]);

    const { DateTimeOriginal, OffsetTimeOriginal } = ExifReader.load(photo);
    const [day, time] = DateTimeOriginal.description.split(' ');
    expect(OffsetTimeOriginal.description).toBe('+05:30');
    const capturedAt = Date.parse(`${day.replaceAll(':', '-')}T${time}+05:30`);
    expect(began <= capturedAt && capturedAt <= Date.now()).toBe(true);

    await app.press('Last capture');
    const shown = page.getByTestId('media-shown');
    await expect.poll(async () => corners(await shown.screenshot())).toEqual(UPRIGHT);
  });
});

test('Video capture', async ({ app }) => {
  await openCamera(app);
  await app.press('Video');
  const clip = await recordClip(app, 5);
  expect(clip).toMatchObject({ width: 720, height: 1280, hasAudio: true });
  expect(Math.abs(clip.seconds - 5)).toBeLessThan(1.5);
  const [thumbnail] = await app.storedFiles('thumbs/');
  expect(await corners(await app.readStored(thumbnail.path))).toEqual(UPRIGHT);
  await expect(app.control('1080p')).toBeChecked();
  await expect(app.control('4K')).toBeHidden();
});

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('Camera denied', async ({ app, context }) => {
    await openCamera(app);
    await expect(app.text(/needs the camera/)).toBeVisible();
    await expect(app.control('Take photo')).toBeHidden();
    await app.press('Open Settings');
    await expect(app.text(/site's settings/)).toBeVisible();

    await context.grantPermissions(['camera']);
    await app.press('OK', 'Try again', 'Video');
    const [clip] = await Promise.all([recordClip(app, 1), app.text(/without sound/).waitFor()]);
    expect(clip.hasAudio).toBe(false);
  });
});

test('a clip outlives the background, and a closed page', async ({ app, page }) => {
  await openCamera(app);
  await app.press('Video');
  await startRecording(app, 2);
  const interrupted = await readClip(await captured(app, () => setVisible(page, false)));
  expect(interrupted.seconds).toBeGreaterThan(1);

  await setVisible(page, true);
  await startRecording(app, 3);
  await expect.poll(async () => (await app.storedFiles('pending/'))[0]?.size).toBeGreaterThan(5000);
  await page.reload();
  await expect.poll(() => app.storedMedia()).toHaveLength(2);
});

// Enough that some frames wait on disk.
test('a burst of 60 is stored whole, though Camera closes straight after it', async ({ app }) => {
  await openCamera(app);
  await expect(app.control('Take photo')).toBeEnabled();
  await app.control('Take photo').evaluate((shutter) => {
    for (let shot = 0; shot < 60; shot++) shutter.click();
    document.querySelector('[aria-label="Close camera"]').click();
  });
  await expect(app.projectRow('Receipts')).toHaveAccessibleName(/60 items/, { timeout: 45_000 });
  expect(await app.storedFiles('pending/')).toEqual([]);
  const photos = await app.storedMedia();
  expect(new Set(photos.map(({ size }) => size)).size).toBe(1);
  expect(await corners(await app.readStored(photos[0].path))).toEqual(UPRIGHT);
});

test('after 20 round trips one camera is live, and none while hidden', async ({ app, page }) => {
  const opened = await page.evaluateHandle(() => {
    const streams = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => streams[streams.push(await open(wanted)) - 1];
    return streams;
  });
  const liveCameras = (count) =>
    page.waitForFunction(
      ([streams, count]) => streams.filter(({ active }) => active).length === count,
      [opened, count],
    );

  await openCamera(app);
  await app.shoot();
  for (let trip = 0; trip < 20; trip++) {
    await (trip % 2 ? setVisible(page, false) : app.press('Last capture'));
    await liveCameras(0);
    await (trip % 2 ? setVisible(page, true) : app.press('Close'));
    await liveCameras(1);
  }
  expect(await corners(await takePhoto(app))).toEqual(UPRIGHT);
  expect(await corners(await page.locator('video').screenshot())).toEqual(UPRIGHT);
});
