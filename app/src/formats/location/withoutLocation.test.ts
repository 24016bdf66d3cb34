import ExifReader from 'exifreader';
import fc from 'fast-check';
import sharp from 'sharp';
import { contentOf } from '../content';
import { withCaptureTime } from '../jpegMetadata';
import { withoutLocation } from './withoutLocation';

const PLACE = 'Secretville';
const SHOT_AT = new Date(2025, 2, 10, 9, 30, 15);

/** Reads in small parts, so that blanks are split between reads. */
async function cleaned(bytes, format) {
  const content = await withoutLocation(contentOf(new Uint8Array(bytes)), format, SHOT_AT);
  if (!content) return null;
  const parts = [];
  for (let offset = 0; offset < content.size; offset += 7) parts.push(await content.read(offset, 7));
  return Buffer.concat(parts);
}

const located = () =>
  sharp({ create: { width: 40, height: 24, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 60 } } })
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .withExifMerge({
      IFD0: { ImageDescription: PLACE },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PLACE}</x:xmpmeta>`);

const tagsOf = (bytes) => ExifReader.load(Buffer.from(bytes), { excludeTags: { xmp: true } });

describe('a photo', () => {
  test.each([
    ['jpg', {}],
    ['jpg', { progressive: true }],
    ['png', {}],
    ['webp', {}],
  ])('as %s %j keeps its pixels, colours, orientation and time, and no place', async (format, options) => {
    const original = await located().toFormat(format, options).toBuffer();
    expect(tagsOf(original).GPSLatitude).toBeDefined();

    const copy = await cleaned(Buffer.concat([original, await located().jpeg().toBuffer()]), format);

    expect(copy.includes(PLACE)).toBe(false);
    expect(tagsOf(copy).GPSLatitude).toBeUndefined();
    expect(tagsOf(copy).DateTimeOriginal.description).toBe('2025:03:10 09:30:15');
    expect(await sharp(copy).metadata()).toMatchObject({ orientation: 6, hasProfile: true });
    expect(await sharp(copy).raw().toBuffer()).toEqual(await sharp(original).raw().toBuffer());
  });

  test('is given its capture time with the offset that makes it that instant', async () => {
    const tags = tagsOf(withCaptureTime(await located().jpeg().toBuffer(), SHOT_AT));
    expect(new Date(`2025-03-10T09:30:15${tags.OffsetTimeOriginal.description}`)).toEqual(SHOT_AT);
    expect(tags.Orientation.value).toBe(6);
  });
});

const bytesOf = (part) => {
  if (typeof part !== 'number') return Buffer.from(part);
  return Buffer.from(part.toString(16).padStart(8, '0'), 'hex');
};
const box = (type, ...parts) => {
  const body = Buffer.concat(parts.map(bytesOf));
  return Buffer.concat([8 + body.length, type, body].map(bytesOf));
};
const track = (handler, tables, ...extras) =>
  box('trak', box('mdia', box('hdlr', 0, 0, handler), box('minf', box('stbl', ...tables))), ...extras);

/** Its data starts at byte 16, and holds two samples of a route among the frames. */
const movie = (...extras) =>
  Buffer.concat([
    box('ftyp'),
    box('mdat', 'one', PLACE, 'two', PLACE, 'three'),
    box(
      'moov',
      box('mvhd', 0, 0, 0),
      track('vide', [box('stsd', 'codec')], box('meta', PLACE)),
      track('meta', [box('stsc', 0, 1, 1, 1, 1), box('stsz', 0, 0, 2, 11, 11), box('stco', 0, 2, 19, 33)]),
      box('udta', box('loci', PLACE)),
      ...extras,
    ),
    box('uuid', PLACE),
    Buffer.from(`A maker's trailer: ${PLACE}`),
  ]);

/** Its picture, EXIF and XMP start at bytes 16, 22 and 222. */
const heic = () =>
  Buffer.concat([
    box('ftyp'),
    box('mdat', 'pixels', PLACE.padStart(200), PLACE.padStart(60)),
    box(
      'meta',
      0,
      box(
        'iinf',
        0,
        [0, 3],
        ...['hvc1', 'Exif', 'mime'].map((type, id) => box('infe', 2 << 24, id << 16, type)),
      ),
      box(
        'iloc',
        0,
        [0x44, 0, 0, 3],
        ...[
          [16, 6],
          [22, 200],
          [222, 60],
        ].flatMap((span, id) => [id << 16, [0, 1], ...span]),
      ),
    ),
  ]);

const element = (id, text) => Buffer.concat([id, [0x80 + text.length], text].map(bytesOf));
const webm = () =>
  Buffer.concat(
    [
      element(0x1a45dfa3, 'webm'),
      0x18538067,
      [0xff],
      element(0x1f43b675, 'frames'),
      element(0x1254c367, PLACE),
    ].map(bytesOf),
  );

test.each([
  ['mp4', movie(), /mdatone\0{11}two\0{11}three.*codec/s],
  ['heic', heic(), /mdatpixels.*2025:03:10 09:30:15.*iloc/s],
  ['webm', webm(), /frames\xec/],
])('%s is blanked where it holds a place, and nothing moves', async (format, original, kept) => {
  const copy = await cleaned(original, format);
  expect(copy.includes(PLACE)).toBe(false);
  expect(copy.toString('latin1')).toMatch(kept);
  expect(copy).toHaveLength(original.length);
});

test.each([
  ['a route in a fragmented movie', movie(box('mvex'))],
  ["a dashboard camera's positions", movie(box('gps '))],
  ['what is no movie', Buffer.from(PLACE)],
])('%s is not passed off as clean', async (_, file) => {
  expect(await cleaned(file, 'mp4')).toBeNull();
});

test('a damaged file gives a copy of about its size or none, and never a failure', async () => {
  const photos = ['jpg', 'png', 'webp'].map(async (format) => [
    format,
    await located().toFormat(format).toBuffer(),
  ]);
  const files = [...(await Promise.all(photos)), ['mov', movie()], ['heic', heic()], ['webm', webm()]];
  const damage = fc.array(fc.tuple(fc.nat(420), fc.nat(255)), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      damage,
      fc.nat(900),
      async ([format, file], changes, length) => {
        const damaged = Buffer.from(file.subarray(0, length));
        for (const [offset, byte] of changes) damaged[offset] = byte;
        expect((await cleaned(damaged, format))?.length ?? 0).toBeLessThan(damaged.length + 200);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
