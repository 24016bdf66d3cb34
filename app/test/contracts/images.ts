import { bytesOf, describeOn, EVERYTHING, PHONES } from './subjects';
import sharp from 'sharp';
import { resizedPhoto } from '../../src/domain/drawing';
import { DiskFullError, UnreadableMediaError } from '../../src/domain/errors';
import { clip } from '../support/seed';
import { phone } from './doubles/phone';
import { loadCanvasKit } from './doubles/pictures';
import { corners, quarters, UPRIGHT } from './quarters';

const PORTRAIT = { width: 60, height: 80 };

beforeAll(loadCanvasKit);

/** A JPEG that is upright only once this EXIF orientation has been applied. */
async function oriented(orientation, size = PORTRAIT) {
  const undoing = { 6: 8, 8: 6 }[orientation] ?? orientation;
  const stored = await quarters(size).withMetadata({ orientation: undoing }).jpeg().toBuffer();
  return sharp(await sharp(stored).autoOrient().toBuffer())
    .withMetadata({ orientation })
    .toBuffer();
}

async function painted(device, drawing) {
  await device.images.paint(drawing, { path: 'out/painted.jpg', quality: 0.9, thumbPath: 'out/thumb.jpg' });
  return device.stored('out/painted.jpg');
}

/** The box around whatever is not white. */
async function inked(image) {
  const { info } = await sharp(image)
    .trim({ background: 'white', threshold: 90 })
    .toBuffer({ resolveWithObject: true });
  const [left, top] = [-info.trimOffsetLeft, -info.trimOffsetTop];
  return { left, top, right: left + info.width, bottom: top + info.height };
}

describeOn(EVERYTHING, 'Images', (device) => {
  test('all eight orientations come out upright, in thumbnails and paintings', async () => {
    for (let orientation = 1; orientation <= 8; orientation++) {
      await device.files.write('photo.jpg', await oriented(orientation));
      expect(await device.images.thumbnail('photo.jpg', 'photo', 'thumb.jpg')).toEqual(PORTRAIT);
      await painted(device, resizedPhoto('photo.jpg', { width: 30, height: 40 }));
      const outputs = ['thumb.jpg', 'out/painted.jpg', 'out/thumb.jpg'].map(device.stored);
      expect(await Promise.all(outputs.map(corners))).toEqual([UPRIGHT, UPRIGHT, UPRIGHT]);
    }
  });

  test("a large photo gives its own size, and a small JPEG without the photo's metadata", async () => {
    await device.files.write('photo.jpg', await oriented(6, { width: 800, height: 1000 }));
    expect(await device.images.thumbnail('photo.jpg', 'photo', 'thumb.jpg')).toEqual({
      width: 800,
      height: 1000,
    });
    const { format, width, height, exif } = await sharp(device.stored('thumb.jpg')).metadata();
    expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 400, height: 500 });
  });

  test('what cannot be decoded is called unreadable', async () => {
    await device.files.write('junk.jpg', bytesOf('no picture'));
    await expect(device.images.thumbnail('junk.jpg', 'photo', 'thumb.jpg')).rejects.toThrow(
      UnreadableMediaError,
    );
    await expect(painted(device, resizedPhoto('junk.jpg', PORTRAIT))).rejects.toThrow(UnreadableMediaError);
  });

  test('a picture is transformed as in SVG, and what follows it is not', async () => {
    await device.files.write('photo.jpg', await oriented(1));
    const layers = [
      { kind: 'picture', path: 'photo.jpg', ...PORTRAIT, transform: [0, 1, -1, 0, 80, 0] },
      { kind: 'path', d: 'M0 30H40V60H0Z', color: 'rgba(0, 0, 0, 0.65)', strokeWidth: null },
    ];
    const image = await painted(device, { width: 80, height: 60, layers });
    expect(await corners(image)).toEqual(['blue', 'red', 'black', 'green']);
  });

  test('a transparent picture is put on white', async () => {
    const clear = sharp({ create: { ...PORTRAIT, channels: 4, background: '#00000000' } });
    await device.files.write('clear.png', await clear.png().toBuffer());
    await device.images.thumbnail('clear.png', 'photo', 'thumb.jpg');
    for (const image of [
      device.stored('thumb.jpg'),
      await painted(device, resizedPhoto('clear.png', PORTRAIT)),
    ]) {
      expect(await corners(image)).toEqual(Array(4).fill('white'));
    }
  });

  test('a stroke has its width and round caps', async () => {
    const layers = [{ kind: 'path', d: 'M20 40L40 40', color: '#000000', strokeWidth: 16 }];
    expect(await inked(await painted(device, { ...PORTRAIT, layers }))).toEqual({
      left: 12,
      top: 32,
      right: 48,
      bottom: 48,
    });
  });
});

// The stand-in decodes no video, and its lettering depends on the fonts of the machine.
describeOn(PHONES, 'Images', (device) => {
  test('a video gives its upright size', async () => {
    await device.files.write('clip.mp4', await clip({ width: 160, height: 90, rotation: 90 }));
    expect(await device.images.thumbnail('clip.mp4', 'video', 'thumb.jpg')).toEqual({
      width: 90,
      height: 160,
    });
    expect(await sharp(device.stored('thumb.jpg')).metadata()).toMatchObject({ width: 90, height: 160 });
  });

  test('a clip is not called unreadable because the decoders were busy for a moment', async () => {
    await device.files.write('clip.mp4', await clip({ width: 160, height: 90 }));
    phone.busyDecoders = 1;
    expect((await device.images.thumbnail('clip.mp4', 'video', 'thumb.jpg')).width).toBe(160);
  });

  test('a clip that does not play is called unreadable', async () => {
    await device.files.write('junk.mp4', bytesOf('no video'));
    await expect(device.images.thumbnail('junk.mp4', 'video', 'thumb.jpg')).rejects.toThrow(
      UnreadableMediaError,
    );
  });

  test('text stands on its baseline, on one line, as wide as it was measured', async () => {
    const text = { text: 'HHH НЕТ HHH', size: 40, bold: false };
    const layers = [{ kind: 'text', ...text, x: 20, y: 70, color: '#000000' }];
    const { left, right, bottom } = await inked(await painted(device, { width: 400, height: 100, layers }));
    const width = device.images.measureText(text);
    expect([left, right, bottom]).toEqual([20, 20 + width, 70].map((edge) => expect.closeTo(edge, -1)));
    expect(device.images.measureText({ ...text, bold: true })).toBeGreaterThan(width);
    expect(device.images.measureText({ ...text, text: `${text.text} ` })).toBeGreaterThan(width);
  });

  test('a drawing that cannot be encoded fails, and leaves no empty file', async () => {
    phone.skiaCannotEncode = true;
    const painting = device.images.paint({ ...PORTRAIT, layers: [] }, { path: 'out.jpg', quality: 0.9 });
    await expect(painting).rejects.toThrow('could not encode');
    expect(await device.files.size('out.jpg')).toBeNull();
  });

  test('a full disk is not mistaken for a damaged photo', async () => {
    await device.files.write('photo.jpg', await oriented(1));
    phone.freeBytes = 0;
    await expect(device.images.thumbnail('photo.jpg', 'photo', 'thumb.jpg')).rejects.toThrow(DiskFullError);
  });
});
