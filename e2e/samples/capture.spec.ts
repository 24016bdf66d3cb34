import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from '../support/test';

/** What each EXIF orientation asks for, as a camera would tag its frames. */
const TAGS = [
  [0, false],
  [0, true],
  [180, false],
  [180, true],
  [90, true],
  [90, false],
  [270, true],
  [270, false],
];

const glance = (image) => image.resize(48, 32, { fit: 'fill' }).raw().toBuffer();

/** A camera whose frames lie as its sensor does, and carry the turn that makes them upright. */
async function mountSensor([png, rotation, flip]) {
  const picture = await createImageBitmap(new Blob([Uint8Array.fromBase64(png)]));
  navigator.mediaDevices.getUserMedia = async () => {
    const track = new MediaStreamTrackGenerator({ kind: 'video' });
    const writer = track.writable.getWriter();
    const frames = setInterval(() => {
      if (track.readyState === 'ended') clearInterval(frames);
      else writer.write(new VideoFrame(picture, { timestamp: performance.now() * 1000, rotation, flip }));
    }, 50);
    return new MediaStream([track]);
  };
}

test('frames in all 8 orientations are stored upright, also those that wait their turn', async ({
  app,
  page,
}) => {
  const BURST = 6;
  const seen = new Set();
  await app.createProject('Falls');
  for (const [index, tag] of TAGS.entries()) {
    const sample = fs.readFileSync(path.join(process.env.SAMPLES, `orientation/Landscape_${index + 1}.jpg`));
    const asStored = await sharp(sample).resize(600, 600, { fit: 'inside' }).png().toBuffer();
    await page.evaluate(mountSensor, [asStored.toString('base64'), ...tag]);
    await app.press('Open camera');
    await expect(app.control('Take photo')).toBeEnabled();
    await app.control('Take photo').evaluate((shutter, count) => {
      for (let shot = 0; shot < count; shot++) shutter.click();
    }, BURST);
    await app.press('Close camera');
    await expect(app.projectRow('Falls')).toHaveAccessibleName(new RegExp(` ${(index + 1) * BURST} items`));

    const upright = await glance(sharp(sample).autoOrient());
    for (const file of await app.storedFiles()) {
      if (!file.path.endsWith('.jpg') || seen.has(file.path)) continue;
      seen.add(file.path);
      const ours = await glance(sharp(await app.readStored(file.path)));
      const gap = ours.reduce((sum, level, at) => sum + Math.abs(level - upright[at]), 0) / ours.length;
      expect(gap, `orientation ${index + 1}`).toBeLessThan(6);
    }
  }
  expect(seen.size).toBe(TAGS.length * BURST * 2);
});
