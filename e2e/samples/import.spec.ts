import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { backupItems } from '../support/backupItems';
import { takeBackup } from '../support/backups';
import { importFiles, pickFiles } from '../support/importFiles';
import { expect, test } from '../support/test';

const sample = (name) => path.join(process.env.SAMPLES, name);
const inFolder = (folder) => fs.readdirSync(sample(folder)).map((name) => sample(`${folder}/${name}`));

// The tests run in America/Denver, which is the zone of a time without an offset.
const PHOTOS = {
  'DSCN0010.jpg': [640, 480, '2008-10-22T16:28:39-06:00'],
  'Canon_40D.jpg': [100, 68, '2008-05-30T15:56:01-06:00'],
  'jolla.jpg': [3264, 2448, '2014-09-21T16:00:56-06:00'],
};

// The last column is the first frame as FFmpeg decodes it: -vf scale=4:4:flags=area,format=gray
const VIDEOS = [
  ['ios9.mov', 720, 1280, 0.47, '2016-02-02T10:51:27-07:00', 'b3837be5d29e8adbd8cce0f1d4dee9f0'],
  ['sideways movie.mov', 480, 640, 1.02, '2012-05-09T14:46:38-04:00', '3136456f619b676f74d38c4638de770e'],
  ['ios_rotate180.mov', 1920, 1080, 2.71, '2015-10-27T14:44:39+01:00', '2745482881c6be88a2dcbba678655466'],
];

const shrunk = (picture) => picture.resize(4, 4, { fit: 'fill' }).removeAlpha().greyscale().raw().toBuffer();

/** Which of the eight ways to turn and mirror the stored pixels comes nearest to the reference. */
async function nearestPose(image, reference) {
  const poses = [0, 90, 180, 270].flatMap((turn) => [false, true].map((mirrored) => ({ turn, mirrored })));
  const distances = await Promise.all(
    poses.map(async ({ turn, mirrored }) => {
      const levels = await shrunk(sharp(image).rotate(turn).flop(mirrored));
      return levels.reduce((sum, level, at) => sum + (level - reference[at]) ** 2, 0);
    }),
  );
  return poses[distances.lastIndexOf(Math.min(...distances))];
}

const UPRIGHT = { turn: 0, mirrored: false };

/** A screenshot of the picture that Viewer shows, which is as wide as the window. */
async function viewed(app, shape) {
  const { width, height } = app.page.viewportSize();
  return app.page.screenshot({
    clip: { x: 0, y: (height - width * shape) / 2, width, height: width * shape },
  });
}

async function itemsOf(app, files) {
  const items = await backupItems((await takeBackup(app)).buffer);
  return files.map((file) => items.find((item) => item.file.equals(fs.readFileSync(file))));
}

test.beforeEach(async ({ app }) => {
  // Tall enough that Viewer's controls lie clear of a portrait video.
  await app.page.setViewportSize({ width: 390, height: 1200 });
  await app.createProject('Samples');
  await app.projectRow('Samples').click();
});

test('all eight orientations are upright in Viewer, thumbnail and row', async ({ app }) => {
  const files = inFolder('orientation');
  const scene = await shrunk(sharp(sample('orientation/Landscape_1.jpg')));
  await importFiles(app, files);
  await expect(app.tiles).toHaveCount(8);
  for (const tile of await app.tiles.all()) {
    await tile.click();
    // The original, and not only the thumbnail under it.
    await app.page.waitForFunction(() =>
      [...document.images].some(
        (image) => image.naturalWidth === 1800 && image.getBoundingClientRect().x === 0,
      ),
    );
    await expect.poll(async () => nearestPose(await viewed(app, 2 / 3), scene)).toEqual(UPRIGHT);
    await app.press('Close');
  }
  for (const { width, height, thumbnail } of await itemsOf(app, files)) {
    expect([width, height, await nearestPose(thumbnail, scene)]).toEqual([1800, 1200, UPRIGHT]);
  }
});

for (const [name, width, height, seconds, shotAt, frame] of VIDEOS) {
  test(`${name} is upright in Viewer, thumbnail and row, with its length and date`, async ({ app }) => {
    const [file, firstFrame] = [sample(`video/${name}`), Buffer.from(frame, 'hex')];
    await importFiles(app, [file]);
    await app.tiles.click();
    const player = app.page.locator('video');
    await expect
      .poll(() => player.evaluate((video) => video.readyState > 1 && [video.videoWidth, video.videoHeight]))
      .toEqual([width, height]);
    await player.evaluate((video) => {
      video.pause();
      video.currentTime = 0;
    });
    await expect
      .poll(async () => nearestPose(await viewed(app, height / width), firstFrame))
      .toEqual(UPRIGHT);

    const [item] = await itemsOf(app, [file]);
    expect([item.width, item.height, item.format]).toEqual([width, height, 'mov']);
    expect(item.capturedAt).toBe(new Date(shotAt).toISOString());
    expect(Math.abs(item.durationSec - seconds)).toBeLessThan(0.1);
    expect(await nearestPose(item.thumbnail, firstFrame)).toEqual(UPRIGHT);
  });
}

test("cameras' photos get their sizes and dates, and HEIC is refused with the cause", async ({ app }) => {
  await pickFiles(app, ['More', 'Import'], inFolder('import'));
  await expect(app.text(/^iphone_13_pro_max\.HEIC: .*cannot decode this HEIC photo/)).toBeVisible();
  const items = await itemsOf(
    app,
    Object.keys(PHOTOS).map((name) => sample(`import/${name}`)),
  );
  expect(items.map(({ width, height, capturedAt }) => [width, height, capturedAt])).toEqual(
    Object.values(PHOTOS).map(([width, height, shotAt]) => [width, height, new Date(shotAt).toISOString()]),
  );
  expect(await app.storedMedia()).toHaveLength(3);
  expect(await app.storedFiles('pending/')).toEqual([]);
});

test('the other JPEG, PNG and WebP files come in at their sizes', async ({ app }) => {
  const files = [...inFolder('hdr'), ...inFolder('scenes')];
  await importFiles(app, files);
  for (const [index, item] of (await itemsOf(app, files)).entries()) {
    const { width, height } = await sharp(files[index]).metadata();
    expect([item.width, item.height, `.${item.format}`]).toEqual([width, height, path.extname(files[index])]);
  }
});
